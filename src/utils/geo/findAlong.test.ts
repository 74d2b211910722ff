import fc from 'fast-check';
import { seededRandom } from '../../../testing/seededRandom';
import { scatteredPoints, windingRoad } from '../../../testing/windingRoad';
import { metresBetween } from './distance';
import { GAP_ERROR_METRES, findAlong } from './findAlong';
import { nearestOnLine } from './line';
import { indexPoints } from './pointIndex';
import { layTrack, positionAt } from './track';

const along = (points, line, reach = 2000) => findAlong(indexPoints(points), layTrack(line), reach);

test('it agrees with measuring every point against every segment, on dense and sparse lines', () => {
  const sizes = fc.constantFrom([2, 90], [14, 500], [300, 60], [1500, 40]);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e9 }), sizes, fc.constantFrom(100, 2000), (seed, size, reach) => {
      const random = seededRandom(seed);
      const line = windingRoad(size[0], size[1], random);
      const points = scatteredPoints(60, line, { share: 0.8, metres: 2 * reach }, random);
      const hits = along(points, line, reach);
      const slack = 2 * GAP_ERROR_METRES;

      expect(hits.map(({ at }) => at)).toEqual(hits.map(({ at }) => at).sort((a, b) => a - b));
      points.forEach((point, number) => {
        const { metres } = nearestOnLine(point, line);
        const own = hits.filter(({ subject }) => subject === number);
        if (Math.abs(metres - reach) > slack) expect(own).toHaveLength(metres < reach ? 1 : 0);
        for (const { gap, at } of own) {
          expect(Math.abs(gap - metres)).toBeLessThan(slack);
          expect(metresBetween(point, positionAt(layTrack(line), at))).toBeLessThan(metres + 2 * slack);
        }
      });
    }),
    { seed: 12, numRuns: 40 },
  );
});

test('a point that is passed twice is listed once, where the line comes nearest', () => {
  const outAndBack = [
    [30, 40],
    [30.5, 40],
    [30.5, 40.01],
    [30, 40.01],
  ];
  const [hit, ...others] = along([[30.1, 40.009]], outAndBack);
  expect(others).toEqual([]);
  expect(hit.gap).toBeCloseTo(111, -1);
  expect(hit.at / 1000).toBeCloseTo(77.8, 0);
});

test('no points, points in one spot and a line of one point are all answered', () => {
  const spot = [30, 40];
  expect(along([], [spot, [31, 40]])).toEqual([]);
  expect(along([spot, spot], [spot]).map(({ subject }) => subject)).toEqual([0, 1]);
  expect(along([spot], [spot, spot, spot])).toEqual([{ subject: 0, at: 0, gap: 0 }]);
});

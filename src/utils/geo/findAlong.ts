import type { Hit, LngLat, PointIndex, Track } from '../../types/geo';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from './distance';
import { pointsIn } from './pointIndex';
import { pointBetween } from './segment';
import { pointBefore } from './track';

/** A piece of line that keeps this close to its chord is taken as straight, so a gap is right to about this much. */
export const GAP_ERROR_METRES = 25;
// The index is asked once for each piece of this length.
const PIECE_METRES = 8000;
// A degree of longitude is longer than this share of one of latitude up to 45° north, and Turkey ends at 42°.
const LEAST_SQUEEZE = 0.7;

/**
 * The indexed points within `reach` metres of a line, in travel order, each by its number and at its
 * nearest pass. A piece of line of length L whose ends are c apart stays within √(L² − c²) ÷ 2 of its
 * chord. So pieces are halved only while some point may be nearest there, and most of a line is never read.
 */
export function findAlong(index: PointIndex, track: Track, reach: number): Hit<number>[] {
  const { sqrt, cos, min, max } = Math;
  const { lngs, lats } = index;
  const { line, metres } = track;
  // Distances below are in degrees of latitude.
  const [within, straight] = [reach / METRES_PER_DEGREE, GAP_ERROR_METRES / METRES_PER_DEGREE];
  /** No point's gap is above its limit. */
  const limits = new Float64Array(lngs.length).fill(within);
  const hits = new Map<number, Hit<number>>();
  let squeeze = 1;

  function narrow(points: number[], a: LngLat, b: LngLat, from: number, to: number, first = 0, last = 0) {
    const lng = a[0];
    const lat = a[1];
    const stepEast = (b[0] - lng) * squeeze;
    const stepNorth = b[1] - lat;
    const chordSquared = stepEast * stepEast + stepNorth * stepNorth;
    const length = (to - from) / METRES_PER_DEGREE;
    const bulge = last - first > 1 ? sqrt(max(0, length * length - chordSquared)) / 2 : 0;
    const isStraight = bulge <= straight;
    const margin = bulge + straight;
    const kept: number[] = [];
    for (let slot = 0; slot < points.length; slot++) {
      const point = points[slot];
      const east = (lngs[point] - lng) * squeeze;
      const north = lats[point] - lat;
      const along = east * stepEast + north * stepNorth;
      const fraction = along <= 0 ? 0 : along >= chordSquared ? 1 : along / chordSquared;
      const gapEast = east - fraction * stepEast;
      const gapNorth = north - fraction * stepNorth;
      const gap = sqrt(gapEast * gapEast + gapNorth * gapNorth);
      const limit = limits[point];
      if (gap - margin > limit) continue;
      if (gap + margin < limit) limits[point] = gap + margin;
      if (!isStraight) kept.push(point);
      else if (gap <= within && !((hits.get(point)?.gap ?? Infinity) <= gap * METRES_PER_DEGREE)) {
        hits.set(point, { subject: point, at: from + fraction * (to - from), gap: gap * METRES_PER_DEGREE });
      }
    }
    if (!kept.length) return;
    const middle = (first + last) >> 1;
    narrow(kept, a, line[middle], from, metres[middle], first, middle);
    narrow(kept, line[middle], b, metres[middle], to, middle, last);
  }

  function look(a: LngLat, b: LngLat, from: number, to: number, first?: number, last?: number) {
    const lng = (a[0] + b[0]) / 2;
    const lat = (a[1] + b[1]) / 2;
    squeeze = cos(lat * RADIANS_PER_DEGREE);
    // A piece lies within half its length of the middle of its chord.
    const height = (to - from) / 2 / METRES_PER_DEGREE + within + straight;
    const width = height / squeeze;
    const points = pointsIn(index, lng - width, lat - height, lng + width, lat + height);
    if (points.length) narrow(points, a, b, from, to, first, last);
  }

  /** The line goes at least this far from a point of it before any indexed point is within reach. */
  function clearWay(point: LngLat): number {
    const { bounds } = index;
    const east = max(bounds[0] - point[0], point[0] - bounds[2]) * LEAST_SQUEEZE;
    return max(east, bounds[1] - point[1], point[1] - bounds[3]) * METRES_PER_DEGREE - reach;
  }

  const end = line.length - 1;
  for (let first = 0, last = 0; first < end || !first; first = last || 1) {
    const clear = clearWay(line[first]);
    last = clear > PIECE_METRES ? pointBefore(track, metres[first] + clear) : first;
    if (last > first) continue;
    last = min(end, max(first + 1, pointBefore(track, metres[first] + PIECE_METRES)));
    const [a, b, from, length] = [line[first], line[last], metres[first], metres[last] - metres[first]];
    const parts = Math.ceil(length / PIECE_METRES);
    if (parts < 2 || last - first > 1) look(a, b, from, from + length, first, last);
    else {
      for (let part = 0; part < parts; part++) {
        const [start, stop] = [part / parts, (part + 1) / parts];
        look(
          pointBetween(a, b, start),
          pointBetween(a, b, stop),
          from + start * length,
          from + stop * length,
        );
      }
    }
  }
  return [...hits.values()].sort((a, b) => a.at - b.at || a.subject - b.subject);
}

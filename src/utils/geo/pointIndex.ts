import type { Bounds, LngLat, PointIndex } from '../../types/geo';
import { boundsOf } from './line';

const CELLS_A_POINT = 2;
// About a kilometre, so that points in a row or in one spot still get a grid.
const LEAST_SIDE_DEGREES = 0.01;

/** Built once for a table, and asked for each route. */
export function indexPoints(positions: LngLat[]): PointIndex {
  const count = positions.length;
  const bounds: Bounds = count ? boundsOf(positions) : [0, 0, 0, 0];
  const [west, south, east, north] = bounds;
  const area = (east - west + LEAST_SIDE_DEGREES) * (north - south + LEAST_SIDE_DEGREES);
  const cellsPerDegree = Math.sqrt((CELLS_A_POINT * count) / area);
  const columns = (((east - west) * cellsPerDegree) | 0) + 1;
  const rows = (((north - south) * cellsPerDegree) | 0) + 1;

  const [lngs, lats] = [new Float64Array(count), new Float64Array(count)];
  const [cells, members] = [new Int32Array(count), new Int32Array(count)];
  const first = new Int32Array(columns * rows + 1);
  for (let point = 0; point < count; point++) {
    const lng = (lngs[point] = positions[point][0]);
    const lat = (lats[point] = positions[point][1]);
    const cell = (((lat - south) * cellsPerDegree) | 0) * columns + (((lng - west) * cellsPerDegree) | 0);
    cells[point] = cell;
    first[cell]++;
  }
  for (let cell = 1; cell < first.length; cell++) first[cell] += first[cell - 1];
  for (let point = 0; point < count; point++) members[--first[cells[point]]] = point;
  return { lngs, lats, bounds, cellsPerDegree, columns, first, members };
}

/** The numbers of the points in a box. */
export function pointsIn(index: PointIndex, west: number, south: number, east: number, north: number) {
  const { lngs, lats, bounds, cellsPerDegree, columns, first, members } = index;
  const found: number[] = [];
  if (east < bounds[0] || north < bounds[1] || west > bounds[2] || south > bounds[3]) return found;
  const firstColumn = west > bounds[0] ? ((west - bounds[0]) * cellsPerDegree) | 0 : 0;
  const lastColumn = (((east < bounds[2] ? east : bounds[2]) - bounds[0]) * cellsPerDegree) | 0;
  const firstRow = south > bounds[1] ? ((south - bounds[1]) * cellsPerDegree) | 0 : 0;
  const lastRow = (((north < bounds[3] ? north : bounds[3]) - bounds[1]) * cellsPerDegree) | 0;
  for (let row = firstRow; row <= lastRow; row++) {
    const end = first[row * columns + lastColumn + 1];
    for (let slot = first[row * columns + firstColumn]; slot < end; slot++) {
      const point = members[slot];
      const lng = lngs[point];
      const lat = lats[point];
      if (lng >= west && lng <= east && lat >= south && lat <= north) found.push(point);
    }
  }
  return found;
}

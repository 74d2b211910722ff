import type { LngLat } from '../../types/geo';
import type { Gazetteer } from '../../types/places';
import type { FoundRoute, RouteSet, RouteSource } from '../../types/routes';
import { METRES_PER_DEGREE, metresBetween } from '../geo/distance';

const CELLS_ALONG_TRIP = 60;
const END_CELLS = 6;
const MIN_CELL_METRES = 200;
const COLUMNS = 2 ** 15;
const SAME_ROUTE_OVERLAP = 0.8;
const SAME_ROUTE_LENGTH = 0.02;

export const usesFerry = (route: FoundRoute): boolean =>
  route.charges.some(charge => charge.kind === 'ferry');

/** Equal for routes with the same charges. */
export const signatureOf = ({ charges }: FoundRoute): string =>
  JSON.stringify(charges.map(charge => ({ ...charge, position: undefined })));

function cellsUnder(line: LngLat[], cellsPerDegree: number): Set<number> {
  const cells = new Set<number>();
  // Every point of a dense line would only find the same cells again.
  const stride = Math.ceil(line.length / (20 * CELLS_ALONG_TRIP));
  for (let index = 0; index < line.length - 1; index += stride) {
    const a = line[index];
    const b = line[Math.min(index + stride, line.length - 1)];
    const east = (b[0] - a[0]) * cellsPerDegree;
    const north = (b[1] - a[1]) * cellsPerDegree;
    const steps = Math.ceil(2 * Math.max(Math.abs(east), Math.abs(north)));
    for (let step = 0; step < steps; step++) {
      const column = (a[0] * cellsPerDegree + (east * step) / steps) | 0;
      cells.add(((a[1] * cellsPerDegree + (north * step) / steps) | 0) * COLUMNS + column);
    }
  }
  return cells;
}

function shareOf(cells: Set<number>, others: Set<number>): number {
  let shared = 0;
  cells.forEach(cell => (shared += others.has(cell) ? 1 : 0));
  return cells.size ? shared / cells.size : 1;
}

/** Drops routes that repeat a quicker one, and measures how alike the rest are and which towns they pass. */
export function collectRoutes(source: RouteSource, found: FoundRoute[], { towns }: Gazetteer): RouteSet {
  const { line } = found[0];
  const ends = [line[0], line[line.length - 1]];
  const cellMetres = Math.max(MIN_CELL_METRES, metresBetween(ends[0], ends[1]) / CELLS_ALONG_TRIP);
  const cellsPerDegree = METRES_PER_DEGREE / cellMetres;

  const kept: { route: FoundRoute; signature: string; cells: Set<number> }[] = [];
  for (const route of [...found].sort((a, b) => a.minutes - b.minutes)) {
    const [signature, cells] = [signatureOf(route), cellsUnder(route.line, cellsPerDegree)];
    const isRepeat = kept.some(
      other =>
        other.signature === signature &&
        Math.abs(other.route.km - route.km) <= SAME_ROUTE_LENGTH * route.km &&
        shareOf(cells, other.cells) >= SAME_ROUTE_OVERLAP,
    );
    if (!isRepeat) kept.push({ route, signature, cells });
  }

  // Every route passes the towns round its ends, so they name none.
  const isMidway = (point: LngLat) => ends.every(end => metresBetween(point, end) > END_CELLS * cellMetres);
  const townCells = towns.map(
    ({ lng, lat }) => ((lat * cellsPerDegree) | 0) * COLUMNS + ((lng * cellsPerDegree) | 0),
  );
  const townsIn = (cells: Set<number>) =>
    towns
      .filter((town, index) => cells.has(townCells[index]) && isMidway([town.lng, town.lat]))
      .map(({ label }) => label);
  return {
    source,
    routes: kept.map(({ route, cells }) => ({
      ...route,
      id: `${source}-${Math.round(route.km * 1000)}-${Math.round(route.minutes * 60)}-${route.charges.length}`,
      towns: townsIn(cells),
    })),
    overlap: kept.map(a => kept.map(b => (a === b ? 1 : shareOf(a.cells, b.cells)))),
  };
}

import type { RoadsideKind } from '../../src/types/roadside';
import { METRES_PER_DEGREE, metresBetween } from '../../src/utils/geo/distance';
import { keyOf } from '../sheets/readSheet';
import { type RoadsidePlace, hasBrands } from './place';

/**
 * Two entries are one place within `alike` metres if their brands or names do not differ, and within `any` even if they do.
 * Stations that face each other across a divided road are from about 50 m apart, and both must stay.
 */
const TWIN_METRES: Record<RoadsideKind, { alike: number; any: number }> = {
  fuel: { alike: 40, any: 15 },
  charging: { alike: 40, any: 0 },
  food: { alike: 15, any: 0 },
  parking: { alike: 15, any: 0 },
};

// Wider than any of those distances, east to west too.
const CELL_DEGREES = 60 / METRES_PER_DEGREE;
const CELL_COLUMNS = 1e6;
const NEIGHBOURS = [-1, 0, 1].flatMap(row => [-1, 0, 1].map(column => row * CELL_COLUMNS + column));

const cellOf = ({ position }: RoadsidePlace) =>
  Math.floor(position[1] / CELL_DEGREES) * CELL_COLUMNS + Math.floor(position[0] / CELL_DEGREES);

const compareText = (a: string, b: string) => (a < b ? -1 : Number(a > b));

const southFirst = (a: RoadsidePlace, b: RoadsidePlace) =>
  a.position[1] - b.position[1] ||
  a.position[0] - b.position[0] ||
  compareText(a.brand, b.brand) ||
  compareText(a.name, b.name) ||
  a.province - b.province;

const detailOf = ({ brand, name }: RoadsidePlace) => (brand ? 2 : 0) + (name ? 1 : 0);

/** One entry for each place, the one that says most, from south to north. The order of the input does not matter. */
export function mergeTwins(places: RoadsidePlace[], kind: RoadsideKind): RoadsidePlace[] {
  const { alike, any } = TWIN_METRES[kind];
  const cells = new Map<number, { place: RoadsidePlace; identity: string }[]>();
  const kept: RoadsidePlace[] = [];

  for (const entry of [...places].sort((a, b) => detailOf(b) - detailOf(a) || southFirst(a, b))) {
    const identity = hasBrands(kind) ? entry.brand : keyOf(entry.name) || entry.name;
    const cell = cellOf(entry);
    const twin = NEIGHBOURS.flatMap(step => cells.get(cell + step) ?? []).find(other => {
      const isAlike = !identity || identity === other.identity;
      return metresBetween(entry.position, other.place.position) < (isAlike ? alike : any);
    });
    if (twin) {
      twin.place.isServiceArea ||= entry.isServiceArea;
      continue;
    }
    const place = { ...entry };
    kept.push(place);
    cells.get(cell)?.push({ place, identity }) ?? cells.set(cell, [{ place, identity }]);
  }
  return kept.sort(southFirst);
}

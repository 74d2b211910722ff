import type { LngLat } from '../../src/types/geo';
import { buildCheckpointGrid } from '../../src/utils/geo/checkpointGrid';
import { scanLine } from '../../src/utils/geo/scanLine';
import { type Arc, lineOf } from '../roads/roadGraph';

export interface NamedPlace {
  name: string;
  position: LngLat;
}

const ROADSIDE_METRES = 1800;
const MIN_SPACING_METRES = 4000;
const MAX_POINTS = 40;

/** Gives a function that picks the named places to draw a path through. The atlas holds no road's own shape. */
export function placesAlong(roadside: NamedPlace[]): (path: Arc[]) => NamedPlace[] {
  const grid = buildCheckpointGrid(
    roadside.map(place => ({ subject: place, position: place.position, reach: ROADSIDE_METRES })),
  );
  return path => {
    if (!path.length) return [];
    const { hits, length } = scanLine(grid, lineOf(path));
    const kept: typeof hits = [];
    for (const hit of [...hits].sort((a, b) => a.gap - b.gap)) {
      const spacing = Math.max(MIN_SPACING_METRES, length / MAX_POINTS, 5 * hit.gap);
      const others = [0, length, ...kept.map(({ at }) => at)];
      if (others.every(at => Math.abs(at - hit.at) > spacing)) kept.push(hit);
    }
    return kept.sort((a, b) => a.at - b.at).map(({ subject }) => subject);
  };
}

import type { Link } from '../../src/types/atlas';
import type { LngLat } from '../../src/types/geo';
import type { Passage } from '../../src/types/routes';
import type { TollMap } from '../../src/types/tollMap';
import { buildCheckpointGrid } from '../../src/utils/geo/checkpointGrid';
import { scanLine } from '../../src/utils/geo/scanLine';
import { sharesOf } from '../../src/utils/routes/roadKinds';
import { findPassages } from '../../src/utils/tolls/findPassages';
import { type Arc, lineOf, metresOf, minutesOf } from '../roads/roadGraph';
import { stepsOf } from '../roads/steps';

export interface NamedPlace {
  name: string;
  position: LngLat;
}

export type MeasuredLink = Omit<Link, 'passages'> & { passages: Passage[] };

export type LinkKind = 'free' | 'toGate' | 'fromGate' | 'priced';

const METRES_STEP = 10;
const ROADSIDE_METRES = 1800;
const MIN_DRAWING_SPACING = 4000;
const MAX_DRAWING_POINTS = 40;

/** Gives a function that measures a path for the atlas. `numberOf` gives a place that it is drawn through a number. */
export function linkDescriber(map: TollMap, roadside: NamedPlace[], numberOf: (place: NamedPlace) => number) {
  const grid = buildCheckpointGrid(
    roadside.map(place => ({ subject: place, position: place.position, reach: ROADSIDE_METRES })),
  );
  // Other plazas follow from the sections driven.
  const sharedPlazas = new Set(
    map.sections.flatMap(({ system, entries }) =>
      entries.length > 1 ? entries.map(plaza => `${system}:${plaza}`) : [],
    ),
  );

  function drawnThrough(line: LngLat[]): number[] {
    const { hits, length } = scanLine(grid, line);
    const kept: typeof hits = [];
    for (const hit of [...hits].sort((a, b) => a.gap - b.gap)) {
      const others = [0, length, ...kept.map(({ at }) => at)];
      if (
        others.every(
          at =>
            Math.abs(at - hit.at) > Math.max(MIN_DRAWING_SPACING, length / MAX_DRAWING_POINTS, 5 * hit.gap),
        )
      ) {
        kept.push(hit);
      }
    }
    return kept.sort((a, b) => a.at - b.at).map(hit => numberOf(hit.subject));
  }

  // A link is a fragment of a trip, so the matcher's doubts about its ends mean nothing.
  function keep(passage: Passage, kind: LinkKind): Passage[] {
    if (passage.kind === 'plaza') {
      return sharedPlazas.has(`${passage.system}:${passage.plaza}`) ? [passage] : [];
    }
    if (passage.kind === 'ticket') return passage.entry && passage.exit ? [passage] : [];
    if (kind !== 'priced' || passage.kind === 'leave') return [];
    return [passage.kind === 'section' ? { kind: 'section', section: passage.section } : passage];
  }

  return (from: number, to: number, path: Arc[], kind: LinkKind): MeasuredLink => {
    const [line, steps] = [lineOf(path), stepsOf(path)];
    const found = kind === 'free' || !path.length ? [] : findPassages(line, steps, map).passages;
    const passages = found.flatMap(passage => keep(passage, kind));
    if (kind === 'fromGate' && path.some(arc => arc.kind !== 'motorway')) passages.push({ kind: 'leave' });
    return {
      from,
      to,
      ways: kind === 'free' ? 2 : 1,
      metres: Math.round(metresOf(path) / METRES_STEP) * METRES_STEP,
      seconds: Math.round(60 * minutesOf(path)),
      openRoadPercent: Math.round(100 * sharesOf(steps).highwayShare),
      drawnThrough: path.length ? drawnThrough(line).join(' ') : '',
      passages,
    };
  };
}

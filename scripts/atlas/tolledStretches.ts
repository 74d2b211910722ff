import type { LngLat } from '../../src/types/geo';
import type { TollMap } from '../../src/types/tollMap';
import { degreesApart } from '../../src/utils/geo/distance';
import { isSurelyPassed } from '../../src/utils/tolls/traceSections';
import { scanLine } from '../../src/utils/geo/scanLine';
import { growPathTree, weighArcs } from '../roads/pathTree';
import { type Arc, arcs, pointsOf } from '../roads/roadGraph';
import { roadsNear } from '../roads/segmentIndex';

export interface TolledRoads {
  /** Runs of road that the atlas drives whole or not at all, each with the name of its start and end. */
  stretches: { path: Arc[]; names: [string, string] }[];
  /** Every arc that would be charged for. */
  tolled: Set<Arc>;
  /** Arcs through a plaza, which lead only to or from a tolled road. */
  booths: Set<Arc>;
}

const CROSSING_RADIUS = 150;
const motorwayOnly = weighArcs(arc => (arc.kind === 'motorway' ? arc.minutes : Infinity));

function bothWaysOver(position: LngLat): Arc[] {
  const roads = roadsNear(position, CROSSING_RADIUS).filter(road => road.arc.kind === 'motorway');
  const opposite = roads.filter(road => degreesApart(road.bearing, roads[0].bearing) > 135);
  return [roads[0].arc, opposite[0].arc];
}

function shortestThrough(firsts: Arc[], lasts: Arc[]): Arc[] {
  const paths = firsts.flatMap(first =>
    lasts.flatMap(last => {
      const middle = first === last ? [] : growPathTree(first.to, motorwayOnly, last.from).pathTo(last.from);
      return middle ? [[...new Set([first, ...middle, last])]] : [];
    }),
  );
  const rampsIn = (path: Arc[]) => path.filter(arc => arc.isRamp).length;
  return paths.sort((a, b) => rampsIn(a) - rampsIn(b) || a.length - b.length)[0];
}

export function findTolledRoads(map: TollMap): TolledRoads {
  const arcsAtGate = new Map<string, Arc[]>();
  const booths = new Set<Arc>();
  for (const arc of arcs.filter(({ kind }) => kind === 'motorway')) {
    for (const { subject, gap } of scanLine(map.grid, pointsOf(arc)).hits) {
      if (subject.kind === 'booth' && isSurelyPassed({ subject, gap })) booths.add(arc);
      if (subject.kind !== 'sectionGate' && subject.kind !== 'linkGate') continue;
      const key = `${subject.kind} ${subject.road} ${subject.index}`;
      arcsAtGate.set(key, [...(arcsAtGate.get(key) ?? []), arc]);
    }
  }
  const pathOf = (kind: string, road: number, gateCount: number) =>
    shortestThrough(
      arcsAtGate.get(`${kind} ${road} 0`) ?? [],
      arcsAtGate.get(`${kind} ${road} ${gateCount - 1}`) ?? [],
    );

  const pieces: TolledRoads['stretches'] = [
    ...map.sections.map(({ gates, from, to }, road) => ({
      path: pathOf('sectionGate', road, gates.length),
      names: [from, to],
    })),
    ...map.linkRoads.map(({ gates, gantry }, road) => ({
      path: pathOf('linkGate', road, gates.length),
      names: [gantry, gantry],
    })),
    ...[...map.crossings.values()].flatMap(({ position, name }) =>
      bothWaysOver(position).map(arc => ({ path: [arc], names: [name, name] })),
    ),
  ] as TolledRoads['stretches'];

  // An interchange that is newer than the road map leaves two sections on one arc, so they join.
  const next = new Map(
    pieces.flatMap(({ path }) => path.slice(1).map((arc, index) => [path[index], arc] as const)),
  );
  const followers = new Set(next.values());
  const stretches = [...new Set(pieces.map(({ path }) => path[0]))]
    .filter(arc => !followers.has(arc))
    .map(first => {
      const path = [first];
      for (let arc = next.get(first); arc; arc = next.get(arc)) path.push(arc);
      const parts = pieces.filter(piece => path.includes(piece.path[0]));
      return { path, names: [parts[0].names[0], parts[parts.length - 1].names[1]] as [string, string] };
    });

  const tolled = new Set([
    ...stretches.flatMap(({ path }) => path),
    ...[...arcsAtGate.values()].flat().filter(arc => !arc.isRamp),
  ]);
  return { stretches, tolled, booths };
}

import places from '../../data/places.json';
import type { AtlasTable } from '../../src/types/atlas';
import type { LngLat } from '../../src/types/geo';
import type { TownRow } from '../../src/types/places';
import { ferryCharge } from '../../src/utils/ferries/findFerries';
import { metresBetween } from '../../src/utils/geo/distance';
import { isCarFree } from '../../src/utils/places/regions';
import { loadTollMap } from '../../src/utils/tables/loadTollMap';
import { geoNames } from '../geoNames';
import { growPathTree, weighArcs } from '../roads/pathTree';
import { type Arc, arcs, nearestStreetNode, nodes } from '../roads/roadGraph';
import { writeTable } from '../writeTable';
import { type Stop, chooseLinks } from './chooseLinks';
import { type MeasuredLink, type NamedPlace, linkDescriber } from './describeLink';
import { linkLimits } from './linkLimits';
import { findTolledRoads } from './tolledStretches';

interface RoadStop extends Stop {
  isProvince: boolean;
  place: number;
  node: number;
  canStart: boolean;
  canEnd: boolean;
}

const QUAY_METRES = 100;

const map = loadTollMap();
const towns = places.towns as TownRow[];
const { stretches, tolled, booths } = findTolledRoads(map);
const ownPlaces: AtlasTable['places'] = [];
const links: MeasuredLink[] = [];

const numbers = new Map(towns.map(([, , , lng, lat], number) => [`${lng},${lat}`, number]));
function addPlace({ name, position }: NamedPlace): number {
  const [lng, lat] = position.map(degrees => Number(degrees.toFixed(4)));
  return towns.length + ownPlaces.push([name, lng, lat]) - 1;
}
function numberOf(place: NamedPlace): number {
  const key = String(place.position);
  if (!numbers.has(key)) numbers.set(key, addPlace(place));
  return numbers.get(key) as number;
}

const roadside: NamedPlace[] = [
  ...towns.map(([name, , , lng, lat]) => ({ name, position: [lng, lat] as LngLat })),
  ...geoNames,
  ...[...map.systems.values()].flatMap(({ plazas }) =>
    plazas.flatMap(({ name, position }) => (position ? [{ name, position }] : [])),
  ),
];
const describe = linkDescriber(map, roadside, numberOf);

const stops: RoadStop[] = towns.flatMap(([, , kind, lng, lat], place) => {
  const stop = {
    place,
    node: nearestStreetNode([lng, lat]),
    isStreet: true,
    isProvince: kind === 'province',
    canStart: true,
    canEnd: true,
  };
  return isCarFree([lng, lat]) ? [] : [stop];
});

function stopAt(node: number, name: string, role: Partial<RoadStop>): number {
  let stop = stops.find(other => other.node === node && other.place >= towns.length);
  if (!stop) {
    const place = addPlace({ name, position: nodes[node] });
    stops.push((stop = { place, node, isStreet: false, isProvince: false, canStart: false, canEnd: false }));
  }
  return Object.assign(stop, role).place;
}

const tolledEnds = stretches.map(({ path, names }) => [
  stopAt(path[0].from, names[0], { canEnd: true }),
  stopAt(path[path.length - 1].to, names[1], { canStart: true }),
]);

for (const line of map.ferries.filter(({ isInAtlas }) => isInAtlas)) {
  const isAt = (node: number, position: LngLat) => metresBetween(nodes[node], position) < QUAY_METRES;
  const sailing = arcs.find(
    arc => arc.kind === 'ferry' && isAt(arc.from, line.a.position) && isAt(arc.to, line.b.position),
  );
  if (!sailing) throw new Error(`The road map has no ferry between the terminals of ${line.id}.`);
  const role = { isStreet: true, canStart: true, canEnd: true };
  const [a, b] = [stopAt(sailing.from, line.a.name, role), stopAt(sailing.to, line.b.name, role)];
  const outward = describe(a, b, [sailing], 'free');
  links.push(
    { ...outward, ways: 1, drawnThrough: '', passages: [ferryCharge(line, false)] },
    { ...outward, from: b, to: a, ways: 1, drawnThrough: '', passages: [ferryCharge(line, true)] },
  );
}

stretches.forEach(({ path }, index) =>
  links.push(describe(tolledEnds[index][0], tolledEnds[index][1], path, 'priced')),
);

const isFree = (arc: Arc) => arc.kind !== 'ferry' && !tolled.has(arc);
const upToGates = weighArcs(arc => (isFree(arc) ? arc.minutes : Infinity));
const clearOfPlazas = weighArcs(arc => (isFree(arc) && !booths.has(arc) ? arc.minutes : Infinity));

const weightsFor = (from: Stop, to: Stop) => (from.isStreet && to.isStreet ? clearOfPlazas : upToGates);

const minutes = stops.map(from => {
  const costs = new Map<Float64Array, Float64Array>();
  return Float64Array.from(stops, to => {
    if (!from.canStart || !to.canEnd) return Infinity;
    const weights = weightsFor(from, to);
    if (!costs.has(weights)) costs.set(weights, growPathTree(from.node, weights).cost);
    return (costs.get(weights) as Float64Array)[to.node];
  });
});
const stopOf = (place: number) => stops.findIndex(stop => stop.place === place);
const pricedLinks = links.map(({ from, to, seconds }) => ({
  from: stopOf(from),
  to: stopOf(to),
  minutes: seconds / 60,
}));
const chosen = chooseLinks(stops, minutes, linkLimits(stops, minutes, pricedLinks));

for (const [from, to] of chosen
  .sort((a, b) => a[0] - b[0] || a[1] - b[1])
  .map(pair => pair.map(stop => stops[stop]))) {
  const path = growPathTree(from.node, weightsFor(from, to), to.node).pathTo(to.node) as Arc[];
  links.push(
    describe(from.place, to.place, path, !from.isStreet ? 'fromGate' : to.isStreet ? 'free' : 'toGate'),
  );
}

const lists = [...new Set(['[]', ...links.map(link => JSON.stringify(link.passages))])];
const column = <Field extends keyof MeasuredLink>(field: Field) => links.map(link => link[field]);
writeTable('atlas.json', {
  places: ownPlaces,
  passageLists: lists.map(list => JSON.parse(list)),
  from: column('from'),
  to: column('to'),
  ways: column('ways'),
  metres: column('metres'),
  seconds: column('seconds'),
  openRoadPercent: column('openRoadPercent'),
  drawnThrough: column('drawnThrough'),
  passages: column('passages').map(list => lists.indexOf(JSON.stringify(list))),
} satisfies AtlasTable);

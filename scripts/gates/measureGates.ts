import gantries from '../../data/linkFees.json';
import tariffs from '../../data/tariffs.json';
import type { LngLat } from '../../src/types/geo';
import type { Booth, Gantry, LinkRoad, Section, TollSystem } from '../../src/types/tolls';
import { degreesApart, metresBetween } from '../../src/utils/geo/distance';
import { plazaOf } from '../../src/utils/tolls/tollMap';
import { type Arc, leaving } from '../roads/roadGraph';
import { roadsNear } from '../roads/segmentIndex';
import { writeTable } from '../writeTable';
import { type Carriageway, carriagewayBetween, unbrokenCarriagewayAround } from './carriageway';
import { type Interchange, MOTORWAYS, WIDE_PLAZAS } from './motorways';
import { placeGates } from './placeGates';

const INTERCHANGE_SPREAD = 3500;
const MAX_RAMP_MARGIN = 800;
const BOOTH_REACH = 60;
const GANTRY_RADIUS = 40;
const SAME_WAY_DEGREES = 45;

const systems = tariffs as TollSystem[];
const throughArcs = new Set<Arc>();

/** The part of a section that all of its traffic drives, and no other traffic does. */
function spanBetweenRamps({ accesses }: Carriageway, start: number, end: number): [number, number] {
  const isLong = end - start > 2.5 * INTERCHANGE_SPREAD;
  const isOfInterchange = (at: number) => !isLong || Math.min(at - start, end - at) < INTERCHANGE_SPREAD;
  const cuts = [
    { at: start, isWayOn: true, isWayOff: false },
    ...accesses.filter(({ at }) => at > start && at < end && isOfInterchange(at)),
    { at: end, isWayOn: false, isWayOff: true },
  ];
  // The longest piece, unless a shorter one runs from a way on to a way off, as the road between interchanges does.
  const spans = cuts.slice(1).map((cut, index) => {
    const [from, to] = [cuts[index].at, cut.at];
    return { from, to, merit: (to - from) * (cuts[index].isWayOn && cut.isWayOff ? 5 : 1) };
  });
  const { from, to } = spans.sort((a, b) => b.merit - a.merit)[0];
  // Ramps built since the roads were mapped need room too.
  const margin = Math.min(MAX_RAMP_MARGIN, (to - from) / 6);
  return [from + margin, to - margin];
}

function sectionsAlong(system: TollSystem, interchanges: Interchange[], isReversed: boolean): Section[] {
  const stops = isReversed ? [...interchanges].reverse() : interchanges;
  const positionOf = ({ id, at }: Interchange) => (at ?? plazaOf(system, id)?.position) as LngLat;
  const plazasOf = (stop: Interchange, isOnward: boolean) =>
    (isOnward && stop.onwardPlazas) || stop.plazas || [stop.id];
  const carriageway = carriagewayBetween(positionOf(stops[0]), positionOf(stops[stops.length - 1]));
  carriageway.arcs.forEach(arc => throughArcs.add(arc));

  return stops.slice(1).map((to, index) => {
    const from = stops[index];
    const [start, end] = [from, to].map(stop => carriageway.locate(positionOf(stop)));
    const gap = metresBetween(positionOf(to), carriageway.pointAt(end));
    if (end <= start || gap > INTERCHANGE_SPREAD) {
      throw new Error(`${to.id} does not follow ${from.id} on ${system.id}.`);
    }
    return {
      system: system.id,
      from: from.id,
      to: to.id,
      entries: plazasOf(from, !isReversed),
      exits: to.exitPlazas ?? plazasOf(to, isReversed),
      metres: Math.round(end - start),
      gates: placeGates(carriageway, spanBetweenRamps(carriageway, start, end), start),
    };
  });
}

function linkRoadUnder({ id, position, heading }: Gantry): LinkRoad {
  const road = roadsNear(position, GANTRY_RADIUS).find(
    ({ arc, bearing }) => arc.kind === 'motorway' && degreesApart(bearing, heading) < SAME_WAY_DEGREES,
  );
  if (!road) throw new Error(`No motorway runs under the gantry ${id} in its direction.`);
  const nearest = unbrokenCarriagewayAround(road.arc);
  const onward = leaving[[...nearest.arcs][nearest.arcs.size - 1].to];
  // A gantry where two roads merge charges both.
  const isAtMerge = onward.length === 1 && nearest.length - nearest.locate(position) < GANTRY_RADIUS;
  const carriageway = isAtMerge ? unbrokenCarriagewayAround(onward[0]) : nearest;
  // With no width, since the main road beside a side road has another fee, or none.
  return {
    gantry: id,
    gates: placeGates(carriageway, spanBetweenRamps(carriageway, 0, carriageway.length), 0, 0),
  };
}

function boothsOf(system: TollSystem, sections: Section[]): Booth[] {
  return system.plazas.flatMap(({ id, position }): Booth[] => {
    if (!position) return [];
    const served = sections.filter(section => section.system === system.id && section.exits.includes(id));
    const isOnMotorwayEnd = served.some(
      ({ to }) => sections.filter(s => s.system === system.id && s.to === to).length === 1,
    );
    const bypass = roadsNear(position, 2 * BOOTH_REACH).find(
      ({ arc }) => arc.kind !== 'motorway' || (throughArcs.has(arc) && !isOnMotorwayEnd),
    );
    const reach = WIDE_PLAZAS[`${system.id}:${id}`] ?? BOOTH_REACH;
    return [[system.id, id, reach, bypass ? Math.floor(bypass.metres / 2) : BOOTH_REACH]];
  });
}

const sections = systems.flatMap(system =>
  (MOTORWAYS[system.id] ?? []).flatMap(branch => {
    const interchanges = branch.map(stop => (typeof stop === 'string' ? { id: stop } : stop));
    return [...sectionsAlong(system, interchanges, false), ...sectionsAlong(system, interchanges, true)];
  }),
);

writeTable('gates.json', {
  sections,
  linkRoads: (gantries as unknown as Gantry[]).map(linkRoadUnder),
  booths: systems.flatMap(system => boothsOf(system, sections)),
});

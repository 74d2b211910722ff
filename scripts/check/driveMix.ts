import type { RouteCost } from '../../src/types/estimate';
import type { Plan } from '../../src/types/plan';
import type { Charge } from '../../src/types/routes';
import { metresBetween } from '../../src/utils/geo/distance';
import { scanLine } from '../../src/utils/geo/scanLine';
import { positionOf } from '../../src/utils/places/locate';
import { isSurelyPassed } from '../../src/utils/tolls/traceSections';
import { growPathTree, weighArcs } from '../roads/pathTree';
import { type Arc, arcs, nearestStreetNode, nodes, pointsOf } from '../roads/roadGraph';
import { tables } from './reference';

const { tollMap } = tables.geometry;
const LIRA_PER_KM = 4.7;
const QUAY_METRES = 100;

// At an interchange with two plazas, passing the first one changes the ticket.
const decidingPlazas = new Set(
  tollMap.sections.flatMap(({ system, exits }) => (exits.length > 1 ? `plaza ${system} ${exits[0]}` : [])),
);

/** What each arc would be charged for, as "section 12" or "crossing fsm". */
const marks = new Map(
  arcs.flatMap((arc): [Arc, string[]][] => {
    if (arc.kind === 'ferry') {
      const isQuay = (node: number) => (terminal: { position: [number, number] }) =>
        metresBetween(nodes[node], terminal.position) < QUAY_METRES;
      const line = tollMap.ferries.find(({ a, b }) =>
        [arc.from, arc.to].every(node => [a, b].some(isQuay(node))),
      );
      return [[arc, [`ferry ${line?.id}`]]];
    }
    if (arc.kind !== 'motorway') return [];
    const found = scanLine(tollMap.grid, pointsOf(arc)).hits.flatMap(({ subject, gap }) => {
      if (subject.kind === 'booth') {
        const mark = `plaza ${subject.system} ${subject.plaza}`;
        return decidingPlazas.has(mark) && isSurelyPassed({ subject, gap }) ? mark : [];
      }
      if (subject.kind === 'crossing') return `crossing ${subject.id}`;
      if (subject.kind === 'linkGate') return `gantry ${tollMap.linkRoads[subject.road].gantry}`;
      return subject.kind === 'sectionGate' && !arc.isRamp ? `section ${subject.road}` : [];
    });
    return found.length ? [[arc, found]] : [];
  }),
);

function marksOf(charge: Charge): string[] {
  if (charge.kind === 'ticket') {
    const plazas = [charge.entry, charge.exit].map(plaza => `plaza ${charge.system} ${plaza}`);
    return [...plazas, ...charge.sections.map(section => `section ${section}`)];
  }
  if (charge.kind === 'linkFee') return charge.gantries.map(gantry => `gantry ${gantry}`);
  if (charge.kind === 'ferry') return [`ferry ${charge.line}`];
  return charge.kind === 'crossing' ? [`crossing ${charge.crossing}`] : [];
}

/**
 * The best drive on the reference roads for a driver who has paid this route's tolls and will pay no
 * others. It takes nothing from the atlas but that list.
 */
export function driveMix({ legs }: RouteCost, plan: Plan, hourValue: number): Arc[] | undefined {
  const paid = new Set(legs[0].facts.charges.flatMap(marksOf));
  const weights = weighArcs(arc => {
    const charged = marks.get(arc);
    if (charged && !charged.some(mark => paid.has(mark))) return Infinity;
    return (arc.minutes * hourValue) / 60 + (arc.kind === 'ferry' ? 0 : (LIRA_PER_KM * arc.metres) / 1000);
  });
  const [from, to] = [plan.legs[0].from, plan.legs[0].to].map(place => nearestStreetNode(positionOf(place)));
  return growPathTree(from, weights, to).pathTo(to);
}

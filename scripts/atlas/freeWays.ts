import { type PathTree, gapArcs, growPathTree, weighArcs } from '../roads/pathTree';
import type { Arc } from '../roads/roadGraph';
import { type Aim, type Draft, type Join, type Stop, costOf, draftOf, isGate, streetMinutes } from './drafts';
import type { TolledRoads } from './tolledStretches';

// Further than this, a way passes near enough to other stops. Only provinces are measured to everywhere.
const MAX_KM = 350;
const TYPICAL_KMH = 80;

// One direction is never this much worse than the other, unless the road map has a gap in it.
const GAP_MINUTES = 5;

const byLength = weighArcs(arc => arc.metres);
const LONG_WAY_ROUND = { factor: 2, metres: 10_000 };

/** A gap in a state road is a hole in the map when no other road comes close to closing it. */
const mends = gapArcs.filter(({ from, to, metres }) => {
  const limit = LONG_WAY_ROUND.factor * metres + LONG_WAY_ROUND.metres;
  const isJoined = (a: number, b: number) => growPathTree(a, byLength, b, limit).cost[b] < Infinity;
  return !isJoined(from, to) && !isJoined(to, from);
});

function mirrorOf({ from, to, path, streetMetres }: Draft): Draft {
  const back = path
    .map(arc => ({ ...arc, from: arc.to, to: arc.from, isReversed: !arc.isReversed }))
    .reverse();
  return { ...draftOf(to, from, back, [streetMetres[1], streetMetres[0]]), isMirrored: true };
}

/** Measures the best way between every two stops, in each direction, on roads that charge nothing. */
export function freeWays(stops: Stop[], { tolled, booths }: TolledRoads, aim: Aim) {
  const weigh = (isOpen: (arc: Arc) => boolean) =>
    weighArcs(
      arc => (arc.kind !== 'ferry' && !tolled.has(arc) && isOpen(arc) ? costOf(arc, aim) : Infinity),
      mends,
    );
  const [upToGates, clearOfPlazas] = [weigh(() => true), weigh(arc => !booths.has(arc))];
  const joinCost = ({ metres }: Join) => costOf({ metres, minutes: streetMinutes(metres) }, aim);
  const reach = costOf({ metres: 1000 * MAX_KM, minutes: (60 * MAX_KM) / TYPICAL_KMH }, aim);

  /** Gives a function for the best way from one stop to any other. */
  function from(start: Stop, maxCost = start.kind === 'province' ? Infinity : reach) {
    const sources = start.joins.map(join => ({ node: join.node, cost: joinCost(join) }));
    const trees = new Map<Float64Array, PathTree>();
    return (end: Stop) => {
      const weights = isGate(start) || isGate(end) ? upToGates : clearOfPlazas;
      const tree = trees.get(weights) ?? growPathTree(sources, weights, -1, maxCost);
      trees.set(weights, tree);
      const costVia = (join: Join) => tree.cost[join.node] + joinCost(join);
      const last = end.joins.reduce((best, join) => (costVia(join) < costVia(best) ? join : best));
      function draft(): Draft {
        const path = tree.pathTo(last.node) as Arc[];
        const first = start.joins.find(({ node }) => node === (path[0]?.from ?? last.node)) as Join;
        return draftOf(start, end, path, [first.metres, last.metres]);
      }
      return { cost: costVia(last), draft };
    };
  }

  const measured = stops.map(start => {
    const wayTo = from(start);
    return Float64Array.from(stops, end =>
      start.kind === 'gateIn' || end.kind === 'gateOut' || start === end ? Infinity : wayTo(end).cost,
    );
  });
  const hasGap = (a: number, b: number) =>
    !isGate(stops[a]) &&
    !isGate(stops[b]) &&
    measured[a][b] < Infinity &&
    measured[a][b] > measured[b][a] + GAP_MINUTES;
  const draft = (a: number, b: number) => from(stops[a], measured[a][b] + 1)(stops[b]).draft();

  return {
    /** A row for each start. Infinity where no link is wanted. */
    costs: measured.map((row, a) => row.map((cost, b) => (hasGap(a, b) ? measured[b][a] : cost))),
    draftOf: (a: number, b: number): Draft => (hasGap(a, b) ? mirrorOf(draft(b, a)) : draft(a, b)),
  };
}

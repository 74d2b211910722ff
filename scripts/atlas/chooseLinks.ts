import { draftGraph } from './draftGraph';
import { AIMS, type Aim, type Draft, type Stop, costOf } from './drafts';

interface Ways {
  stops: Stop[];
  /** The best free way's cost between every two stops. */
  costs: Float64Array[];
  limitOf(a: number, b: number): number;
  draftOf(a: number, b: number): Draft;
}

/** A greedy spanner: shortest pairs first, two stops are linked only when the links so far exceed the limit. */
export function addLinks(drafts: Draft[], aim: Aim, { stops, costs, limitOf, draftOf }: Ways): Draft[] {
  const graph = draftGraph(drafts);
  const added: Draft[] = [];
  const weigh = (draft: Draft) => costOf(draft, aim);
  const bounds = stops.map(() => (_stop: Stop) => Infinity);

  const count = stops.length;
  const pairs = costs.flatMap((row, a) =>
    [...row.keys()].flatMap(b => (row[b] < Infinity ? a * count + b : [])),
  );
  const costAt = (pair: number) => costs[Math.floor(pair / count)][pair % count];
  for (const pair of pairs.sort((first, second) => costAt(first) - costAt(second))) {
    const [a, b] = [Math.floor(pair / count), pair % count];
    const limit = limitOf(a, b);
    if (bounds[a](stops[b]) <= limit) continue;
    bounds[a] = graph.costsFrom(stops[a], weigh, 2 * limit);
    if (bounds[a](stops[b]) <= limit) continue;
    const draft = draftOf(a, b);
    added.push(draft);
    graph.add(draft);
  }
  return [...drafts, ...added];
}

const NEEDLESS = { factor: 1.002, minutes: 0.1 };

/** Drops each link that the shorter ones all but match, whatever the aim. */
export function dropNeedless(drafts: Draft[]): Draft[] {
  const graph = draftGraph();
  return [...drafts]
    .sort((a, b) => a.minutes - b.minutes)
    .filter(draft => {
      const isNeeded = (Object.keys(AIMS) as Aim[]).some(aim => {
        const limit = NEEDLESS.factor * costOf(draft, aim) + NEEDLESS.minutes;
        return graph.costsFrom(draft.from, other => costOf(other, aim), limit)(draft.to) > limit;
      });
      if (isNeeded) graph.add(draft);
      return isNeeded;
    });
}

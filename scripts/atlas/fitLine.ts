import type { LngLat } from '../../src/types/geo';
import { nearestOnSegment } from '../../src/utils/geo/segment';

/** A place beside a road. */
export interface Mark {
  position: LngLat;
  /** The number of the road's sample that is nearest to it. */
  at: number;
}

/** The app lists what lies this near to a line. */
const LISTED_METRES = 2000;
// Beyond that the road is lost, but a line that is less far off is still the better one.
const SLOPE_BEYOND = 0.1;
// How many marks ahead a line looks, and how many on each side a new mark is tried against.
const LOOK = { ahead: 12, aside: 3 };

/** How many of the road's samples between two marks a straight line between them loses. */
function lossBetween(a: Mark, b: Mark, samples: LngLat[]): number {
  let loss = 0;
  for (let at = Math.max(0, a.at); at < b.at; at++) {
    const ratio = nearestOnSegment(samples[at], a.position, b.position).metres / LISTED_METRES;
    loss += ratio < 1 ? ratio * ratio * ratio : 1 + SLOPE_BEYOND * Math.log(ratio);
  }
  return loss;
}

/**
 * The line from the first mark to the last that loses least of the road, where each mark used costs `markCost`.
 * `gainOf` tells how much less it would lose with one more mark to choose from.
 */
export function fitLine<Item extends Mark>(marks: Item[], samples: LngLat[], markCost: number) {
  const costOf = (a: Mark, b: Mark) => markCost + lossBetween(a, b, samples);
  const steps = marks.map((a, from) => marks.slice(from + 1, from + 1 + LOOK.ahead).map(b => costOf(a, b)));
  const last = marks.length - 1;
  const [before, after, next] = [marks.map((_, index) => (index ? Infinity : 0)), marks.map(() => 0), [last]];
  steps.forEach((costs, from) =>
    costs.forEach((cost, skipped) => {
      before[from + 1 + skipped] = Math.min(before[from + 1 + skipped], before[from] + cost);
    }),
  );
  for (let from = last - 1; from >= 0; from--) {
    const costs = steps[from].map((cost, skipped) => cost + after[from + 1 + skipped]);
    after[from] = Math.min(...costs);
    next[from] = from + 1 + costs.indexOf(after[from]);
  }

  const through: Item[] = [];
  for (let index = next[0]; index < last; index = next[index]) through.push(marks[index]);

  function gainOf(extra: Mark): number {
    const split = marks.findIndex(({ at }) => at > extra.at);
    let [upTo, onFrom] = [Infinity, Infinity];
    for (let step = 0; step < LOOK.aside; step++) {
      const [behind, ahead] = [split - 1 - step, split + step];
      if (behind >= 0) upTo = Math.min(upTo, before[behind] + costOf(marks[behind], extra));
      if (ahead <= last) onFrom = Math.min(onFrom, costOf(extra, marks[ahead]) + after[ahead]);
    }
    return Math.max(0, after[0] - upTo - onFrom);
  }
  return { through, gainOf };
}

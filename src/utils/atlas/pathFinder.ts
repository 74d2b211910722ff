import type { Atlas, Weights } from '../../types/atlas';
import type { Path } from '../../types/routes';
import { type Goal, type Left, type Tree, UNREACHED, growTree, pathBack } from './growTree';
import { USUAL_RATE } from './rates';

/** A `rate` is the kuruş that a second counts for, on top of the weights' cost. */
export interface PathFinder {
  quickest: Path;
  cheapest: Path;
  /** `weights` may be heavier than the finder's own, and never lighter. */
  best(rate: number, more?: { limit?: number; weights?: Weights }): Path | undefined;
  /** The best path through each of these links at the usual rate, where it costs at most `detour` more than the best of all. */
  through(links: number[], detour: number): Path[];
}

/**
 * Searches back from the end give what is left from everywhere at three rates: none, the usual one,
 * and time alone. The least cost is concave in the rate, so a straight line between two of them is a
 * lower bound, and a close one, for every search in between. The benchmark gives its baseline as `grow`.
 */
export function pathFinder(
  atlas: Atlas,
  own: Weights,
  from: number,
  to: number,
  grow = growTree,
): PathFinder | undefined {
  const { links } = atlas;

  function treeBack(base: Int32Array, rate: number): Tree {
    const tree = grow(atlas.arriving, to, { base, seconds: own.seconds, rate }, { target: from });
    const { cost } = tree;
    // The search stopped at the start, so whatever it had not settled is at least as far.
    const radius = cost[from];
    for (let place = 0; place < cost.length; place++) if (cost[place] > radius) cost[place] = radius;
    return tree;
  }

  const byTime = treeBack(own.seconds, 0);
  if (byTime.cost[from] === UNREACHED) return undefined;
  const [byCost, usual] = [treeBack(own.cost, 0), treeBack(own.cost, USUAL_RATE)];
  const rise = usual.cost.slice();
  for (let place = 0; place < rise.length; place++) rise[place] -= byCost.cost[place];

  const leftAt = (rate: number): Left =>
    rate < USUAL_RATE
      ? { base: byCost.cost, slope: rise, share: rate / USUAL_RATE }
      : { base: usual.cost, slope: byTime.cost, share: rate - USUAL_RATE };
  const forwards = (start: number, rate: number, { cost, seconds }: Weights, goal: Goal) =>
    grow(atlas.leaving, start, { base: cost, seconds, rate }, { ...goal, left: leftAt(rate) });

  function best(start: number, rate: number, weights: Weights, limit?: number): Path | undefined {
    const tree = forwards(start, rate, weights, { target: to, limit });
    return tree.cost[to] === UNREACHED ? undefined : pathBack(tree, to, links.from).reverse();
  }

  return {
    quickest: pathBack(byTime, from, links.to),
    cheapest: pathBack(byCost, from, links.to),
    best: (rate, { limit, weights = own } = {}) => best(from, rate, weights, limit),
    through(wanted, detour) {
      const limit = usual.cost[from] + detour;
      const reach = limit - Math.min(...wanted.map(link => usual.cost[links.to[link]]));
      const tree = forwards(from, USUAL_RATE, own, { limit, reach });
      return wanted.flatMap(link => {
        const spent = tree.cost[links.from[link]];
        const onward = spent < UNREACHED && best(links.to[link], USUAL_RATE, own, limit - spent);
        return onward ? [[...pathBack(tree, links.from[link], links.from).reverse(), link, ...onward]] : [];
      });
    },
  };
}

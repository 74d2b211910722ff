import type { Weights } from '../../types/atlas';
import type { RouteCost } from '../../types/estimate';
import type { Leg, Plan, Worth } from '../../types/plan';
import type { Charge } from '../../types/routes';
import type { Geometry } from '../../types/tables';
import { callAt } from '../along/callAt';
import { chargesOn } from '../atlas/buildAtlas';
import { factsOfPath, searchFor, weightsFor } from '../atlas/findAtlasRoutes';
import { rateOf } from '../atlas/rates';
import { chargeWeigher, closeLinks } from '../atlas/weighLinks';
import { costRoute, factsOf } from '../estimate/costRoute';
import { bestAt } from '../estimate/hourValue';
import { usesAny } from '../tolls/sharesRoad';

const isSame = (a: Charge, b: Charge) =>
  a.kind === 'ticket' && b.kind === 'ticket'
    ? a.system === b.system && a.entry === b.entry && a.exit === b.exit
    : usesAny([a], [b]);

/** As if these charges were paid already, so that a search keeps them wherever they help at all. */
function withPaid(paid: Charge[], leg: Leg, geometry: Geometry): Weights {
  const { atlas } = geometry;
  const { cost, seconds } = weightsFor(leg, geometry);
  const [lighter, weighCharges] = [cost.slice(), chargeWeigher(leg.pricing, leg.bargains)];
  for (const link of atlas.chargedLinks) {
    const sunk = chargesOn(atlas, link).filter(charge => paid.some(other => isSame(charge, other)));
    if (sunk.length && cost[link] >= 0) lighter[link] -= weighCharges(sunk);
  }
  return { cost: lighter, seconds };
}

/** What each line of one leg's bill buys. */
export function tollWorths(plan: Plan, route: RouteCost, index: number, hourValue: number): Worth[] {
  const { geometry, pricing } = plan;
  const [leg, { facts, lines }] = [plan.legs[index], route.legs[index]];
  if (!lines.length) return [];
  // A route that the driver picked against the advice keeps its other tolls, so that each is weighed alone.
  const isAdvised = !!facts.path && route.id === bestAt(plan.worthTaking, hourValue).id;
  const search = isAdvised
    ? leg.search
    : searchFor(leg, withPaid(facts.charges, leg, geometry), geometry, leg.search?.ends);
  if (!search) return lines.map(() => undefined);

  const { ends, weights, finder } = search;
  const rate = rateOf(hourValue);
  const tripWith = (changed: typeof facts) =>
    factsOf(route).map((other, at) => (at === index ? changed : other));
  // Radar's times and the atlas's cannot be compared, so there the atlas's own version of the route stands in.
  const base = facts.path ? facts : factsOfPath(finder.best(rate) ?? [], ends, geometry);
  const baseCost = costRoute(tripWith(base), pricing, route.legs);

  return lines.map(({ charge }) => {
    if (!usesAny(base.charges, [charge])) return undefined;
    const path = finder.best(rate, {
      weights: closeLinks(weights, geometry.atlas, charges => usesAny(charges, [charge])),
    });
    if (!path) return null;
    const round = callAt(factsOfPath(path, ends, geometry), facts.path && leg.calls, geometry);
    if (!round) return undefined;
    const without = tripWith(round);
    const other = costRoute(without, pricing, route.legs);
    return {
      minutesSaved: Math.round(other.minutes) - Math.round(baseCost.minutes),
      extraCost: other.isComplete && baseCost.isComplete ? baseCost.total - other.total : null,
      without: facts.path && without,
    };
  });
}

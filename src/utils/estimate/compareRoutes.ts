import type { PricedRoute, RouteCost, RouteTag } from '../../types/estimate';

const MAX_ROUTES = 3;
// A route that is neither cheaper nor of another kind is only worth a look if it is nearly as quick.
const MAX_SLOWDOWN = 1.25;

const leastBy = <Item>(items: Item[], measure: (item: Item) => number): Item | undefined =>
  items.reduce<Item | undefined>(
    (best, item) => (!best || measure(item) < measure(best) ? item : best),
    undefined,
  );

function kindOf({ lines }: RouteCost) {
  if (lines.some(line => line.kind === 'ferry')) return 'ferry';
  return lines.length ? 'tolled' : 'free';
}

/** The candidate that adds the most: a new kind of way, then a real trade of time for money, then new road. */
function mostDifferent(
  candidates: RouteCost[],
  chosen: RouteCost[],
  overlapOf: (a: RouteCost, b: RouteCost) => number,
) {
  const isNewKind = (route: RouteCost) => chosen.every(other => kindOf(other) !== kindOf(route));
  const isTrade = (route: RouteCost) =>
    chosen.every(other => route.total < other.total || route.facts.minutes < other.facts.minutes);
  const worthOffering = candidates.filter(
    route =>
      !chosen.includes(route) &&
      (isNewKind(route) || isTrade(route) || route.facts.minutes <= MAX_SLOWDOWN * chosen[0].facts.minutes),
  );
  return leastBy(worthOffering, route => {
    const likeness = Math.max(...chosen.map(other => overlapOf(route, other)));
    return likeness - (isNewKind(route) ? 4 : 0) - (isTrade(route) ? 2 : 0);
  });
}

/** Keeps the fastest, the cheapest and the most different third, in order of time, and compares them. */
export function compareRoutes(
  costs: RouteCost[],
  overlapOf: (a: RouteCost, b: RouteCost) => number,
): PricedRoute[] {
  const open = costs.filter(route => !route.isBarred);
  const candidates = [...(open.length ? open : costs)].sort((a, b) => a.facts.minutes - b.facts.minutes);
  const fastest = candidates[0];
  const cheapest = leastBy(
    candidates.filter(route => route.isComplete),
    route => route.total,
  );

  const chosen = cheapest && cheapest !== fastest ? [fastest, cheapest] : [fastest];
  while (chosen.length < MAX_ROUTES) {
    const next = mostDifferent(candidates, chosen, overlapOf);
    if (!next) break;
    chosen.push(next);
  }

  const mayBeCheaper = (route: RouteCost) => !!cheapest && !route.isComplete && route.total < cheapest.total;
  return candidates
    .filter(route => chosen.includes(route))
    .map((route): PricedRoute => {
      const tags: RouteTag[] = [];
      if (route === cheapest) tags.push('cheapest');
      if (route === fastest) tags.push('fastest');
      const trade = {
        money: route.total - fastest.total,
        minutes: Math.round(route.facts.minutes) - Math.round(fastest.facts.minutes),
        isExact: route.isComplete && fastest.isComplete,
      };
      const isUndercut = route === cheapest && chosen.some(mayBeCheaper);
      return {
        ...route,
        tags,
        trade: route === fastest ? undefined : trade,
        doubt: mayBeCheaper(route) ? 'mayBeCheaper' : isUndercut ? 'mayBeUndercut' : undefined,
        viaTown:
          chosen.length > 1
            ? route.facts.towns.find(town =>
                chosen.every(other => other === route || !other.facts.towns.includes(town)),
              )
            : undefined,
      };
    });
}

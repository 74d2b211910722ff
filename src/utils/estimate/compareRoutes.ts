import type { PricedRoute, RouteCost, RouteTag } from '../../types/estimate';

const MAX_ROUTES = 3;
// Times this close are the same to a driver.
const AS_QUICK = 1.02;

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
  const isBeaten = (route: RouteCost) =>
    candidates.some(
      other =>
        other.isComplete && other.total < route.total && other.facts.minutes < AS_QUICK * route.facts.minutes,
    );
  const others = candidates.filter(route => !chosen.includes(route));
  return leastBy(others, route => {
    const likeness = Math.max(...chosen.map(other => overlapOf(route, other)));
    return likeness - (isNewKind(route) ? 4 : 0) + (isBeaten(route) ? 2 : 0);
  });
}

function tradeAgainst(fastest: RouteCost, route: RouteCost): PricedRoute['trade'] {
  const money = route.total - fastest.total;
  const [cheaper, dearer] = money < 0 ? [route, fastest] : [fastest, route];
  return {
    money,
    minutes: Math.round(route.facts.minutes) - Math.round(fastest.facts.minutes),
    // An unknown charge on the dearer route can only widen the gap.
    certainty: !cheaper.isComplete ? 'unknown' : dearer.isComplete ? 'exact' : 'atLeast',
  };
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
      const isUndercut = route === cheapest && chosen.some(mayBeCheaper);
      return {
        ...route,
        tags,
        trade: route === fastest ? undefined : tradeAgainst(fastest, route),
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

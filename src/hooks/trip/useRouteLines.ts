import { useState } from 'react';
import type { RouteCost } from '../../types/estimate';

const linesOf = (routes: RouteCost[]) =>
  routes.map(({ id, legs }) => ({
    id,
    line: legs.length === 1 ? legs[0].facts.line : legs.flatMap(({ facts }) => facts.line),
  }));

/** The same array for as long as the same routes are offered, so that a new price redraws no line. */
export function useRouteLines(routes: RouteCost[] = []) {
  const [lines, setLines] = useState(() => linesOf(routes));
  if (lines.length === routes.length && lines.every(({ id }, index) => id === routes[index].id)) return lines;
  const fresh = linesOf(routes);
  setLines(fresh);
  return fresh;
}

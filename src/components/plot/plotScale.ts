import { size } from '../../theme/scales';
import type { RouteCost } from '../../types/estimate';

export type Point = [x: number, y: number];

/** Half a target on each side, so that a route at the edge can still be tapped. */
export const PLOT_INSET = size.target / 2;

function spanOf(values: number[]): [least: number, most: number] {
  return [Math.min(...values), Math.max(...values)];
}

/** Minutes run to the right and money upwards, each from the least to the most. */
export function plotScale(routes: RouteCost[], width: number, height: number) {
  const [minutes, totals] = [
    spanOf(routes.map(route => route.minutes)),
    spanOf(routes.map(route => route.total)),
  ];
  const along = (value: number, [least, most]: [number, number], length: number) =>
    PLOT_INSET + ((value - least) / (most - least || 1)) * (length - 2 * PLOT_INSET);
  const pointOf = (route: Pick<RouteCost, 'minutes' | 'total'>): Point => [
    along(route.minutes, minutes, width),
    height - along(route.total, totals, height),
  ];
  const nearestTo = ([x, y]: Point) => {
    const gaps = routes.map(pointOf).map(point => Math.hypot(point[0] - x, point[1] - y));
    return routes[gaps.indexOf(Math.min(...gaps))];
  };
  return { minutes, totals, pointOf, nearestTo };
}

import type { Estimate, PricedRoute } from '../../types/estimate';
import { billRows, closingLines } from './bill';
import { lengthText, routeName, routeWarnings, totalText } from './route';

export function shareText(
  trip: { from: string; to: string; vehicle: string },
  route: PricedRoute,
  estimate: Estimate,
): string {
  return [
    `${trip.from} → ${trip.to}: ${totalText(route)}`,
    `${routeName(route, estimate.routes)} · ${lengthText(route)} · ${trip.vehicle}`,
    '',
    ...billRows(route, estimate).map(
      ({ title, amount, details }) => `• ${title}: ${amount} (${details.join('; ')})`,
    ),
    '',
    ...routeWarnings(route),
    ...closingLines(estimate, [route]),
  ].join('\n');
}

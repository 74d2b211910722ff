import type { Offer } from '../../types/estimate';
import type { Plan } from '../../types/plan';
import { t } from '../i18n/translate';
import { billRows } from './bill';
import { plainNotices, routeWarnings } from './notices';
import { sharedName } from './place';
import { lengthText, totalText } from './route';
import { routeName } from './routeNames';

export function shareText(plan: Plan, { routes, chosen }: Offer, vehicleName: string): string {
  const places = [plan.legs[0].from, ...plan.legs.map(({ to }) => to)];
  return [
    `${places.map(sharedName).join(' → ')}: ${totalText(chosen)}`,
    `${routeName(chosen, routes)} · ${lengthText(chosen)} · ${vehicleName}`,
    '',
    ...billRows(chosen, plan.pricing).map(
      ({ title, amount, details }) => `• ${title}: ${amount} (${details.join('; ')})`,
    ),
    '',
    ...routeWarnings(chosen),
    ...plainNotices(plan, [chosen]),
    t('disclaimer'),
  ].join('\n');
}

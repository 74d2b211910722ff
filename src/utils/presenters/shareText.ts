import type { BillRow, Offer } from '../../types/estimate';
import type { Plan } from '../../types/plan';
import { formatDate } from '../i18n/format';
import { t } from '../i18n/translate';
import { billSections, hasLegHeadings } from './billSections';
import { placesText, totalShares } from './journey';
import { plainNotices, routeWarnings } from './notices';
import { sharedName } from './place';
import { roadworksLines } from './roadworks';
import { lengthText, totalText } from './route';
import { routeName } from './routeNames';

const withDetails = (text: string, details: string[]) =>
  details.length ? `${text} (${details.join('; ')})` : text;

const rowText = ({ title, amount, details }: BillRow) => withDetails(`• ${title}: ${amount}`, details);

/** It serves as an expense note. */
export function shareText(plan: Plan, { routes, chosen }: Offer, vehicleName: string): string {
  const { day, options } = plan.pricing;
  const sections = billSections(plan, chosen);
  const hasHeadings = hasLegHeadings(chosen);
  return [
    `${placesText(plan, sharedName)}: ${totalText(chosen)}`,
    t('share.date', { date: formatDate(day) }),
    t('share.vehicle', { name: vehicleName }),
    t('share.passengers', { number: options.passengers }),
    t('share.route', { name: routeName(chosen, routes), length: lengthText(chosen) }),
    ...sections.flatMap(({ title, amount, details, fuel, charges }) => [
      '',
      ...(hasHeadings ? [withDetails(`${title}: ${amount}`, details)] : []),
      ...[...fuel, ...charges].map(rowText),
    ]),
    '',
    [`${t('cost.total')}: ${totalText(chosen)}`, ...totalShares(plan, chosen)].join(' · '),
    '',
    ...roadworksLines(plan, chosen),
    ...routeWarnings(chosen),
    ...plainNotices(plan, [chosen]),
    t('disclaimer'),
  ].join('\n');
}

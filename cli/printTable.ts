import type { Offer, OfferedRoute } from '../src/types/estimate';
import type { Plan } from '../src/types/plan';
import { formatDistance, formatDuration, formatMoney } from '../src/utils/i18n/format';
import { t } from '../src/utils/i18n/translate';
import { texts } from '../src/utils/lists/lists';
import { fuelLabel } from '../src/utils/presenters/bill';
import { billSections } from '../src/utils/presenters/billSections';
import { directionRows } from '../src/utils/presenters/directions';
import { hgsText, placesText, totalShares } from '../src/utils/presenters/journey';
import { plainNotices, routeWarnings } from '../src/utils/presenters/notices';
import { placeText } from '../src/utils/presenters/place';
import { subtotalText, totalText, tradeText } from '../src/utils/presenters/route';
import { routeName } from '../src/utils/presenters/routeNames';
import { hourValueText, worthText } from '../src/utils/presenters/worth';
import { tollWorths } from '../src/utils/trip/tollWorth';

/** The first and last columns are words, and those between are figures. */
function alignColumns(rows: string[][]): string[] {
  const widths = rows[0].map((_, column) => Math.max(...rows.map(row => row[column].length)));
  const pad = (cell: string, column: number) =>
    column && column < widths.length - 1 ? cell.padStart(widths[column]) : cell.padEnd(widths[column]);
  return rows.map(row => row.map(pad).join('  ').trimEnd());
}

export function printTable(plan: Plan, { routes, chosen }: Offer, tips: string[], hourValue: number): string {
  const comparison = alignColumns([
    [
      t('cost.route'),
      t('cost.distance'),
      t('cost.time'),
      fuelLabel(plan.pricing.vehicle.fuelType),
      t('cost.tolls'),
      t('cost.ferry'),
      t('cost.total'),
      '',
    ],
    ...routes.map(route => [
      routeName(route, routes),
      formatDistance(route.km),
      formatDuration(route.minutes),
      formatMoney(route.fuel),
      subtotalText(route, 'tolls'),
      subtotalText(route, 'ferries'),
      totalText(route),
      route.tags.join(', '),
    ]),
  ]);
  const hasHeadings = chosen.legs.length > 1 || !!chosen.legs[0].times;

  function breakdownOf(route: OfferedRoute): string[] {
    const indent = hasHeadings ? '    ' : '  ';
    const rows = billSections(plan, route).flatMap(({ title, amount, details, fuel, charges }, leg) => {
      const worths = route === chosen ? tollWorths(plan, route, leg, hourValue).map(worthText) : [];
      const lines = [
        ...fuel,
        ...charges.map((row, index) => ({ ...row, details: texts([worths[index], ...row.details]) })),
      ];
      return [
        ...(hasHeadings ? [[`  ${title}`, amount, details.join('; ')]] : []),
        ...lines.map(row => [indent + row.title, row.amount, row.details.join('; ')]),
      ];
    });
    const advice = route.tags.includes('recommended') && ` (recommended at ${hourValueText(hourValue)})`;
    return [
      '',
      texts([`${routeName(route, routes)}${advice || ''}`, tradeText(route)]).join(': '),
      ...alignColumns(rows),
      `  ${texts([...totalShares(plan, route), hgsText(route)]).join(' · ')}`,
      ...routeWarnings(route).map(warning => `  ! ${warning}`),
    ];
  }
  const directions = chosen.legs
    .flatMap((_, leg) => directionRows(plan, chosen, leg).slice(1))
    .slice(0, -1)
    .map(({ title, details }, index) => `  ${index + 1}. ${[title, ...details].join(', ')}`);
  return [
    placesText(plan, placeText),
    '',
    ...comparison,
    ...(tips.length ? ['', ...tips] : []),
    ...breakdownOf(chosen),
    '',
    t('directions.title'),
    ...directions,
    ...routes.filter(route => route !== chosen).flatMap(breakdownOf),
    '',
    ...plainNotices(plan, routes),
    t('disclaimer'),
  ].join('\n');
}

import type { Offer, OfferedRoute } from '../src/types/estimate';
import type { Plan } from '../src/types/plan';
import { formatDistance, formatDuration, formatMoney } from '../src/utils/i18n/format';
import { t } from '../src/utils/i18n/translate';
import { billRows, fuelLabel } from '../src/utils/presenters/bill';
import { directionRows } from '../src/utils/presenters/directions';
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

export function printTable(plan: Plan, { routes, chosen }: Offer, hourValue: number): string {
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
  function breakdownOf(route: OfferedRoute): string[] {
    const [fuel, ...charges] = billRows(route, plan.pricing);
    const worths = route === chosen ? tollWorths(plan, route, hourValue).map(worthText) : [];
    const rows = [
      fuel,
      ...charges.map((row, index) => ({ ...row, details: [worths[index], ...row.details] })),
    ];
    const advice = route.tags.includes('recommended') && ` (recommended at ${hourValueText(hourValue)})`;
    return [
      '',
      [`${routeName(route, routes)}${advice || ''}`, tradeText(route)].filter(Boolean).join(': '),
      ...alignColumns(
        rows.map(row => [`  ${row.title}`, row.amount, row.details.filter(Boolean).join('; ')]),
      ),
      ...routeWarnings(route).map(warning => `  ! ${warning}`),
    ];
  }
  const directions = directionRows(plan, chosen)
    .slice(1, -1)
    .map(({ title, details }, index) => `  ${index + 1}. ${[title, ...details].join(', ')}`);
  return [
    [plan.legs[0].from, ...plan.legs.map(({ to }) => to)].map(placeText).join(' → '),
    '',
    ...comparison,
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

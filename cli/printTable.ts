import type { Estimate, PricedRoute } from '../src/types/estimate';
import type { Place } from '../src/types/places';
import { billRows, closingLines, fuelLabel } from '../src/utils/presenters/bill';
import { routeName, routeWarnings, subtotalText, totalText, tradeText } from '../src/utils/presenters/route';
import { formatDistance, formatDuration, formatMoney } from '../src/utils/i18n/format';
import { t } from '../src/utils/i18n/translate';

/** The first and last columns are words, and those between are figures. */
function alignColumns(rows: string[][]): string[] {
  const widths = rows[0].map((_, column) => Math.max(...rows.map(row => row[column].length)));
  const pad = (cell: string, column: number) =>
    column && column < widths.length - 1 ? cell.padStart(widths[column]) : cell.padEnd(widths[column]);
  return rows.map(row => row.map(pad).join('  ').trimEnd());
}

const placeText = ({ label, detail }: Place) => (detail === label ? label : `${label} (${detail})`);

export function printTable(from: Place, to: Place, estimate: Estimate): string {
  const { routes } = estimate;
  const comparison = alignColumns([
    [
      t('cost.route'),
      t('cost.distance'),
      t('cost.time'),
      fuelLabel(estimate.fuelType),
      t('cost.tolls'),
      t('cost.ferry'),
      t('cost.total'),
      '',
    ],
    ...routes.map(route => [
      routeName(route, routes),
      formatDistance(route.facts.km),
      formatDuration(route.facts.minutes),
      formatMoney(route.fuel),
      subtotalText(route, 'tolls'),
      subtotalText(route, 'ferries'),
      totalText(route),
      route.tags.join(', '),
    ]),
  ]);
  const breakdownOf = (route: PricedRoute) => [
    '',
    [routeName(route, routes), tradeText(route)].filter(Boolean).join(': '),
    ...alignColumns(
      billRows(route, estimate).map(row => [`  ${row.title}`, row.amount, row.details.join('; ')]),
    ),
    ...routeWarnings(route).map(warning => `  ! ${warning}`),
  ];
  return [
    `${placeText(from)} → ${placeText(to)}`,
    '',
    ...comparison,
    ...routes.flatMap(breakdownOf),
    '',
    ...closingLines(estimate, routes),
  ].join('\n');
}

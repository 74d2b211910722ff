import type { BillRow, ChargeLine, Estimate, PricedRoute } from '../../types/estimate';
import type { FuelType, UnitPrice } from '../../types/fuel';
import { toLira } from '../money/kurus';
import { formatDate, formatMoney, formatNumber } from '../i18n/format';
import { t } from '../i18n/translate';

export const unitOf = (fuelType: FuelType): string => t(fuelType === 'electric' ? 'unit.kwh' : 'unit.litre');

export const fuelLabel = (fuelType: FuelType): string =>
  t(fuelType === 'electric' ? 'cost.charging' : 'cost.fuel');

export const unitPriceText = ({ kurus }: UnitPrice, fuelType: FuelType): string =>
  `${formatNumber(toLira(kurus), 2)}\u00a0₺/${unitOf(fuelType)}`;

export const priceSourceText = ({ source, side, province, date }: UnitPrice): string =>
  t(`price.${side ?? source}`, { province, date: formatDate(date) });

function headingOf({ kind, name, ends, unknownReason }: ChargeLine): [title: string, subject?: string] {
  const span = ends && `${ends.from ?? '?'} → ${ends.to ?? '?'}`;
  if (kind === 'ferry') {
    return span ? [span, t('charge.ferry', { operator: name })] : [t('charge.unlistedFerry')];
  }
  if (kind !== 'highway') return [name ?? '', t(`charge.${kind}`)];
  if (span) return [span, t('charge.ticket', { road: name })];
  return [unknownReason === 'linkFee' ? t('charge.linkRoad', { name }) : t('charge.unmatched')];
}

export function chargeRow(line: ChargeLine): BillRow {
  const { amount, night, notes, unknownReason, validFrom } = line;
  const [title, subject] = headingOf(line);
  const details = [
    [subject, validFrom && t('charge.tariffDate', { date: formatDate(validFrom) })]
      .filter(Boolean)
      .join(', '),
    night && t('charge.night', { amount: formatMoney(night.amount), hours: night.hours }),
    ...notes.map(note => t(`charge.note.${note}`)),
    unknownReason && t(`charge.unknown.${unknownReason}`),
  ];
  return {
    kind: line.kind,
    title,
    details: details.filter((detail): detail is string => !!detail),
    amount: amount === null ? t('cost.unknown') : formatMoney(amount),
    isUnknown: amount === null,
  };
}

/** The breakdown, as the panel, the shared text and the terminal all show it. */
export function billRows(route: PricedRoute, { fuelType, price }: Estimate): BillRow[] {
  const quantity = `${formatNumber(route.fuelQuantity, 1)} ${unitOf(fuelType)}`;
  const fuel: BillRow = {
    kind: fuelType === 'electric' ? 'charging' : 'fuel',
    title: `${t(`fuel.${fuelType}`)}: ${quantity} × ${unitPriceText(price, fuelType)}`,
    details: [priceSourceText(price)],
    amount: formatMoney(route.fuel),
    isUnknown: false,
  };
  return [fuel, ...route.lines.map(chargeRow)];
}

/** What an estimate leaves out, or may have wrong. */
export function estimateNotices({ source, metBarredCrossing }: Estimate, routes: PricedRoute[]): string[] {
  const oldYears = routes.flatMap(({ oldTariffYear }) => oldTariffYear ?? []);
  const percent = Math.round(100 * Math.max(...routes.map(({ facts }) => facts.congestedShare)));
  return [
    oldYears.length > 0 && t('notice.oldTariff', { year: Math.min(...oldYears) }),
    metBarredCrossing && routes.every(({ isBarred }) => !isBarred) && t('notice.barredLeftOut'),
    percent ? t('notice.jammed', { percent }) : t(`notice.${source}`),
    routes.some(({ facts }) => facts.seaKm > 0) && t('notice.ferryWait'),
  ].filter(notice => typeof notice === 'string');
}

/** How an estimate ends in plain text, which has no badges or banners to carry its warnings. */
export const closingLines = (estimate: Estimate, routes: PricedRoute[]): string[] => [
  ...(estimate.isPartial ? [t('notice.partial')] : []),
  ...(estimate.arePricesStale ? [`${t('price.stale')}.`] : []),
  ...estimateNotices(estimate, routes),
  t('disclaimer'),
];

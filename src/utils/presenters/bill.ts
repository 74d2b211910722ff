import type { BillRow, ChargeLabel, ChargeLine, Pricing, RouteCost } from '../../types/estimate';
import type { FuelType, UnitPrice } from '../../types/fuel';
import type { Charge } from '../../types/routes';
import { labelOf } from '../tolls/labelOf';
import { KURUS_PER_LIRA, toLira } from '../money/kurus';
import { formatDate, formatMoney, formatNumber } from '../i18n/format';
import { t } from '../i18n/translate';

export const unitOf = (fuelType: FuelType): string => t(fuelType === 'electric' ? 'unit.kwh' : 'unit.litre');

export const fuelLabel = (fuelType: FuelType): string =>
  t(fuelType === 'electric' ? 'cost.charging' : 'cost.fuel');

export const unitPriceText = ({ kurus }: UnitPrice, fuelType: FuelType): string =>
  `${formatNumber(toLira(kurus), 2)}\u00a0₺/${unitOf(fuelType)}`;

export const priceSourceText = ({ source, side, province, date }: UnitPrice): string =>
  t(`price.${side ?? source}`, { province, date: formatDate(date) });

function headingOf({ kind, name, ends }: ChargeLabel): [title: string, subject?: string] {
  const span = ends && `${ends.from ?? '?'} → ${ends.to ?? '?'}`;
  if (kind === 'ferry') {
    return span ? [span, t('charge.ferry', { operator: name })] : [t('charge.unlistedFerry')];
  }
  if (kind !== 'highway') return [name ?? t(`charge.${kind}`), t(`charge.${kind}`)];
  if (span) return [span, t('charge.ticket', { road: name ?? '' }).trim()];
  return name ? [t('charge.gantry', { name }), t('charge.linkFee')] : [t('charge.unmatched')];
}

export const chargeTitle = (label: ChargeLabel): string => headingOf(label)[0];

export const amountText = ({ amount }: ChargeLine): string =>
  amount === null ? t('cost.unknown') : formatMoney(amount);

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
    amount: amountText(line),
    isUnknown: amount === null,
  };
}

/** A toll that the driver has switched off: its name alone. */
export function skippedRow(charge: Charge, { map }: Pricing): BillRow {
  const label = labelOf(charge, map);
  return { kind: label.kind, title: chargeTitle(label), details: [], amount: '', isUnknown: false };
}

/** With as many decimals as it takes to multiply out to the amount beside it, which holds the total's rounding. */
function quantityText({ fuel }: RouteCost, { kurus }: UnitPrice): string {
  const quantity = fuel / kurus;
  const isEnough = (decimals: number) =>
    Math.abs(Number(quantity.toFixed(decimals)) * kurus - fuel) < KURUS_PER_LIRA / 2;
  return formatNumber(quantity, [1, 2, 3].find(isEnough) ?? 4);
}

/** The breakdown, as the panel, the shared text and the terminal all show it. */
export function billRows(route: RouteCost, { vehicle: { fuelType }, unitPrice: price }: Pricing): BillRow[] {
  const quantity = `${quantityText(route, price)} ${unitOf(fuelType)}`;
  const fuel: BillRow = {
    kind: fuelType === 'electric' ? 'charging' : 'fuel',
    title: `${t(`fuel.${fuelType}`)}: ${quantity} × ${unitPriceText(price, fuelType)}`,
    details: [priceSourceText(price)],
    amount: formatMoney(route.fuel),
    isUnknown: false,
  };
  return [fuel, ...route.lines.map(chargeRow)];
}

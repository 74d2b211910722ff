import type { BillRow, BillSection, FuelPart, RouteCost } from '../../types/estimate';
import type { FuelType } from '../../types/fuel';
import type { Plan } from '../../types/plan';
import { sumOfLines } from '../estimate/costRoute';
import { fuelParts } from '../fuel/fuelCost';
import { formatMoney, formatNumber } from '../i18n/format';
import { t } from '../i18n/translate';
import { sumBy, texts } from '../lists/lists';
import { KURUS_PER_LIRA } from '../money/kurus';
import { chargeRow, priceSourceText, unitOf, unitPriceText } from './bill';
import { hgsText, timesText, totalShares } from './journey';
import { sharedName } from './place';
import { boundedText, lengthText } from './route';

/** With as many decimals as it takes to multiply out to the amount beside it, which holds the total's rounding. */
function quantityText({ amount, price: { kurus } }: FuelPart): string {
  const quantity = amount / kurus;
  const isEnough = (decimals: number) =>
    Math.abs(Number(quantity.toFixed(decimals)) * kurus - amount) < KURUS_PER_LIRA / 2;
  return formatNumber(quantity, [1, 2, 3].find(isEnough) ?? 4);
}

const fuelRow = (part: FuelPart, fuelType: FuelType, namesSource: boolean): BillRow => ({
  kind: fuelType === 'electric' ? 'charging' : 'fuel',
  title: `${t(`fuel.${fuelType}`)}: ${quantityText(part)} ${unitOf(fuelType)} × ${unitPriceText(part.price, fuelType)}`,
  details: namesSource ? [priceSourceText(part.price)] : [],
  amount: formatMoney(part.amount),
  isUnknown: false,
});

/** The breakdown by leg, as the panel, the shared text and the terminal all show it. */
export function billSections({ legs, pricing }: Plan, route: RouteCost): BillSection[] {
  const parts = fuelParts(route, pricing);
  const isFirstAtItsPrice = (part: FuelPart) =>
    parts.flat().find(({ price }) => price === part.price) === part;
  return route.legs.map(({ facts, minutes, times, lines }, index) => ({
    title: `${sharedName(legs[index].from)} → ${sharedName(legs[index].to)}`,
    details: texts([lengthText({ km: facts.km, minutes }), times && timesText(times)]),
    amount: boundedText(
      sumBy(parts[index], ({ amount }) => amount) + sumOfLines(lines),
      lines.every(({ amount }) => amount !== null),
    ),
    fuel: parts[index].map(part => fuelRow(part, pricing.vehicle.fuelType, isFirstAtItsPrice(part))),
    charges: lines.map(chargeRow),
  }));
}

export const hasLegHeadings = ({ legs }: RouteCost): boolean => legs.length > 1 || !!legs[0].times;

/** What stands under the breakdown's total. */
export const totalNotes = (plan: Plan, route: RouteCost): string[] =>
  texts([totalShares(plan, route).join(' · '), route.lines.length ? hgsText(route) : t('cost.noCharges')]);

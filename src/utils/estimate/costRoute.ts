import type { ChargeLine, Kurus, LegCost, Pricing, RouteCost } from '../../types/estimate';
import type { RouteFacts } from '../../types/routes';
import { fuelQuantity } from '../fuel/fuelQuantity';
import { sumBy } from '../lists/lists';
import { KURUS_PER_LIRA, roundToLira } from '../money/kurus';
import { priceCharges } from '../pricing/priceCharges';
import { yearOf } from '../time/days';
import { extraMinutes } from '../vehicles/speedLimits';

const sumOf = (lines: ChargeLine[]): Kurus => sumBy(lines, line => line.amount ?? 0);

export const costLeg = (facts: RouteFacts, pricing: Pricing): LegCost => ({
  facts,
  minutes: facts.minutes + extraMinutes(facts.fastRoads, pricing.vehicle.body),
  fuelQuantity: fuelQuantity(facts, pricing.vehicle, pricing.options),
  lines: priceCharges(facts.charges, pricing),
});

export function joinLegs(legs: LegCost[], { unitPrice, day }: Pricing): RouteCost {
  const quantity = sumBy(legs, leg => leg.fuelQuantity);
  const lines = legs.flatMap(leg => leg.lines);
  const charges = sumOf(lines);
  const ferries = sumOf(lines.filter(line => line.kind === 'ferry'));
  const rounded = roundToLira(Math.round(quantity * unitPrice.kurus) + charges);
  const total = rounded < charges ? rounded + KURUS_PER_LIRA : rounded;
  const oldestYear = Math.min(...lines.map(({ validFrom = day }) => yearOf(validFrom)));
  return {
    id: legs.map(({ facts }) => facts.id).join('+'),
    legs,
    km: sumBy(legs, ({ facts }) => facts.km),
    seaKm: sumBy(legs, ({ facts }) => facts.seaKm),
    minutes: sumBy(legs, leg => leg.minutes),
    fuelQuantity: quantity,
    // Fuel is the only line that is an estimate, so it takes the rounding and tariffs stay exact.
    fuel: total - charges,
    tolls: charges - ferries,
    ferries,
    total,
    lines,
    isComplete: lines.every(line => line.amount !== null),
    isBarred: lines.some(line => line.notes.includes('barred')),
    oldTariffYear: oldestYear < yearOf(day) ? oldestYear : undefined,
  };
}

/** `legs` has one route for each leg. */
export const costRoute = (legs: RouteFacts[], pricing: Pricing): RouteCost =>
  joinLegs(
    legs.map(facts => costLeg(facts, pricing)),
    pricing,
  );

export const factsOf = ({ legs }: RouteCost): RouteFacts[] => legs.map(({ facts }) => facts);

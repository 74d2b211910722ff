import type { ChargeLine, Kurus, RouteCost } from '../../types/estimate';
import type { RouteFacts } from '../../types/routes';
import type { TollMap } from '../../types/tollMap';
import type { TripOptions } from '../../types/trip';
import type { Vehicle } from '../../types/vehicles';
import { fuelQuantity } from '../fuel/fuelQuantity';
import { KURUS_PER_LIRA, roundToLira } from '../money/kurus';
import { priceCharges } from '../tolls/priceCharges';

const sumOf = (lines: ChargeLine[]): Kurus => lines.reduce((sum, line) => sum + (line.amount ?? 0), 0);

export function costRoute(
  facts: RouteFacts,
  vehicle: Vehicle,
  options: TripOptions,
  unitPrice: Kurus,
  map: TollMap,
): RouteCost {
  const quantity = fuelQuantity(facts, vehicle, options);
  const lines = priceCharges(facts.charges, vehicle.tollClass, map);
  const charges = sumOf(lines);
  const ferries = sumOf(lines.filter(line => line.kind === 'ferry'));
  const rounded = roundToLira(Math.round(quantity * unitPrice) + charges);
  const total = rounded < charges ? rounded + KURUS_PER_LIRA : rounded;
  return {
    facts,
    fuelQuantity: quantity,
    // Fuel is the only line that is an estimate, so it takes the rounding and tariffs stay exact.
    fuel: total - charges,
    tolls: charges - ferries,
    ferries,
    total,
    lines,
    isComplete: lines.every(line => line.amount !== null),
    isBarred: lines.some(line => line.notes.includes('barred')),
  };
}

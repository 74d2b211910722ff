import type { Pricing } from '../../types/estimate';
import type { TripRequest } from '../../types/plan';
import type { Tables } from '../../types/tables';
import type { TripOptions } from '../../types/trip';
import { listedPrice, soldFuelOf } from '../fuel/unitPrice';
import { dayOf, daysBetween } from '../time/days';

export const DEFAULT_OPTIONS: TripOptions = { passengers: 1, ac: false, roofBox: false, avoidFerries: false };

const FRESH_DAYS = 7;

/** Fuel is priced where the trip starts. */
export function pricingOf(
  { waypoints, vehicle, options, ownPrices, time }: TripRequest,
  { geometry, prices }: Tables,
): Pricing {
  const fuel = soldFuelOf(vehicle.fuelType);
  const own = ownPrices[fuel];
  return {
    vehicle,
    options,
    prices,
    map: geometry.tollMap,
    day: dayOf(time),
    unitPrice: own
      ? { ...own, source: 'own' }
      : listedPrice(fuel, waypoints[0], prices.fuel, geometry.gazetteer.provinceNames),
  };
}

export const isFuelPriceStale = ({ unitPrice, day }: Pricing): boolean =>
  daysBetween(unitPrice.date, day) > FRESH_DAYS;

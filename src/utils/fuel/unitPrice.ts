import type { FuelPriceTable, FuelType, SoldFuel, UnitPrice } from '../../types/fuel';
import type { Place } from '../../types/places';
import { median } from '../lists/lists';
import { toKurus } from '../money/kurus';
import { positionOf } from '../places/locate';
import { isInEurope } from '../places/regions';

const ISTANBUL = '34';

export const FUEL_TYPES: FuelType[] = ['petrol', 'diesel', 'lpg', 'hybrid', 'electric'];

export const soldFuelOf = (fuelType: FuelType): SoldFuel => (fuelType === 'hybrid' ? 'petrol' : fuelType);

/** The published price where the trip starts, or the national average if there is none. */
export function listedPrice(
  fuel: SoldFuel,
  origin: Place | undefined,
  { pumps, chargers }: FuelPriceTable,
  provinceNames: Map<string, string>,
): UnitPrice {
  if (fuel === 'electric') {
    return {
      source: 'chargerMedian',
      kurus: toKurus(median(Object.values(chargers.byOperator))),
      date: chargers.date,
    };
  }
  if (origin) {
    const { cityCode } = origin;
    const side = cityCode !== ISTANBUL ? undefined : isInEurope(positionOf(origin)) ? 'europe' : 'asia';
    const lira = pumps.byProvince[side ? `${cityCode}-${side}` : cityCode]?.[fuel];
    if (lira) {
      return {
        source: 'province',
        kurus: toKurus(lira),
        date: pumps.date,
        province: provinceNames.get(cityCode),
        side,
      };
    }
  }
  const prices = Object.values(pumps.byProvince).flatMap(province => province?.[fuel] ?? []);
  const average = prices.reduce((sum, lira) => sum + lira, 0) / prices.length;
  return { source: 'nationalAverage', kurus: toKurus(average), date: pumps.date };
}

import type { FuelPriceTable, PumpTable } from '../../src/types/fuel';
import { DAY, NUMBER, TEXT, fieldsOf, mapOf } from '../http/shapes';

export const FUEL_REPLY = fieldsOf<FuelPriceTable>({
  pumps: fieldsOf<PumpTable>(
    { publisher: TEXT, date: DAY, byProvince: mapOf(mapOf(NUMBER)) },
    { laterDates: mapOf(mapOf(DAY)) },
  ),
  chargers: fieldsOf<FuelPriceTable['chargers']>({ date: DAY, byOperator: mapOf(NUMBER) }),
});

import type { FuelType } from '../src/types/fuel';
import type { Body, TollClass, VehicleKind } from '../src/types/tolls';
import type { Consumption, Vehicle } from '../src/types/vehicles';
import { FUEL_TYPES } from '../src/utils/fuel/unitPrice';
import { fold } from '../src/utils/text/fold';
import { BODIES, CLASSES_OF, kindOfBody, kindOfClass } from '../src/utils/vehicles/bodies';
import { TYPICAL_CAR } from '../src/utils/vehicles/figures';
import { type Flags, Refusal, numberOf } from './flags';

function readConsumption({ get }: Flags): Consumption {
  const [cityL100, highwayL100] = [numberOf(get('city'), 'litres'), numberOf(get('highway'), 'litres')];
  const [kwh100, batteryKwh] = [numberOf(get('kwh'), 'kwh'), numberOf(get('battery'), 'battery')];
  const fuelType = fold(get('fuel')?.text || (kwh100 || batteryKwh ? 'electric' : 'petrol')) as FuelType;
  if (!FUEL_TYPES.includes(fuelType)) throw new Refusal(`--fuel must be one of ${FUEL_TYPES.join(', ')}.`);
  if (fuelType === 'electric') {
    if (!kwh100 || cityL100 || highwayL100) {
      throw new Refusal('An electric vehicle needs --kwh, and no --city or --highway.');
    }
    return { fuelType, kwh100, batteryKwh };
  }
  if (kwh100 || batteryKwh) {
    throw new Refusal(`--${kwh100 ? 'kwh' : 'battery'} is for electric vehicles, not ${fuelType}.`);
  }
  if (cityL100 && highwayL100) return { fuelType, cityL100, highwayL100 };
  if (fuelType === 'petrol' && !cityL100 && !highwayL100) return TYPICAL_CAR;
  throw new Refusal(`Give the ${fuelType} vehicle's consumption with both --city and --highway.`);
}

function readKind({ get }: Flags): VehicleKind {
  const tollClass = numberOf(get('class'), 'tollClass') as TollClass | undefined;
  const given = get('body');
  if (!given) return kindOfClass(tollClass ?? 1);
  const body = fold(given.text) as Body;
  if (!BODIES.includes(body)) throw new Refusal(`--body must be one of ${BODIES.join(', ')}.`);
  if (tollClass && !CLASSES_OF[body].includes(tollClass)) {
    throw new Refusal(`--body ${body} needs --class ${[...CLASSES_OF[body]].sort().join(' or ')}.`);
  }
  return kindOfBody(body, tollClass);
}

export const readVehicle = (flags: Flags): Vehicle => ({ ...readConsumption(flags), ...readKind(flags) });

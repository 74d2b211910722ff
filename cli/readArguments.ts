import { parseArgs } from 'node:util';
import type { FuelType } from '../src/types/fuel';
import type { Quantity } from '../src/types/input';
import type { Body, TollClass, VehicleKind } from '../src/types/tolls';
import type { TripOptions } from '../src/types/trip';
import type { Consumption, Vehicle } from '../src/types/vehicles';
import { DEFAULT_HOUR_VALUE } from '../src/utils/estimate/hourValue';
import { FUEL_TYPES } from '../src/utils/fuel/unitPrice';
import { t } from '../src/utils/i18n/translate';
import { fold } from '../src/utils/text/fold';
import { readQuantity } from '../src/utils/text/readQuantity';
import { BODIES, CLASSES_OF, kindOfBody, kindOfClass } from '../src/utils/vehicles/bodies';
import { TYPICAL_CAR } from '../src/utils/vehicles/figures';

export const USAGE = `Usage: trip-cost FROM TO [options]

FROM and TO are place names, plate codes or lat,lng. With no options it prices
a typical petrol car of class 1 with one person in it.

  --class N                toll class, 1 to 6
  --body B                 ${BODIES.join(', ')}
  --fuel F                 ${FUEL_TYPES.join(', ')}
  --city L --highway L     litres per 100 km
  --kwh N                  kWh per 100 km, for an electric vehicle
  --price P                your own price for a litre or kWh, in lira
  --passengers N           1 to 9, with the driver
  --hour-value N           what an hour is worth, in lira (${DEFAULT_HOUR_VALUE})
  --ac, --roof-box, --avoid-ferries
  --json                   print {from, to, routes}

Set RADAR_KEY for door-to-door routes from Radar.`;

/** A fault in what was asked for, with the sentence to print. */
export class Refusal extends Error {}

export interface Request {
  from: string;
  to: string;
  vehicle: Vehicle;
  options: TripOptions;
  price?: number;
  hourValue: number;
  isJson: boolean;
}

const VALUE_FLAGS = ['class', 'body', 'hour-value', 'fuel', 'city', 'highway', 'kwh', 'price', 'passengers'];
const SWITCHES = ['ac', 'roof-box', 'avoid-ferries', 'json'];
const NEGATIVE_NUMBER = /^-[\d.,]/;

/** Not strict, so that "--price -5" and "-33.9,18.4" are refused for what they mean, in one sentence. */
function splitArguments(args: string[]) {
  const options = Object.fromEntries(VALUE_FLAGS.map(name => [name, { type: 'string' as const }]));
  const shielded = args.map(arg => (NEGATIVE_NUMBER.test(arg) ? ` ${arg}` : arg));
  const { values, positionals } = parseArgs({ args: shielded, options, strict: false });
  for (const [name, value] of Object.entries(values)) {
    if (VALUE_FLAGS.includes(name)) {
      if (typeof value !== 'string' || value.startsWith('--')) throw new Refusal(`--${name} needs a value.`);
    } else if (!SWITCHES.includes(name)) throw new Refusal(`There is no option --${name}; see --help.`);
    else if (value !== true) throw new Refusal(`--${name} takes no value.`);
  }
  return { values, positionals };
}

export function readArguments(args: string[]): Request {
  const { values, positionals } = splitArguments(args);
  if (positionals.length !== 2) {
    throw new Refusal('Give two places, FROM and TO, with quotes round a name that has spaces.');
  }

  function numberOf(flag: string, quantity: Quantity): number | undefined {
    if (values[flag] === undefined) return undefined;
    const text = String(values[flag]).trim();
    const { value, failure } = readQuantity(text, quantity);
    if (failure) throw new Refusal(`--${flag} "${text}": ${t(`input.${failure}`)}`);
    return value;
  }

  function consumption(): Consumption {
    const [cityL100, highwayL100, kwh100] = [
      numberOf('city', 'litres'),
      numberOf('highway', 'litres'),
      numberOf('kwh', 'kwh'),
    ];
    const fuelType = (values.fuel ? fold(String(values.fuel)) : kwh100 ? 'electric' : 'petrol') as FuelType;
    if (!FUEL_TYPES.includes(fuelType)) throw new Refusal(`--fuel must be one of ${FUEL_TYPES.join(', ')}.`);
    if (fuelType === 'electric') {
      if (!kwh100 || cityL100 || highwayL100) {
        throw new Refusal('An electric vehicle needs --kwh, and no --city or --highway.');
      }
      return { fuelType, kwh100 };
    }
    if (kwh100) throw new Refusal(`--kwh is for electric vehicles, not ${fuelType}.`);
    if (cityL100 && highwayL100) return { fuelType, cityL100, highwayL100 };
    if (fuelType === 'petrol' && !cityL100 && !highwayL100) return TYPICAL_CAR;
    throw new Refusal(`Give the ${fuelType} vehicle's consumption with both --city and --highway.`);
  }

  function kind(): VehicleKind {
    const tollClass = numberOf('class', 'tollClass') as TollClass | undefined;
    if (values.body === undefined) return kindOfClass(tollClass ?? 1);
    const body = fold(String(values.body)) as Body;
    if (!BODIES.includes(body)) throw new Refusal(`--body must be one of ${BODIES.join(', ')}.`);
    if (tollClass && !CLASSES_OF[body].includes(tollClass)) {
      throw new Refusal(`--body ${body} needs --class ${[...CLASSES_OF[body]].sort().join(' or ')}.`);
    }
    return kindOfBody(body, tollClass);
  }

  return {
    from: positionals[0].trim(),
    to: positionals[1].trim(),
    vehicle: { ...consumption(), ...kind() },
    options: {
      passengers: numberOf('passengers', 'passengers') ?? 1,
      ac: 'ac' in values,
      roofBox: 'roof-box' in values,
      avoidFerries: 'avoid-ferries' in values,
    },
    price: numberOf('price', 'price'),
    hourValue: numberOf('hour-value', 'hourValue') ?? DEFAULT_HOUR_VALUE,
    isJson: 'json' in values,
  };
}

import type { Place } from '../src/types/places';
import type { RadarSettings } from '../src/types/radar';
import { offerRoutes } from '../src/utils/estimate/offerRoutes';
import { soldFuelOf } from '../src/utils/fuel/unitPrice';
import { t } from '../src/utils/i18n/translate';
import { toKurus } from '../src/utils/money/kurus';
import { loadTables } from '../src/utils/tables/loadTables';
import { dayOf } from '../src/utils/time/days';
import { planTrip } from '../src/utils/trip/planTrip';
import { findPlace } from './findPlace';
import { printJson } from './printJson';
import { printTable } from './printTable';
import { Refusal, USAGE, readArguments } from './readArguments';

/** What the command prints. It throws a Refusal for bad input or no route, and tells of any guess that it makes. */
export async function run(
  args: string[],
  radar: RadarSettings | undefined,
  now: Date,
  tell: (note: string) => void,
): Promise<string> {
  if (args.includes('--help') || args.includes('-h')) return USAGE;
  const { vehicle, options, price, hourValue, isJson, from, to } = readArguments(args);
  const tables = loadTables();
  const waypoints: Place[] = [];
  for (const name of [from, to]) {
    waypoints.push(await findPlace(name, tables.geometry.gazetteer, radar, tell));
  }

  const ownPrices = price
    ? { [soldFuelOf(vehicle.fuelType)]: { kurus: toKurus(price), date: dayOf(now) } }
    : {};
  const request = { waypoints, vehicle, options, ownPrices, skips: [], hourValue, time: now };
  const { value: plan, failure } = await planTrip(request, tables, { radar });
  if (failure) throw new Refusal(t(`failure.${failure}`));
  return (isJson ? printJson : printTable)(plan, offerRoutes(plan, hourValue), hourValue);
}

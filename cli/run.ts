import type { Gazetteer, Place } from '../src/types/places';
import type { RadarSettings } from '../src/types/radar';
import { offerRoutes } from '../src/utils/estimate/offerRoutes';
import { soldFuelOf } from '../src/utils/fuel/unitPrice';
import { t } from '../src/utils/i18n/translate';
import { toKurus } from '../src/utils/money/kurus';
import { searchPlaces } from '../src/utils/places/searchPlaces';
import { searchAddresses } from '../src/utils/radar/searchAddresses';
import { loadTables } from '../src/utils/tables/loadTables';
import { MAX_QUERY_LENGTH } from '../src/utils/text/fold';
import { dayOf } from '../src/utils/time/days';
import { planTrip } from '../src/utils/trip/planTrip';
import { printJson } from './printJson';
import { printTable } from './printTable';
import { Refusal, USAGE, readArguments } from './readArguments';

async function findPlace(query: string, gazetteer: Gazetteer, radar?: RadarSettings): Promise<Place> {
  if (query.length > MAX_QUERY_LENGTH) {
    throw new Refusal(`A place can have at most ${MAX_QUERY_LENGTH} characters.`);
  }
  const [town] = searchPlaces(query, gazetteer);
  if (town) return town;
  const addresses = radar && query ? await searchAddresses(radar, { query }, gazetteer) : undefined;
  if (addresses?.value?.length) return addresses.value[0];
  const unknown = `No place matches ${JSON.stringify(query)}`;
  throw new Refusal(
    addresses?.failure
      ? `${unknown}, and address search failed: ${t(`failure.${addresses.failure}`)}`
      : `${unknown}.`,
  );
}

/** What the command prints. It throws a Refusal for bad input or no route. */
export async function run(args: string[], radar: RadarSettings | undefined, now: Date): Promise<string> {
  if (args.includes('--help') || args.includes('-h')) return USAGE;
  const { vehicle, options, price, hourValue, isJson, from, to } = readArguments(args);
  const tables = loadTables();
  const waypoints: Place[] = [];
  for (const name of [from, to]) waypoints.push(await findPlace(name, tables.geometry.gazetteer, radar));

  const ownPrices = price
    ? { [soldFuelOf(vehicle.fuelType)]: { kurus: toKurus(price), date: dayOf(now) } }
    : {};
  const request = { waypoints, vehicle, options, ownPrices, skips: [], hourValue, time: now };
  const { value: plan, failure } = await planTrip(request, tables, { radar });
  if (failure) throw new Refusal(t(`failure.${failure}`));
  return (isJson ? printJson : printTable)(plan, offerRoutes(plan, hourValue), hourValue);
}

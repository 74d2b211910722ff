import type { Gazetteer, Place } from '../src/types/places';
import type { RadarSettings } from '../src/types/radar';
import { findAtlasRoutes } from '../src/utils/atlas/findAtlasRoutes';
import { dayOf, estimateTrip } from '../src/utils/estimate/estimateTrip';
import { soldFuelOf } from '../src/utils/fuel/unitPrice';
import { t } from '../src/utils/i18n/translate';
import { toKurus } from '../src/utils/money/kurus';
import { checkTrip } from '../src/utils/places/checkTrip';
import { searchPlaces } from '../src/utils/places/searchPlaces';
import { findRadarRoutes } from '../src/utils/radar/findRadarRoutes';
import { searchAddresses } from '../src/utils/radar/searchAddresses';
import { loadTables } from '../src/utils/tables/loadTables';
import { MAX_QUERY_LENGTH } from '../src/utils/text/fold';
import { barredCrossings } from '../src/utils/tolls/tollClasses';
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
  const { vehicle, options, price, isJson, ...names } = readArguments(args);
  const tables = loadTables();
  const from = await findPlace(names.from, tables.gazetteer, radar);
  const to = await findPlace(names.to, tables.gazetteer, radar);
  const problem = checkTrip(from, to, tables.gazetteer);
  if (problem) throw new Refusal(t(`failure.${problem}`));

  const { avoidFerries } = options;
  const routing = radar
    ? await findRadarRoutes(radar, { from, to, avoidFerries }, tables)
    : findAtlasRoutes(
        from,
        to,
        { avoidFerries, barred: barredCrossings(vehicle.tollClass, tables.tollMap) },
        tables,
      );
  if (routing.failure) throw new Refusal(t(`failure.${routing.failure}`));

  const today = dayOf(now);
  const ownPrices = price ? { [soldFuelOf(vehicle.fuelType)]: { kurus: toKurus(price), date: today } } : {};
  const estimate = estimateTrip(routing.value, { origin: from, vehicle, options, ownPrices, today }, tables);
  return (isJson ? printJson : printTable)(from, to, estimate);
}

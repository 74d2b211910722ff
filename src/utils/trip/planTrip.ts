import type { Leg, LegRequest, LegRoutes, Plan, Planning, TripRequest } from '../../types/plan';
import type { RadarSettings } from '../../types/radar';
import type { Tables } from '../../types/tables';
import type { Outcome, TripFailure } from '../../types/trip';
import { findAtlasRoutes } from '../atlas/findAtlasRoutes';
import { candidatesOf } from '../estimate/candidates';
import { worthTaking } from '../estimate/hourValue';
import { isFuelPriceStale, pricingOf } from '../estimate/pricing';
import { checkTrip } from '../places/checkTrip';
import { positionOf } from '../places/locate';
import { findRadarRoutes } from '../radar/findRadarRoutes';
import { mixesToAsk } from './mixesToAsk';

export interface Means {
  /** Without it, routes come from the atlas. */
  radar?: RadarSettings;
  /** The last plan. Whatever still holds of it is not searched or asked for again. */
  previous?: Plan;
  cancel?: AbortSignal;
  /** Called with the plan so far, each time that Radar brings routes. */
  onProgress?(plan: Plan): void;
}

const endsKey = ({ from, to }: LegRequest) => String([from, to].map(positionOf));

/** Radar is not asked again for a new fuel price or passenger, which seldom change the routes worth having. */
function keyOf(leg: LegRequest, isByRadar: boolean): string {
  const { vehicle, options, unitPrice, day } = leg.pricing;
  const terms = isByRadar
    ? [vehicle.tollClass, vehicle.body, options.avoidFerries]
    : [vehicle, options, unitPrice.kurus, day];
  return JSON.stringify([endsKey(leg), leg.skipped, terms]);
}

async function plan(request: TripRequest, tables: Tables, means: Means): Promise<Planning> {
  const { waypoints, skips, hourValue } = request;
  const { radar, previous, cancel, onProgress } = means;
  const { geometry } = tables;
  const pricing = pricingOf(request, tables);
  const requests = waypoints.slice(1).map((to, index): LegRequest => {
    const skipped = skips.flatMap(({ leg, charge }) => (leg === index ? charge : []));
    return { from: waypoints[index], to, skipped, pricing };
  });
  const failure = requests.map(({ from, to }) => checkTrip(from, to, geometry.gazetteer)).find(Boolean);
  if (failure) return { failure };

  const legs: Leg[] = [];
  function planOf(isSearching: boolean): Plan {
    const { candidates, metBarredCrossing } = candidatesOf(
      legs.map(leg => leg.routes),
      pricing,
    );
    const lack = (['fastest', 'cheaper'] as const).find(kind => legs.some(leg => leg.mayLack === kind));
    return {
      ...{ legs: [...legs], pricing, geometry, candidates, metBarredCrossing, isSearching },
      source: radar ? 'radar' : 'atlas',
      worthTaking: worthTaking(candidates),
      // Where the quickest route is barred, any that is missing may be the fastest.
      mayLack: lack && metBarredCrossing ? 'fastest' : lack,
      arePricesStale: isFuelPriceStale(pricing),
    };
  }

  async function routeLeg(leg: LegRequest, index: number): Promise<TripFailure | undefined> {
    const key = keyOf(leg, !!radar);
    const keep = ({ routes, mayLack, answers }: LegRoutes) => {
      legs[index] = { ...leg, key, routes, mayLack, answers };
    };
    const earlier = previous?.legs.filter(other => endsKey(other) === endsKey(leg)) ?? [];
    const same = earlier.find(other => other.key === key && other.pricing.prices === pricing.prices);

    let found: Outcome<LegRoutes, TripFailure>;
    if (same && !same.mayLack) found = { value: same };
    else if (!radar) found = findAtlasRoutes(leg, geometry);
    else {
      found = await findRadarRoutes(radar, leg, geometry, {
        cancel,
        shown: same?.routes,
        answers: earlier.find(other => other.answers)?.answers,
        mixesFor: (routes, count) => mixesToAsk(leg, routes, hourValue, count, geometry),
        onProgress(sofar) {
          keep(sofar);
          if (requests.every((_, other) => legs[other])) onProgress?.(planOf(true));
        },
      });
    }
    if (found.value) keep(found.value);
    return found.failure;
  }

  const legFailure = (await Promise.all(requests.map(routeLeg))).find(Boolean);
  return legFailure ? { failure: legFailure } : { value: planOf(false) };
}

/** Routes and prices a trip, for the screens and the terminal alike. It never throws: a failure is an answer. */
export async function planTrip(request: TripRequest, tables: Tables, means: Means = {}): Promise<Planning> {
  try {
    return await plan(request, tables, means);
  } catch (error) {
    console.error(error);
    return { failure: 'unexpected' };
  }
}

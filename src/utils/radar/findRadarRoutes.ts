import type { LngLat } from '../../types/geo';
import type { LegRequest, LegRoutes } from '../../types/plan';
import type { RadarSettings } from '../../types/radar';
import type { RouteFacts } from '../../types/routes';
import type { Geometry } from '../../types/tables';
import type { Outcome, TripFailure } from '../../types/trip';
import { isAllowed } from '../routes/isAllowed';
import { usesFerry } from '../tolls/sharesRoad';
import { type Question, askDirections, parametersOf } from './askDirections';

interface Means extends Pick<LegRoutes, 'answers'> {
  cancel?: AbortSignal;
  /** Waypoints for at most `count` routes that would improve on these. */
  mixesFor(routes: RouteFacts[], count: number): LngLat[][];
  /** Called with the routes so far, each time that a reply brings some. */
  onProgress(sofar: LegRoutes): void;
}

const MAX_REQUESTS = 6;

/**
 * Asks for the quickest routes and a toll-free one, again by land for each answer that is all
 * ferries, and then for mixes of tolled and free roads.
 */
export async function findRadarRoutes(
  settings: RadarSettings,
  leg: LegRequest,
  geometry: Geometry,
  { cancel, mixesFor, onProgress, ...earlier }: Means,
): Promise<Outcome<LegRoutes, TripFailure>> {
  const { avoidFerries } = leg.pricing.options;
  const answers = new Map(earlier.answers);
  const found: RouteFacts[] = [];
  const failures: TripFailure[] = [];
  let [requests, hasQuickest] = [0, false];

  const allowed = () => found.filter(route => isAllowed(route, leg));
  const sofar = (isWhole: boolean): LegRoutes => ({
    routes: allowed(),
    mayLack: isWhole ? undefined : hasQuickest ? 'cheaper' : 'fastest',
    answers,
  });

  async function ask(question: Question): Promise<void> {
    requests++;
    const key = JSON.stringify(parametersOf(leg, question));
    const known = answers.get(key);
    const { routes, failure } = known
      ? { routes: known, failure: undefined }
      : await askDirections(settings, leg, question, geometry, cancel);
    if (failure) failures.push(failure);
    else answers.set(key, routes);
    hasQuickest ||= !failure && !question.avoidsTolls && !question.waypoints;

    found.push(...routes);
    if (!known && routes.some(route => isAllowed(route, leg))) onProgress(sofar(false));
    const isAllFerries = routes.length > 0 && routes.every(({ charges }) => usesFerry(charges));
    if (isAllFerries && !question.avoidsFerries && !question.waypoints) {
      await ask({ ...question, avoidsFerries: true });
    }
  }

  await Promise.all([false, true].map(avoidsTolls => ask({ avoidsTolls, avoidsFerries: avoidFerries })));
  if (found.length && !cancel?.aborted) {
    const mixes = mixesFor(allowed(), MAX_REQUESTS - requests);
    // Answers kept from an earlier plan have not been shown yet.
    if (earlier.answers && mixes.length && allowed().length) onProgress(sofar(false));
    await Promise.all(mixes.map(waypoints => ask({ waypoints, avoidsFerries: avoidFerries })));
  }

  if (allowed().length) return { value: sofar(!failures.length) };
  if (failures.length || !found.length) return { failure: failures[0] ?? 'noRoute' };
  // To Radar, "avoid" is only a preference.
  const needsFerry = avoidFerries && found.every(({ charges }) => usesFerry(charges));
  return { failure: needsFerry ? 'needsFerry' : 'needsToll' };
}

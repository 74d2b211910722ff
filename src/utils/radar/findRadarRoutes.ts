import type { Place } from '../../types/places';
import type { RadarSettings } from '../../types/radar';
import type { FoundRoute } from '../../types/routes';
import type { Tables } from '../../types/tables';
import type { Routing, TripFailure } from '../../types/trip';
import { collectRoutes, usesFerry } from '../routes/collectRoutes';
import { field, listOf } from '../text/json';
import { readRoute } from './readRoute';
import { request } from './request';

export interface RadarTrip {
  from: Place;
  to: Place;
  avoidFerries: boolean;
  cancel?: AbortSignal;
  /** Called with the routes so far, each time that a reply brings some. */
  onProgress?(routing: Routing): void;
}

type Avoided = 'tolls' | 'ferries';

const MAX_ROUTES_A_REPLY = 5;

/** Asks for the quickest routes and a toll-free one, and again by land for each answer that is all ferries. */
export async function findRadarRoutes(
  settings: RadarSettings,
  { from, to, avoidFerries, cancel, onProgress }: RadarTrip,
  { tollMap, gazetteer }: Pick<Tables, 'tollMap' | 'gazetteer'>,
): Promise<Routing> {
  const locations = [from, to].map(({ lat, lng }) => `${lat},${lng}`).join('|');
  const offered: FoundRoute[] = [];
  const failures: TripFailure[] = [];
  let hasDroppedFerry = false;

  const routing = (): Routing => {
    const isPartial = failures.some(failure => failure !== 'noRoute');
    return { value: { ...collectRoutes('radar', offered, gazetteer), isPartial } };
  };

  async function ask(avoid: Avoided[]): Promise<void> {
    const reply = await request(
      settings,
      '/v1/route/directions',
      {
        locations,
        mode: 'car',
        units: 'metric',
        geometry: 'polyline6',
        ...(!avoid.includes('tolls') && { alternatives: 'true' }),
        ...(avoid.length > 0 && { avoid: avoid.join(',') }),
      },
      cancel,
    );
    if (reply.failure) {
      failures.push(reply.failure);
      return;
    }
    const listed = field(reply.value, 'routes');
    const read = listOf(listed)
      .slice(0, MAX_ROUTES_A_REPLY)
      .map(route => readRoute(route, tollMap));
    const routes = read.filter(route => route !== undefined);
    if (!Array.isArray(listed) || routes.length < read.length) failures.push('badReply');

    // To Radar, "avoid" is only a preference.
    const allowed = routes.filter(route => !avoidFerries || !usesFerry(route));
    hasDroppedFerry ||= allowed.length < routes.length;
    offered.push(...allowed);
    if (allowed.length) onProgress?.(routing());
    if (routes.length && routes.every(usesFerry) && !avoid.includes('ferries')) {
      await ask([...avoid, 'ferries']);
    }
  }

  const always: Avoided[] = avoidFerries ? ['ferries'] : [];
  await Promise.all([ask(always), ask(['tolls', ...always])]);
  if (offered.length) return routing();
  return {
    failure: failures.find(failure => failure !== 'noRoute') ?? (hasDroppedFerry ? 'needsFerry' : 'noRoute'),
  };
}

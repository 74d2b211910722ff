import type { LngLat } from '../../types/geo';
import type { LegRequest } from '../../types/plan';
import type { RadarSettings } from '../../types/radar';
import type { RouteFacts } from '../../types/routes';
import type { Geometry } from '../../types/tables';
import type { RadarFailure } from '../../types/trip';
import { loopsAtAny } from '../geo/loops';
import { spreadOut } from '../lists/lists';
import { positionOf } from '../places/locate';
import { routeFacts } from '../routes/routeFacts';
import { field, listOf } from '../text/json';
import { readRoute } from './readRoute';
import { request } from './request';

export interface Question {
  avoidsTolls?: boolean;
  avoidsFerries: boolean;
  waypoints?: LngLat[];
}

const MAX_ROUTES_A_REPLY = 5;
// Radar takes 25 locations, with the ends.
const MAX_WAYPOINTS = 23;

export function parametersOf({ from, to }: LegRequest, { avoidsTolls, avoidsFerries, waypoints }: Question) {
  const points = [positionOf(from), ...spreadOut(waypoints ?? [], MAX_WAYPOINTS), positionOf(to)];
  return {
    locations: points.map(([lng, lat]) => `${lat},${lng}`).join('|'),
    mode: 'car',
    units: 'metric',
    geometry: 'polyline6',
    avoid: [avoidsTolls && 'tolls', avoidsFerries && 'ferries', 'borderCrossings'].filter(Boolean).join(','),
    ...(!avoidsTolls && !waypoints && { alternatives: 'true' }),
  };
}

/** One request's routes. Having no route is an answer and not a failure; a reply can bring both routes and a failure. */
export async function askDirections(
  settings: RadarSettings,
  leg: LegRequest,
  question: Question,
  { tollMap, gazetteer }: Geometry,
  cancel?: AbortSignal,
): Promise<{ routes: RouteFacts[]; failure?: RadarFailure }> {
  const { value, failure } = await request(
    settings,
    '/v1/route/directions',
    parametersOf(leg, question),
    cancel,
  );
  if (failure) return { routes: [], failure: failure === 'noRoute' ? undefined : failure };

  const listed = field(value, 'routes');
  const read = listOf(listed)
    .slice(0, MAX_ROUTES_A_REPLY)
    .map(route => readRoute(route, tollMap));
  const readable = read.filter(route => route !== undefined);
  const { waypoints = [] } = question;
  const isQuickest = (index: number) => !index && !question.avoidsTolls;
  return {
    routes: readable
      .filter(({ line }) => !loopsAtAny(line, waypoints))
      .map((route, index) =>
        routeFacts({ ...route, waypoints: isQuickest(index) ? waypoints : undefined }, 'radar', gazetteer),
      ),
    failure: Array.isArray(listed) && readable.length === read.length ? undefined : 'badReply',
  };
}

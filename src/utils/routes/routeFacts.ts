import type { Gazetteer } from '../../types/places';
import type { FoundRoute, RouteFacts, RouteSource } from '../../types/routes';
import { townsAlong } from '../places/townsAlong';

/** The id is the same whenever the same route is found again. */
export const routeFacts = (route: FoundRoute, source: RouteSource, gazetteer: Gazetteer): RouteFacts => ({
  ...route,
  id: `${source}-${Math.round(route.km * 1000)}-${Math.round(route.minutes * 60)}-${route.charges.length}`,
  towns: townsAlong(route.line, gazetteer),
});

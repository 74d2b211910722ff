import type { Weights } from '../../types/atlas';
import type { LegRequest, LegRoutes } from '../../types/plan';
import type { Path, RouteFacts } from '../../types/routes';
import type { Geometry } from '../../types/tables';
import type { Outcome, TripFailure } from '../../types/trip';
import { uniqueBy } from '../lists/lists';
import { areTooClose } from '../places/checkTrip';
import { nearestTown, positionOf } from '../places/locate';
import { isAllowed } from '../routes/isAllowed';
import { routeFacts } from '../routes/routeFacts';
import { ferryPaths } from './ferryPaths';
import { pathFinder } from './pathFinder';
import { pathsWorthTaking } from './pathsWorthTaking';
import { routeOfPath } from './routeOfPath';
import { unmappedTickets } from './unmappedTickets';
import { closeLinks, weighLinks } from './weighLinks';

/** The atlas's places for a leg's ends. */
export function endsOf({ from, to }: LegRequest, { gazetteer }: Geometry): [number, number] | undefined {
  const [start, end] = [from, to].map(place => nearestTown(positionOf(place), gazetteer));
  return areTooClose(start, end) ? undefined : [start.rank, end.rank];
}

export function weightsFor(leg: LegRequest, { atlas }: Geometry): Weights {
  const weights = weighLinks(atlas, leg.pricing);
  const hasLimits = leg.pricing.options.avoidFerries || leg.skipped.length > 0;
  return hasLimits ? closeLinks(weights, atlas, charges => !isAllowed({ charges }, leg)) : weights;
}

export function factsOfPath(path: Path, { atlas, tollMap, gazetteer }: Geometry): RouteFacts {
  const route = routeOfPath(path, atlas);
  return routeFacts({ ...route, unmapped: unmappedTickets(route.line, tollMap) }, 'atlas', gazetteer);
}

/** Every route that is the best for some value of an hour, and the best over each ferry near the way. */
export function findAtlasRoutes(leg: LegRequest, geometry: Geometry): Outcome<LegRoutes, TripFailure> {
  const { atlas } = geometry;
  const ends = endsOf(leg, geometry);
  if (!ends) return { failure: 'sameTown' };
  const weights = weightsFor(leg, geometry);
  const finder = pathFinder(atlas, weights, ...ends);
  if (!finder) {
    if (!pathFinder(atlas, weighLinks(atlas, leg.pricing), ...ends)) return { failure: 'noRoute' };
    const needsToll = pathFinder(atlas, weightsFor({ ...leg, skipped: [] }, geometry), ...ends);
    return { failure: needsToll ? 'needsToll' : 'needsFerry' };
  }
  const paths = uniqueBy(
    [...pathsWorthTaking(finder, weights), ...ferryPaths(finder, ends, atlas, weights)],
    String,
  );
  return { value: { routes: paths.map(path => factsOfPath(path, geometry)) } };
}

import type { Ends, Weights } from '../../types/atlas';
import type { LegRequest, LegRoutes } from '../../types/plan';
import type { Path, RouteFacts } from '../../types/routes';
import type { Geometry } from '../../types/tables';
import type { Outcome, TripFailure } from '../../types/trip';
import { uniqueBy } from '../lists/lists';
import { isAllowed } from '../routes/isAllowed';
import { routeFacts } from '../routes/routeFacts';
import { ferryPaths } from './ferryPaths';
import { joinAtlas } from './joinAtlas';
import { pathFinder } from './pathFinder';
import { pathsWorthTaking } from './pathsWorthTaking';
import { routeOfPath } from './routeOfPath';
import { unmappedTickets } from './unmappedTickets';
import { closeLinks, weighLinks, withBargains } from './weighLinks';

export function weightsFor(leg: LegRequest, { atlas }: Geometry): Weights {
  const weights = withBargains(weighLinks(atlas, leg.pricing), atlas, leg.pricing, leg.bargains);
  const hasLimits = leg.pricing.options.avoidFerries || leg.skipped.length > 0;
  return hasLimits ? closeLinks(weights, atlas, charges => !isAllowed({ charges }, leg)) : weights;
}

export function factsOfPath(path: Path, ends: Ends, { atlas, tollMap, gazetteer }: Geometry): RouteFacts {
  const route = routeOfPath(path, ends, atlas);
  return routeFacts({ ...route, unmapped: unmappedTickets(route.line, tollMap) }, 'atlas', gazetteer);
}

function pathsFor(
  leg: LegRequest,
  weights: Weights,
  geometry: Geometry,
): { ends: Ends; paths: Path[] } | undefined {
  const { atlas } = geometry;
  const ends = joinAtlas(leg, weights, geometry);
  if (!ends) return undefined;
  const [from, to] = [ends.start.place, ends.end.place];
  if (from === to) return { ends, paths: [[]] };
  const finder = pathFinder(atlas, weights, from, to);
  const paths = finder && [
    ...pathsWorthTaking(finder, weights),
    ...ferryPaths(finder, [from, to], atlas, weights),
  ];
  return paths && { ends, paths };
}

/** Every route that is the best for some value of an hour, and the best over each ferry near the way. */
export function findAtlasRoutes(leg: LegRequest, geometry: Geometry): Outcome<LegRoutes, TripFailure> {
  const found = pathsFor(leg, weightsFor(leg, geometry), geometry);
  if (found) {
    // A bargain may be missed by the time that it is reached, so the routes for the usual prices are kept too.
    const usual = Object.keys(leg.bargains).length
      ? pathsFor(leg, weightsFor({ ...leg, bargains: {} }, geometry), geometry)
      : undefined;
    const paths = uniqueBy([...found.paths, ...(usual?.paths ?? [])], String);
    return { value: { routes: paths.map(path => factsOfPath(path, found.ends, geometry)) } };
  }
  if (!pathsFor(leg, weighLinks(geometry.atlas, leg.pricing), geometry)) return { failure: 'noRoute' };
  return {
    failure: pathsFor(leg, weightsFor({ ...leg, skipped: [] }, geometry), geometry)
      ? 'needsToll'
      : 'needsFerry',
  };
}

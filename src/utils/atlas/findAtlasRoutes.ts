import type { Place } from '../../types/places';
import type { FoundRoute } from '../../types/routes';
import type { Tables } from '../../types/tables';
import type { Routing } from '../../types/trip';
import { areTooClose } from '../places/checkTrip';
import { nearestTown, positionOf } from '../places/locate';
import { collectRoutes, signatureOf, usesFerry } from '../routes/collectRoutes';
import { TRAITS } from './buildAtlas';
import { routeOfPath } from './routeOfPath';
import { type AtlasPath, type Preference, pathFinder } from './searchAtlas';

export interface AtlasLimits {
  avoidFerries: boolean;
  /** Crossings that are closed to the vehicle. */
  barred: string[];
}

interface Wish extends Omit<Preference, 'penaltyFor'> {
  banned?: number;
  /** Taken only where there is no other way, as over the Bosphorus in a lorry. */
  shunned?: number;
}

const SHUNNED_SECONDS = 60_000;
// Enough to pick the cheapest way over a strait, and too little to send anyone round a sea.
const SECONDS_PER_CROSSING_LIRA = 12;
const SHORT_WAY_SECONDS_PER_KM = 120;
const ANY_TOLL = TRAITS.stateToll | TRAITS.privateToll;

/** Nobody weighs a route that takes more than twice as long and an hour on top. */
const isReasonable = (route: FoundRoute, fastest: FoundRoute) => route.minutes <= 2 * fastest.minutes + 60;

const savesTimeOrRoad = (ferry: FoundRoute, land: FoundRoute) =>
  ferry.minutes < land.minutes || ferry.km - ferry.seaKm < 0.9 * land.km;

/** With no traffic to dodge, a longer and slower way past the same charges is no choice. */
function withoutDetours(routes: FoundRoute[]): FoundRoute[] {
  const signatures = routes.map(signatureOf);
  return routes.filter((route, index) =>
    routes.every(
      (other, at) =>
        signatures[at] !== signatures[index] || other.minutes >= route.minutes || other.km > route.km,
    ),
  );
}

export function findAtlasRoutes(from: Place, to: Place, limits: AtlasLimits, tables: Tables): Routing {
  const { atlas, tollMap, gazetteer } = tables;
  const [start, end] = [from, to].map(place => nearestTown(positionOf(place), gazetteer));
  if (areTooClose(start, end)) return { failure: 'sameTown' };

  const findPath = pathFinder(atlas, start.rank, end.rank);
  const crossings = [...atlas.crossingTraits].map(([id, trait]) => ({
    id,
    trait,
    lira: tollMap.crossings.get(id)?.fares[1] ?? 0,
  }));
  const barred = crossings.reduce(
    (all, { id, trait }) => (limits.barred.includes(id) ? all | trait : all),
    0,
  );
  const alwaysBanned = barred | (limits.avoidFerries ? TRAITS.ferry : 0);

  function search({ banned = 0, shunned = 0, ...preference }: Wish): AtlasPath | undefined {
    const penaltyFor = (traits: number) => {
      if (traits & (banned | alwaysBanned)) return Infinity;
      if (traits & shunned) return SHUNNED_SECONDS;
      const crossing =
        shunned && traits > TRAITS.unpriced ? crossings.find(({ trait }) => traits & trait) : undefined;
      return (crossing?.lira ?? 0) * SECONDS_PER_CROSSING_LIRA;
    };
    return findPath({ ...preference, penaltyFor });
  }

  const has = (path: AtlasPath, traits: number) => path.links.some(link => atlas.traits[link] & traits);

  /** The best path and, if its price is not all known, the best one whose price is. */
  function routesFor(wish: Wish, path = search(wish)): FoundRoute[] {
    const priced =
      path && has(path, TRAITS.unpriced)
        ? search({ ...wish, banned: (wish.banned ?? 0) | TRAITS.unpriced })
        : undefined;
    return [path, priced].flatMap(found => (found ? [routeOfPath(found, atlas, tollMap)] : []));
  }

  const quickest = search({});
  if (!quickest) {
    return { failure: limits.avoidFerries && findPath({ penaltyFor: () => 0 }) ? 'needsFerry' : 'noRoute' };
  }
  const fast = routesFor({}, quickest);

  const tollFree = routesFor({ shunned: ANY_TOLL });
  const landTollFree = tollFree.some(usesFerry) ? routesFor({ shunned: ANY_TOLL, banned: TRAITS.ferry }) : [];
  const short = routesFor({ shunned: ANY_TOLL, secondsPerKm: SHORT_WAY_SECONDS_PER_KM });
  const stateRoadsOnly = has(quickest, TRAITS.privateToll)
    ? routesFor({ shunned: TRAITS.privateToll, banned: TRAITS.ferry })
    : [];
  const other = routesFor({ worn: new Set(quickest.links) });

  const alternatives = [...tollFree, ...landTollFree, ...short, ...stateRoadsOnly, ...other];
  const byLand = [...tollFree, ...landTollFree].find(route => !usesFerry(route));
  const helps = (route: FoundRoute) => !byLand || !usesFerry(route) || savesTimeOrRoad(route, byLand);
  const found = [...fast, ...alternatives.filter(route => isReasonable(route, fast[0]) && helps(route))];
  return { value: collectRoutes('atlas', withoutDetours(found), gazetteer) };
}

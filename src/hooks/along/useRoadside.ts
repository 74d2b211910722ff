import { useMemo } from 'react';
import type { ListSource, NoPlaces, PassedPlace } from '../../types/along';
import type { RoadsideKind } from '../../types/roadside';
import { placesAlong } from '../../utils/along/placesAlong';
import { stretchesOf } from '../../utils/along/searchCircles';
import { roadsideSource } from '../../utils/along/sources';
import { listOfFound, radarLists, radarProblem } from '../../utils/radar/searchRoadside';
import { serverUrl } from '../../utils/reference/serverUrl';
import { servedTable } from '../servedTable';
import type { PlannedOffer } from '../trip/useOffer';
import { useConnection, useRetryOnReconnect } from '../useConnection';
import { useHasRadar } from '../useHasRadar';
import { useKeptFresh } from '../useKeptFresh';
import { useRadarPlaces } from './useRadarPlaces';

const SERVED = {
  fuel: servedTable(roadsideSource('fuel')),
  charging: servedTable(roadsideSource('charging')),
  food: servedTable(roadsideSource('food')),
  parking: servedTable(roadsideSource('parking')),
};

const NONE: PassedPlace[] = [];

export interface Roadside {
  kind: RoadsideKind;
  places: PassedPlace[];
  /** Missing until there is a list. */
  source?: ListSource;
  isLoading: boolean;
  /** Why there is no list, or why Radar's stops short. */
  problem?: NoPlaces;
  retry?(): void;
  searchMore?(): void;
}

/** The places along an offer's chosen route: from the server's table, fetched when first needed, or else from Radar. */
export function useRoadside(kind: RoadsideKind, offer: PlannedOffer | undefined): Roadside {
  const [hasServer, hasRadar] = [!!serverUrl(), useHasRadar()];
  const isOffline = useConnection(connection => connection.isOffline);
  const { useServed, refresh } = SERVED[kind];
  const { copy, failure, isAsking } = useServed();
  useKeptFresh(refresh, hasServer && !!offer);
  const table = copy?.table.loadedOn ? copy.table : undefined;

  const awaitsServer = hasServer && (isAsking || (!copy && !failure));
  const usesRadar = !table && hasRadar && radarLists(kind);
  const { search, hasMoreInView, searchMore } = useRadarPlaces(
    kind,
    usesRadar ? offer : undefined,
    !awaitsServer,
  );
  useRetryOnReconnect(search?.isSearching ? 'searching' : search?.failure ? 'failed' : 'idle', searchMore);

  const [found, geometry, route] = [search?.found, offer?.plan.geometry, offer?.chosen];
  const list = useMemo(
    () => table ?? (found && geometry && listOfFound(kind, found, geometry.gazetteer)),
    [table, found, geometry, kind],
  );
  const places = useMemo(
    () => (list && route && geometry ? placesAlong(list, route, geometry) : NONE),
    [list, route, geometry],
  );

  const settled = { kind, places, isLoading: false };
  if (table) return { ...settled, source: { from: 'server', date: table.date } };
  if (search) {
    const { searched, isCutShort, isSearching } = search;
    const canAsk = !isSearching && (hasMoreInView || search.failure);
    return {
      ...{ ...settled, isLoading: isSearching, retry: searchMore },
      source: searched.length ? { from: 'radar', stretches: stretchesOf(searched), isCutShort } : undefined,
      problem: search.failure && (isOffline ? 'offline' : radarProblem(search.failure)),
      searchMore: canAsk ? searchMore : undefined,
    };
  }
  if (awaitsServer || usesRadar) return { ...settled, isLoading: true };
  if (!hasServer) return { ...settled, problem: hasRadar ? 'noRadarChargers' : 'noSource' };
  const problem = copy ? 'notLoaded' : isOffline ? 'offline' : 'serverFailed';
  return { ...settled, problem, retry: refresh };
}

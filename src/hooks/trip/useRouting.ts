import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Routing } from '../../types/trip';
import { findAtlasRoutes } from '../../utils/atlas/findAtlasRoutes';
import { checkTrip } from '../../utils/places/checkTrip';
import { findRadarRoutes } from '../../utils/radar/findRadarRoutes';
import { radarSettings } from '../../utils/radar/settings';
import { barredCrossings } from '../../utils/tolls/tollClasses';
import { queryClient } from '../queryClient';
import { useGarage } from '../saved/useGarage';
import { usePreferences } from '../saved/usePreferences';
import { useVehicleInUse } from '../saved/useVehicleInUse';
import { useTables } from '../useTables';
import { chooseAtlas, useTrip } from './useTrip';

export interface RoutingState {
  /** Missing until both ends are chosen and the first answer is in. */
  routing?: Routing;
  /** More routes may yet arrive. */
  isSearching: boolean;
  retry(): void;
}

/** The trip's routes. Only the ends and "avoid ferries" ask Radar again. */
export function useRouting(): RoutingState {
  const tables = useTables();
  const from = useTrip(trip => trip.from);
  const to = useTrip(trip => trip.to);
  const isAtlasChosen = useTrip(trip => trip.isAtlasChosen);
  const avoidFerries = usePreferences(({ options }) => options.avoidFerries);
  const isRestored = useGarage(garage => garage.isLoaded);
  const { tollClass } = useVehicleInUse().vehicle;

  const trip = useMemo(
    () =>
      tables &&
      from &&
      to &&
      isRestored && { tables, from, to, failure: checkTrip(from, to, tables.gazetteer) },
    [tables, from, to, isRestored],
  );
  const radar = isAtlasChosen ? undefined : radarSettings();
  const usesRadar = !!radar;

  // As text, so that a change of class routes again only if it changes which crossings are closed.
  const barred = tables ? barredCrossings(tollClass, tables.tollMap).join() : '';
  const local = useMemo((): Routing | undefined => {
    if (!trip) return undefined;
    if (trip.failure) return { failure: trip.failure };
    return usesRadar
      ? undefined
      : findAtlasRoutes(trip.from, trip.to, { avoidFerries, barred: barred.split(',') }, trip.tables);
  }, [trip, usesRadar, avoidFerries, barred]);

  const queryKey = ['routes', usesRadar, from?.lat, from?.lng, to?.lat, to?.lng, avoidFerries];
  const { data, isFetching, refetch } = useQuery(
    {
      queryKey,
      queryFn:
        radar && trip && !trip.failure
          ? ({ signal }) => {
              const onProgress = (sofar: Routing) =>
                !signal.aborted && queryClient.setQueryData(queryKey, sofar);
              return findRadarRoutes(
                radar,
                { ...trip, avoidFerries, cancel: signal, onProgress },
                trip.tables,
              );
            }
          : skipToken,
    },
    queryClient,
  );

  return {
    routing: local ?? (isFetching && data?.failure ? undefined : data),
    isSearching: isFetching,
    retry: () => (isAtlasChosen ? chooseAtlas(false) : refetch()),
  };
}

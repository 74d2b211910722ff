import { useEffect } from 'react';
import { create } from 'zustand';
import type { Plan, Planning } from '../../types/plan';
import type { TripFailure } from '../../types/trip';
import { radarSettings } from '../../utils/radar/settings';
import { dayOf } from '../../utils/time/days';
import { planTrip } from '../../utils/trip/planTrip';
import { useGarage } from '../saved/useGarage';
import { usePreferences } from '../saved/usePreferences';
import { useVehicleInUse } from '../saved/useVehicleInUse';
import { useRetryOnReconnect } from '../useConnection';
import { useTables } from '../useTables';
import { clearTrip, useTrip } from './useTrip';

interface Planner {
  /** Missing until both ends are chosen and the first answer is in. */
  planning?: Planning;
  /** The last plan made. It outlasts a failure, so that a retry asks only for what is missing. */
  previous?: Plan;
  attempts: number;
}

export const usePlanning = create<Planner>(() => ({ attempts: 0 }));

export const planAgain = (): void => usePlanning.setState(({ attempts }) => ({ attempts: attempts + 1 }));

/** Forgets the trip and its plan, in case they are what a screen failed on. */
export function startAfresh(): void {
  clearTrip();
  usePlanning.setState({ planning: undefined, previous: undefined });
}

// A Wi-Fi sign-in page makes a bad reply.
const CURED_BY_RECONNECTING: TripFailure[] = ['unreachable', 'unavailable', 'busy', 'badReply'];

function statusOf({ planning }: Planner) {
  if (!planning || planning.value?.isSearching) return 'searching';
  const hasFailed = planning.value
    ? planning.value.mayLack
    : CURED_BY_RECONNECTING.includes(planning.failure);
  return hasFailed ? 'failed' : 'idle';
}

/** Plans the open trip again whenever something that it depends on changes. */
export function usePlanner(): void {
  const tables = useTables();
  const from = useTrip(trip => trip.from);
  const to = useTrip(trip => trip.to);
  const skips = useTrip(trip => trip.skips);
  const isAtlasChosen = useTrip(trip => trip.isAtlasChosen);
  const options = usePreferences(preferences => preferences.options);
  const ownPrices = usePreferences(preferences => preferences.ownPrices);
  const isRestored = useGarage(garage => garage.isLoaded);
  const attempts = usePlanning(planner => planner.attempts);
  const { vehicle } = useVehicleInUse();
  const today = dayOf(new Date());
  const status = usePlanning(statusOf);
  useRetryOnReconnect(from && to ? status : 'idle', planAgain);

  useEffect(() => {
    const controller = new AbortController();
    const clear = () => usePlanning.setState({ planning: undefined });
    if (!tables || !from || !to || !isRestored) return clear();

    // An answer that needs no network comes before this, so the old total gives way only to a real wait.
    const waiting = setTimeout(clear);
    function show(planning: Planning) {
      clearTimeout(waiting);
      if (controller.signal.aborted) return;
      usePlanning.setState(({ previous }) => ({ planning, previous: planning.value ?? previous }));
    }
    const { hourValue } = usePreferences.getState();
    planTrip(
      { waypoints: [from, to], vehicle, options, ownPrices, skips, hourValue, time: new Date() },
      tables,
      {
        radar: isAtlasChosen ? undefined : radarSettings(),
        previous: usePlanning.getState().previous,
        cancel: controller.signal,
        onProgress: value => show({ value }),
      },
    ).then(show);
    return () => {
      clearTimeout(waiting);
      controller.abort();
    };
  }, [tables, from, to, skips, isAtlasChosen, options, ownPrices, isRestored, vehicle, attempts, today]);
}

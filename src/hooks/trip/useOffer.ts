import { useMemo } from 'react';
import type { Offer } from '../../types/estimate';
import type { Plan } from '../../types/plan';
import { offerRoutes } from '../../utils/estimate/offerRoutes';
import { useWithRoadworks } from '../along/useRoadworks';
import { usePreferences } from '../saved/usePreferences';
import { usePlanning } from './usePlanner';
import { type Skipped, useTrip } from './useTrip';

export interface PlannedOffer extends Offer {
  plan: Plan;
  skips: Skipped[];
}

/** The routes on offer for the open trip, at the driver's value of an hour. */
export function useOffer(): PlannedOffer | undefined {
  const plan = useWithRoadworks(usePlanning(({ planning }) => planning?.value));
  const skips = usePlanning(planner => planner.skips);
  const pick = useTrip(trip => trip.pick);
  const hourValue = usePreferences(preferences => preferences.hourValue);
  return useMemo(
    () => plan && { plan, skips, ...offerRoutes(plan, hourValue, pick) },
    [plan, skips, hourValue, pick],
  );
}

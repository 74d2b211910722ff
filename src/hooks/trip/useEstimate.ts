import { useMemo } from 'react';
import type { Estimate, PricedRoute } from '../../types/estimate';
import type { RouteSet } from '../../types/routes';
import { dayOf, estimateTrip } from '../../utils/estimate/estimateTrip';
import { usePreferences } from '../saved/usePreferences';
import { useVehicleInUse } from '../saved/useVehicleInUse';
import { useTables } from '../useTables';
import { useTrip } from './useTrip';

const withoutClaims = (route: PricedRoute): PricedRoute => ({
  ...route,
  tags: [],
  trade: undefined,
  doubt: undefined,
});

/** Prices the routes for the vehicle and options. Nothing is called cheapest while others are on their way. */
export function useEstimate(
  routes: RouteSet | undefined,
  isSearching: boolean,
): { estimate?: Estimate; chosen?: PricedRoute } {
  const tables = useTables();
  const origin = useTrip(trip => trip.from);
  const chosenId = useTrip(trip => trip.chosenRouteId);
  const { options, ownPrices } = usePreferences();
  const { vehicle } = useVehicleInUse();
  const today = dayOf(new Date());

  const estimate = useMemo(() => {
    if (!routes || !origin || !tables) return undefined;
    const priced = estimateTrip(routes, { origin, vehicle, options, ownPrices, today }, tables);
    return isSearching ? { ...priced, routes: priced.routes.map(withoutClaims) } : priced;
  }, [routes, origin, vehicle, options, ownPrices, today, tables, isSearching]);

  return {
    estimate,
    chosen: estimate?.routes.find(({ facts }) => facts.id === chosenId) ?? estimate?.routes[0],
  };
}

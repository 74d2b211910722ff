import { useEffect, useState } from 'react';
import type { Plan } from '../../types/plan';
import type { TripFailure } from '../../types/trip';
import { radarSettings } from '../../utils/radar/settings';
import { planTrip } from '../../utils/trip/planTrip';
import { usePreferences } from '../saved/usePreferences';
import { useTables } from '../useTables';
import { usePlanning } from './usePlanner';
import { useShownFailure } from './useShownFailure';
import { chooseAtlas } from './useTrip';

/** Asks Radar for a trip that the atlas planned. The atlas's routes stay until it has some. */
export function useRadarRetry({ legs, pricing: { vehicle } }: Plan) {
  const tables = useTables();
  const [{ isTrying, failure }, setState] = useState<{ isTrying?: boolean; failure?: TripFailure }>({});

  useEffect(() => {
    if (!isTrying || !tables) return undefined;
    const controller = new AbortController();
    const { options, ownPrices, hourValue } = usePreferences.getState();
    const waypoints = [legs[0].from, ...legs.map(leg => leg.to)];
    planTrip({ waypoints, vehicle, options, ownPrices, skips: [], hourValue, time: new Date() }, tables, {
      radar: radarSettings(),
      cancel: controller.signal,
    }).then(planning => {
      if (controller.signal.aborted) return;
      if (planning.failure) return setState({ failure: planning.failure });
      usePlanning.setState({ previous: planning.value });
      chooseAtlas(false);
    });
    return () => controller.abort();
  }, [isTrying, tables, legs, vehicle]);

  return { isTrying, failure: useShownFailure(failure), retry: () => setState({ isTrying: true }) };
}

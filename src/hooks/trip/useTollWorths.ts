import { useEffect, useState } from 'react';
import type { Worth } from '../../types/plan';
import { tollWorths } from '../../utils/trip/tollWorth';
import { usePreferences } from '../saved/usePreferences';
import type { PlannedOffer } from './useOffer';

// These are searches, so they wait until the total is drawn and a slider has come to rest.
const REST_MS = 150;

/** What each line of the chosen route buys. Empty until that is known. */
export function useTollWorths({ plan, chosen }: PlannedOffer): Worth[] {
  const hourValue = usePreferences(preferences => preferences.hourValue);
  const [found, setFound] = useState<{ routeId: string; worths: Worth[] }>();
  useEffect(() => {
    const timer = setTimeout(
      () => setFound({ routeId: chosen.id, worths: tollWorths(plan, chosen, hourValue) }),
      REST_MS,
    );
    return () => clearTimeout(timer);
  }, [plan, chosen, hourValue]);
  return found?.routeId === chosen.id ? found.worths : [];
}

import { useEffect } from 'react';
import { loadSavedState } from '../utils/storage/records';
import { loadHistory } from './history/useHistory';
import { useGarage } from './saved/useGarage';
import { usePreferences } from './saved/usePreferences';
import { reportUnreadable, setNotice } from './saved/useStorageNotice';
import { keepOpenTrip, reopenTrip } from './trip/keptTrip';
import { followConnection } from './useConnection';
import { fetchTables } from './useTables';

async function restoreSavedState(): Promise<void> {
  try {
    const { vehicles, defaultVehicleId, options, hourValue, ownPrices, openTrip, unreadableCount } =
      await loadSavedState();
    useGarage.setState({ vehicles, defaultId: defaultVehicleId });
    usePreferences.setState(shown => ({
      ownPrices: { ...ownPrices, ...shown.ownPrices },
      options: { ...(options ?? shown.options), ...shown.unstoredOptions },
      hourValue: hourValue ?? shown.hourValue,
    }));
    if (openTrip) reopenTrip(openTrip);
    reportUnreadable('start-up', unreadableCount);
  } catch {
    setNotice('start-up', { problem: 'readFailed', retry: restoreSavedState });
  }
  useGarage.setState({ isLoaded: true });
}

/** Reads what the driver saved at once, and the tables and then History after the first screen is drawn. */
export function useStartUp(): void {
  useEffect(followConnection, []);
  const isRestored = useGarage(garage => garage.isLoaded);
  useEffect(() => (isRestored ? keepOpenTrip() : undefined), [isRestored]);
  useEffect(() => {
    const restoring = restoreSavedState();
    // History comes last of all, so that its length delays nothing else.
    const loadTheRest = () => Promise.all([restoring, fetchTables()]).then(loadHistory);
    const frame = requestAnimationFrame(() => setTimeout(loadTheRest));
    return () => cancelAnimationFrame(frame);
  }, []);
}

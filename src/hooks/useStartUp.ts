import { useEffect } from 'react';
import { loadSavedState } from '../utils/storage/records';
import { useGarage } from './saved/useGarage';
import { usePreferences } from './saved/usePreferences';
import { useStorageNotice } from './saved/useStorageNotice';
import { keepOpenTrip, reopenTrip } from './trip/keptTrip';
import { followConnection } from './useConnection';
import { fetchTables } from './useTables';

async function restoreSavedState(): Promise<void> {
  try {
    const { vehicles, defaultVehicleId, options, hourValue, ownPrices, openTrip, unreadableCount } =
      await loadSavedState();
    useGarage.setState({ vehicles, defaultId: defaultVehicleId });
    usePreferences.setState(defaults => ({
      ownPrices,
      options: options ?? defaults.options,
      hourValue: hourValue ?? defaults.hourValue,
    }));
    if (openTrip) reopenTrip(openTrip);
    if (unreadableCount) {
      useStorageNotice.setState({ notice: { kind: 'unreadable', items: unreadableCount } });
    }
  } catch {
    useStorageNotice.setState({ notice: { kind: 'readFailed' } });
  }
  useGarage.setState({ isLoaded: true });
}

/** Reads what the driver saved at once, and the tables after the first screen is drawn. */
export function useStartUp(): void {
  useEffect(followConnection, []);
  const isRestored = useGarage(garage => garage.isLoaded);
  useEffect(() => (isRestored ? keepOpenTrip() : undefined), [isRestored]);
  useEffect(() => {
    restoreSavedState();
    const frame = requestAnimationFrame(() => setTimeout(fetchTables));
    return () => cancelAnimationFrame(frame);
  }, []);
}

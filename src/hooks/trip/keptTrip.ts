import type { OpenTrip } from '../../types/storage';
import { keptJourney } from '../../utils/journey/keptJourney';
import { NO_JOURNEY } from '../../utils/journey/stages';
import { put } from '../../utils/storage/changes';
import { useGarage } from '../saved/useGarage';
import { storeSetting } from '../saved/usePreferences';
import { useTrip } from './useTrip';

/** Opens the trip from before a restart, unless the driver has already begun another. */
export function reopenTrip({ journey, skips, pick, vehicleId, isAtlasChosen, keptAs }: OpenTrip): void {
  if (useTrip.getState().journey !== NO_JOURNEY) return;
  useTrip.setState({ journey, skips, isAtlasChosen, keptAs, awaitedPick: pick });
  useGarage.setState({ pickedId: vehicleId });
}

function storeTrip(): void {
  const { journey, skips, pick, awaitedPick, isAtlasChosen, keptAs } = useTrip.getState();
  const trip: OpenTrip = {
    journey: keptJourney(journey),
    skips: skips.map(({ leg, charge, row }) => ({ leg, charge, row })),
    pick: pick?.map(({ id }) => id) ?? awaitedPick,
    vehicleId: useGarage.getState().pickedId,
    isAtlasChosen,
    keptAs,
  };
  storeSetting(put('open-trip', journey === NO_JOURNEY ? undefined : trip));
}

/** Stores the open trip at each change, until the function that it gives is called. */
export function keepOpenTrip(): () => void {
  const subscriptions = [
    useTrip.subscribe(storeTrip),
    useGarage.subscribe(({ pickedId }, before) => pickedId !== before.pickedId && storeTrip()),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

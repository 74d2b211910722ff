import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import uuid from 'react-native-uuid';
import type { EntrySummary } from '../../types/history';
import type { NamedVehicle } from '../../types/vehicles';
import { factsOf } from '../../utils/estimate/costRoute';
import { freeze } from '../../utils/history/freeze';
import { calculationKey, earlierTry, entryIdFor } from '../../utils/history/keeping';
import { sumOfParts } from '../../utils/history/totals';
import { keeping } from '../../utils/storage/historyChanges';
import { createQueue } from '../../utils/time/queue';
import { useVehicleInUse } from '../saved/useVehicleInUse';
import type { PlannedOffer } from '../trip/useOffer';
import { useTrip } from '../trip/useTrip';
import { changeHistory, useHistory } from './useHistory';

// Long enough to change the other end too, without the trip in between being kept.
const SETTLE_MS = 2500;

const inTurn = createQueue();

const keyOf = ({ plan, chosen }: PlannedOffer, vehicleId?: string) =>
  calculationKey({ journey: plan.journey, options: plan.pricing.options, vehicleId, legs: factsOf(chosen) });

/** Gives the id of the calculation's entry. One that the driver has deleted comes back only if `isAsked`. */
async function keep(offer: PlannedOffer, car: NamedVehicle, isAsked: boolean): Promise<string | undefined> {
  const { journey, skips, keptAs } = useTrip.getState();
  const calculation = freeze(offer.plan, offer, { car, skips, madeAt: Date.now() });
  const key = calculationKey(calculation);
  let entryId: string | undefined;

  const isStored = await changeHistory(isAsked ? key : 'keep', book => {
    const { recent } = useHistory.getState();
    entryId = entryIdFor(key, keptAs, recent, calculation.madeAt);
    const known = book.entryById.get(entryId ?? '');
    const earlier = earlierTry(book, recent, calculation);
    // Until it is saved or logged, the day's try follows a price that the driver types.
    const isOutdated = known && known.id === earlier?.id && sumOfParts(known.totals) !== offer.chosen.total;
    if (known ? !isOutdated : entryId && !isAsked) return [];
    entryId = uuid.v4();
    return keeping(book, { ...calculation, id: entryId, isSaved: false }, earlier?.id);
  });
  if (!isStored || !entryId) return undefined;
  const isNews = keptAs?.key !== key || keptAs.entryId !== entryId;
  if (isNews && useTrip.getState().journey === journey) useTrip.setState({ keptAs: { entryId, key } });
  return entryId;
}

/** Keeps the offer's chosen route in History now, and gives its entry's id. Not while a newer plan is awaited. */
export function useKeep(offer: PlannedOffer | undefined): (isAsked?: boolean) => Promise<string | undefined> {
  const car = useVehicleInUse();
  return useCallback(
    async (isAsked = false) => {
      const isCurrent =
        offer?.plan.journey === useTrip.getState().journey && offer.plan.pricing.vehicle === car.vehicle;
      return isCurrent ? inTurn(() => keep(offer, car, isAsked)) : undefined;
    },
    [offer, car],
  );
}

/** Keeps each calculation that has stood for a while with the map in front. Gives a way not to wait. */
export function useKeepOnceSettled(offer: PlannedOffer | undefined): () => void {
  const keepNow = useKeep(offer);
  const isSettling = useIsFocused() && !!offer && !offer.plan.isSearching;
  useEffect(() => {
    if (!isSettling) return undefined;
    const timer = setTimeout(() => keepNow(), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [isSettling, keepNow]);

  // The same function for every offer, so that a new total does not redraw the button that calls it.
  const newest = useRef(keepNow);
  useEffect(() => {
    newest.current = keepNow;
  }, [keepNow]);
  return useCallback(() => newest.current(), []);
}

/** The entry that stands for the offer's chosen route, if there is one yet. */
export function useKeptEntry(offer: PlannedOffer): EntrySummary | undefined {
  const keptAs = useTrip(trip => trip.keptAs);
  const recent = useHistory(history => history.recent);
  const vehicleId = useVehicleInUse().id;
  const id = useMemo(
    () => entryIdFor(keyOf(offer, vehicleId), keptAs, recent, Date.now()),
    [offer, vehicleId, keptAs, recent],
  );
  return useHistory(({ book }) => book?.entryById.get(id ?? ''));
}

import { create } from 'zustand';
import type { RouteCost } from '../../types/estimate';
import type { Place } from '../../types/places';
import type { Skip } from '../../types/plan';
import type { RouteFacts } from '../../types/routes';
import type { TripEnd } from '../../types/trip';
import { factsOf } from '../../utils/estimate/costRoute';

type Ends = Partial<Record<TripEnd, Place>>;

interface SkippedToll extends Skip {
  /** Its line in the bill, where its switch stays. */
  row: number;
  /** The pick that it replaced, which comes back when the toll does. */
  pickBefore?: RouteFacts[];
}

interface Trip extends Ends {
  /** The route that the driver chose over the recommended one, leg by leg. */
  pick?: RouteFacts[];
  skips: SkippedToll[];
  /** The driver asked for the atlas in place of Radar, for this trip. */
  isAtlasChosen: boolean;
}

const UNTOUCHED = { pick: undefined, skips: [], isAtlasChosen: false };

export const useTrip = create<Trip>(() => UNTOUCHED);

export const setEnds = (ends: Ends): void => useTrip.setState({ ...ends, ...UNTOUCHED });

export const clearTrip = (): void => setEnds({ from: undefined, to: undefined });

export function swapEnds(): void {
  const { from, to } = useTrip.getState();
  setEnds({ from: to, to: from });
}

/** With no route, goes back to the recommended one. */
export const pickRoute = (route?: RouteCost): void => useTrip.setState({ pick: route && factsOf(route) });

/** `without` is the route that the switch promised. */
export const skipToll = (skip: SkippedToll, without?: RouteFacts[]): void =>
  useTrip.setState(({ skips, pick }) =>
    skips.some(({ charge }) => charge === skip.charge)
      ? {}
      : { skips: [...skips, { ...skip, pickBefore: pick }], pick: pick && without },
  );

export const restoreToll = (index: number): void =>
  useTrip.setState(({ skips }) => ({
    skips: skips.filter((_, other) => other !== index),
    pick: skips[index]?.pickBefore,
  }));

export const restoreAllTolls = (): void =>
  useTrip.setState(({ skips }) => ({ skips: [], pick: skips[0]?.pickBefore }));

export const chooseAtlas = (isAtlasChosen: boolean): void =>
  useTrip.setState({ ...UNTOUCHED, isAtlasChosen });

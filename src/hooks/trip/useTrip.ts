import { create } from 'zustand';
import type { Place } from '../../types/places';
import type { TripEnd } from '../../types/trip';

type Ends = Partial<Record<TripEnd, Place>>;

interface Trip extends Ends {
  chosenRouteId?: string;
  /** The driver asked for the atlas in place of Radar, for this trip. */
  isAtlasChosen: boolean;
}

export const useTrip = create<Trip>(() => ({ isAtlasChosen: false }));

export const setEnds = (ends: Ends): void =>
  useTrip.setState({ ...ends, chosenRouteId: undefined, isAtlasChosen: false });

export function swapEnds(): void {
  const { from, to } = useTrip.getState();
  setEnds({ from: to, to: from });
}

export const chooseRoute = (id: string): void => useTrip.setState({ chosenRouteId: id });

export const chooseAtlas = (isAtlasChosen: boolean): void => useTrip.setState({ isAtlasChosen });

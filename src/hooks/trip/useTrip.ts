import { create } from 'zustand';
import type { RouteCost } from '../../types/estimate';
import type { KeptAs } from '../../types/history';
import type { JourneyDraft } from '../../types/journey';
import type { Plan, SkippedToll } from '../../types/plan';
import type { RouteFacts } from '../../types/routes';
import { factsOf } from '../../utils/estimate/costRoute';
import { legsMoved, movedSkips } from '../../utils/journey/edits';
import { NO_JOURNEY } from '../../utils/journey/stages';

export interface Skipped extends SkippedToll {
  /** The pick that it replaced, which comes back when the toll does. */
  pickBefore?: RouteFacts[];
}

interface Trip {
  journey: JourneyDraft;
  /** The route that the driver chose over the recommended one, leg by leg. */
  pick?: RouteFacts[];
  /** The ids of a pick from before a restart, until a plan has been searched for it. */
  awaitedPick?: string[];
  skips: Skipped[];
  /** The driver asked for the atlas in place of Radar, for this trip. */
  isAtlasChosen: boolean;
  keptAs?: KeptAs;
}

const NO_PICK = { pick: undefined, awaitedPick: undefined };
const UNTOUCHED = { ...NO_PICK, skips: [], isAtlasChosen: false, keptAs: undefined };

export const useTrip = create<Trip>(() => ({ journey: NO_JOURNEY, ...UNTOUCHED }));

/** Puts another trip in place of the open one. */
export const startTrip = (journey: JourneyDraft): void => useTrip.setState({ journey, ...UNTOUCHED });

export const clearTrip = (): void => startTrip(NO_JOURNEY);

/** A toll stays switched off for as long as its leg is driven, and a pick for as long as all its legs are. */
export const changeJourney = (change: Partial<JourneyDraft>): void =>
  useTrip.setState(({ journey: before, skips }) => {
    const journey = { ...before, ...change };
    const moves = legsMoved(before, journey);
    if (!moves) return { journey };
    const kept = movedSkips(skips, moves).map(skip => ({ ...skip, pickBefore: undefined }));
    return { journey, ...NO_PICK, skips: kept };
  });

/** With no route, goes back to the recommended one. */
export const pickRoute = (route?: RouteCost): void =>
  useTrip.setState({ ...NO_PICK, pick: route && factsOf(route) });

/** Picks again what was picked before a restart, once the plan has it. */
export function takeUpAwaitedPick({ legs, isSearching }: Plan): void {
  const { awaitedPick } = useTrip.getState();
  if (!awaitedPick) return;
  const pick = legs.flatMap(({ routes }, leg) => routes.find(({ id }) => id === awaitedPick[leg]) ?? []);
  if (pick.length === legs.length) useTrip.setState({ ...NO_PICK, pick });
  else if (!isSearching) pickRoute();
}

/** `without` is the route that the switch promised. */
export const skipToll = (skip: SkippedToll, without?: RouteFacts[]): void =>
  useTrip.setState(({ skips, pick }) =>
    skips.some(({ leg, charge }) => leg === skip.leg && charge === skip.charge)
      ? {}
      : { skips: [...skips, { ...skip, pickBefore: pick }], pick: pick && without },
  );

export const restoreToll = (skip: Skipped): void =>
  useTrip.setState(({ skips }) => ({ skips: skips.filter(other => other !== skip), pick: skip.pickBefore }));

export const restoreAllTolls = (): void =>
  useTrip.setState(({ skips }) => ({ skips: [], pick: skips[0]?.pickBefore }));

export const chooseAtlas = (isAtlasChosen: boolean): void =>
  useTrip.setState({ ...UNTOUCHED, isAtlasChosen });

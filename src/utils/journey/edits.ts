import type { Instant, JourneyDraft, Stop, StopSlot } from '../../types/journey';
import type { Place } from '../../types/places';
import type { Skip } from '../../types/plan';
import { dayOf } from '../time/days';
import { MAX_STOPS, endsKey, hasEnds, stagesOf } from './stages';

export const reversed = (journey: JourneyDraft): JourneyDraft => ({
  ...journey,
  from: journey.to,
  to: journey.from,
  stops: [...journey.stops].reverse(),
});

/** Past the limit, nothing is added. */
export function withStopAt(stops: Stop[], index: number, stop: Omit<Stop, 'id'>): Stop[] {
  if (stops.length >= MAX_STOPS) return stops;
  const id = Math.max(-1, ...stops.map(other => other.id)) + 1;
  return [...stops.slice(0, index), { ...stop, id }, ...stops.slice(index)];
}

export const withStop = (stops: Stop[], slot: StopSlot, place: Place): Stop[] =>
  slot === 'newStop'
    ? withStopAt(stops, stops.length, { place, stayMinutes: 0 })
    : stops.map(stop => (stop.id === slot ? { id: slot, place, stayMinutes: stop.stayMinutes } : stop));

/** The stop ends a leg of its own, as one that was searched for by name does. */
export const withOwnLeg = (stops: Stop[], { id, place }: Stop): Stop[] => withStop(stops, id, place);

/** Whether this time is on a day that is over. */
export const hasPassed = (time: Instant | undefined, now: Date | Instant): boolean =>
  !!time && dayOf(time) < dayOf(now);

export const withoutPastTimes = (journey: JourneyDraft, now: Instant): JourneyDraft => ({
  ...journey,
  departure: hasPassed(journey.departure, now) ? undefined : journey.departure,
  returnTime: hasPassed(journey.returnTime, now) ? undefined : journey.returnTime,
});

/** The skips that are on a leg which is still driven, each under that leg's new number. */
export function movedSkips<Kept extends Skip>(skips: Kept[], moves: number[] | undefined): Kept[] {
  if (!moves) return skips;
  return skips.map(skip => ({ ...skip, leg: moves[skip.leg] ?? -1 })).filter(({ leg }) => leg >= 0);
}

/** The new number of each leg, or -1 for one that is no longer driven. Nothing if the legs are the same. */
export function legsMoved(before: JourneyDraft, after: JourneyDraft): number[] | undefined {
  const [old, fresh] = [before, after].map(draft => (hasEnds(draft) ? stagesOf(draft).map(endsKey) : []));
  return String(old) === String(fresh) ? undefined : old.map(key => fresh.indexOf(key));
}

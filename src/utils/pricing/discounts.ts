import type { Tolling } from '../../types/estimate';
import type { Instant } from '../../types/journey';
import type { Hours } from '../../types/prices';
import { clockOf } from '../time/days';

/** The hours may run past midnight. */
export function isWithinHours(time: Instant, { from, until }: Hours): boolean {
  const clock = clockOf(time).slice(-5);
  return from < until ? clock >= from && clock < until : clock >= from || clock < until;
}

/** Whether a decree frees this motorway or bridge at the time of passing. With no time, none does. */
export function isTollFree(id: string, { time, prices: { holidays } }: Tolling): boolean {
  if (!time || !holidays.windows.length || !holidays.covers.includes(id)) return false;
  const clock = clockOf(time);
  return holidays.windows.some(({ from, until }) => clock >= from && clock < until);
}

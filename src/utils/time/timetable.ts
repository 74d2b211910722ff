import type { Instant, Leaving, LegTimes } from '../../types/journey';
import { sumBy } from '../lists/lists';
import { minutesAfter } from './days';

/** When each leg starts and ends, given how long each takes. Nothing for a leg with no time. */
export function timetable(schedule: Leaving[], minutes: number[]): (LegTimes | undefined)[] {
  let arrived: Instant | undefined;
  return minutes.map((duration, leg) => {
    const leaving = schedule[leg] ?? {};
    const leaves =
      leaving.stayMinutes === undefined
        ? leaving.notBefore && Math.max(leaving.notBefore, arrived ?? 0)
        : arrived && minutesAfter(arrived, leaving.stayMinutes);
    if (!leaves) return (arrived = undefined);
    arrived = minutesAfter(leaves, duration + sumBy(leaving.pauses ?? [], Number));
    return { leaves, arrives: arrived };
  });
}

import type { Pricing, RouteCost } from '../../types/estimate';
import type { BetterTime, Instant } from '../../types/journey';
import type { Plan } from '../../types/plan';
import { costRoute, factsOf } from '../estimate/costRoute';
import { leastBy } from '../lists/lists';
import { minutesAfter } from '../time/days';
import { stagesOf } from './stages';

const MAX_SHIFT_MINUTES = 120;
const STEP_MINUTES = 5;
/** The smallest first. */
const SHIFTS = Array.from({ length: MAX_SHIFT_MINUTES / STEP_MINUTES }, (_, index) =>
  [-1, 1].map(sign => sign * STEP_MINUTES * (index + 1)),
).flat();

function betterTime(of: BetterTime['of'], { journey, pricing }: Plan, route: RouteCost, now: Instant) {
  const given = journey[of];
  if (!given) return undefined;
  function shifted(minutes: number): RouteCost {
    const stages = stagesOf({ ...journey, [of]: minutesAfter(given as Instant, minutes) });
    const then: Pricing = { ...pricing, schedule: stages.map(({ leaving }) => leaving) };
    return costRoute(factsOf(route), then, route.legs);
  }
  // Every cheap period is longer than the shift, so a charge that is no cheaper at either extreme never is.
  const hasCheaperLine = ({ lines }: RouteCost) =>
    lines.some(({ amount }, index) => (amount ?? 0) < (route.lines[index]?.amount ?? 0));
  if (![-MAX_SHIFT_MINUTES, MAX_SHIFT_MINUTES].map(shifted).some(hasCheaperLine)) return undefined;

  const choices = SHIFTS.map(shiftMinutes => ({ of, shiftMinutes, time: minutesAfter(given, shiftMinutes) }))
    .filter(({ time }) => time >= now)
    .map((choice): BetterTime => {
      const other = shifted(choice.shiftMinutes);
      return { ...choice, saving: other.isComplete === route.isComplete ? route.total - other.total : 0 };
    });
  const best = leastBy(choices, ({ saving }) => -saving);
  return best && best.saving > 0 ? best : undefined;
}

/** For the way out and the way back: the nearest time within two hours, and not yet past, that saves the most on this route. */
export const betterTimes = (plan: Plan, route: RouteCost, now: Instant): BetterTime[] =>
  (['departure', 'returnTime'] as const).flatMap(of => betterTime(of, plan, route, now) ?? []);

import type { RouteCost } from '../../types/estimate';
import type { Plan } from '../../types/plan';
import { BATTERY, batteryOf } from '../fuel/charging';
import { formatDate, formatTime, formatTyped } from '../i18n/format';
import { t } from '../i18n/translate';
import { hasWayBack, repeatedStops } from '../journey/stages';
import { texts } from '../lists/lists';
import { dayOf } from '../time/days';
import { stopName } from './journey';

export function lateReturnText({ journey }: Plan, { legs }: RouteCost): string | undefined {
  const back = hasWayBack(journey) ? legs[legs.length - 1].times?.leaves : undefined;
  return back && back !== journey.returnTime ? t('notice.lateReturn', { time: formatTime(back) }) : undefined;
}

/** Where the plan is not quite the journey that was asked for. */
export const journeyWarnings = (plan: Plan, route: RouteCost): string[] =>
  texts([
    ...repeatedStops(plan.journey).map(stop => `${stopName(plan.journey, stop)}: ${t('stops.repeated')}`),
    lateReturnText(plan, route),
  ]);

export function timeNotices({ journey, isPast }: Plan, routes: RouteCost[]): string[] {
  const [oldestKnown] = routes
    .flatMap(({ legs }) => legs)
    .flatMap(({ lines, times }) =>
      lines.flatMap(({ validFrom = '' }) => (times && validFrom > dayOf(times.arrives) ? validFrom : [])),
    )
    .sort();
  return texts([
    isPast && t('notice.past'),
    oldestKnown && t('notice.laterTariff', { date: formatDate(oldestKnown) }),
    hasWayBack(journey) && journey.departure && !journey.returnTime && t('notice.untimedReturn'),
  ]);
}

export function chargingNotices({ pricing: { vehicle, homePrice } }: Plan): string[] {
  if (vehicle.fuelType !== 'electric') return [];
  const kwh = batteryOf(vehicle);
  const [reserve, fast] = [100 * BATTERY.reserve, 100 * BATTERY.fastChargedTo];
  return texts([
    kwh && t('notice.battery', { kwh: formatTyped(kwh), reserve, fast }),
    t(homePrice ? 'notice.homeCharge' : kwh ? 'notice.noHomePrice' : 'notice.noBattery'),
    t('notice.chargingTime'),
  ]);
}

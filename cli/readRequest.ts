import type { Place } from '../src/types/places';
import type { TripRequest } from '../src/types/plan';
import { DEFAULT_HOUR_VALUE } from '../src/utils/estimate/hourValue';
import { soldFuelOf } from '../src/utils/fuel/unitPrice';
import { toKurus } from '../src/utils/money/kurus';
import { dayOf } from '../src/utils/time/days';
import { type Flags, Refusal, numberOf } from './flags';
import { readJourney } from './readJourney';
import { readVehicle } from './readVehicle';

export async function readRequest(
  flags: Flags,
  now: Date,
  find: (name: string) => Promise<Place>,
): Promise<TripRequest> {
  const { get } = flags;
  if (get('home-price') && !get('battery')) {
    throw new Refusal('--home-price needs --battery, which says how much is charged at home.');
  }
  function priceOf(name: string) {
    const lira = numberOf(get(name), 'price');
    return lira ? { kurus: toKurus(lira), date: dayOf(now) } : undefined;
  }
  const vehicle = readVehicle(flags);
  return {
    vehicle,
    options: {
      passengers: numberOf(get('passengers'), 'passengers') ?? 1,
      ac: !!get('ac'),
      roofBox: !!get('roof-box'),
      avoidFerries: !!get('avoid-ferries'),
    },
    ownPrices: { [soldFuelOf(vehicle.fuelType)]: priceOf('price'), home: priceOf('home-price') },
    hourValue: numberOf(get('hour-value'), 'hourValue') ?? DEFAULT_HOUR_VALUE,
    journey: await readJourney(flags, find),
    skips: [],
    time: now,
  };
}

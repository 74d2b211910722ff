import type { Fares } from '../../src/types/prices';
import type { TollClass } from '../../src/types/tolls';
import type { Outcome } from '../../src/types/trip';
import { toKurus, toLira } from '../../src/utils/money/kurus';
import { TOLL_CLASSES } from '../../src/utils/vehicles/bodies';
import { readAmount } from '../sheets/readAmount';
import type { Cell } from '../subject';

const MAX_FARE = 100_000;

/** No fare has three decimals, so "1.170" is 1170. */
export function readFare(cell: Cell): Outcome<number, string> {
  const { value, failure } = readAmount(cell, { isLarge: true });
  if (failure !== undefined) return { failure };
  if (value < 0 || value > MAX_FARE) return { failure: `is not a fare from 0 to ${MAX_FARE} lira` };
  return toLira(toKurus(value)) === value ? { value } : { failure: 'has more than two decimals' };
}

export function faresBy(fareOf: (tollClass: TollClass) => number | undefined): Fares {
  const fares: Fares = {};
  for (const tollClass of TOLL_CLASSES) {
    const fare = fareOf(tollClass);
    if (fare !== undefined) fares[tollClass] = fare;
  }
  return fares;
}

export const hasAny = (fares: Fares): boolean => Object.keys(fares).length > 0;

export const hasAll = (fares: Fares): boolean => Object.keys(fares).length === TOLL_CLASSES.length;

/** Each class of `fares`, plus `added` and less `taken`, in whole kuruş. */
export const adjusted = (fares: Fares, added: Fares, taken: Fares): Fares =>
  faresBy(tollClass => {
    const [fare, plus = 0, minus = 0] = [fares[tollClass], added[tollClass], taken[tollClass]];
    return fare === undefined ? undefined : toLira(toKurus(fare) + toKurus(plus) - toKurus(minus));
  });

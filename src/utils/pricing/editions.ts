import type { Editions, Prices } from '../../types/prices';
import { remembered } from '../lists/remembered';

/** The edition in force on a day. Before the oldest one nothing better is known, so that serves. */
export function inForce<Edition extends { validFrom?: string }>(
  all: Editions<Edition>,
  id: string,
  day: string,
): Edition | undefined {
  const editions = all[id];
  if (!editions) return undefined;
  let index = editions.length - 1;
  while (index > 0 && (editions[index].validFrom ?? '') > day) index--;
  return editions[index];
}

/** The latest first. */
const changeDaysOf = remembered(({ tariffs, crossings, linkFees, ferries }: Prices) =>
  [tariffs, crossings, linkFees, ferries]
    .flatMap(all => Object.values<{ validFrom?: string }[] | undefined>(all))
    .flatMap(editions => editions?.slice(1).map(({ validFrom = '' }) => validFrom) ?? [])
    .sort()
    .reverse(),
);

/** The last day, up to this one, on which any toll or fare changed. A search made for it holds until the next. */
export const lastChangeBy = (day: string, prices: Prices): string =>
  changeDaysOf(prices).find(change => change <= day) ?? '';

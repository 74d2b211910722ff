import type { Editions, Prices } from '../../types/prices';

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

const changeDays = new WeakMap<Prices, string[]>();

/** The last day, up to this one, on which any toll or fare changed. A search made for it holds until the next. */
export function lastChangeBy(day: string, prices: Prices): string {
  const { tariffs, crossings, linkFees, ferries } = prices;
  const days =
    changeDays.get(prices) ??
    [tariffs, crossings, linkFees, ferries]
      .flatMap(all => Object.values<{ validFrom?: string }[] | undefined>(all))
      .flatMap(editions => editions?.slice(1).map(({ validFrom = '' }) => validFrom) ?? [])
      .sort()
      .reverse();
  changeDays.set(prices, days);
  return days.find(change => change <= day) ?? '';
}

import type { Editions } from '../../types/prices';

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

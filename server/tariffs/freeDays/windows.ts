import type { Hours } from '../../../src/types/prices';

export const overlaps = (a: Hours, b: Hours): boolean => a.from < b.until && b.from < a.until;

export const inOrder = (windows: Hours[]): Hours[] => windows.toSorted((a, b) => (a.from < b.from ? -1 : 1));

export const windowText = ({ from, until }: Hours): string => `${from} to ${until}`.replaceAll('T', ' ');

export const daysIn = ({ from, until }: Hours): number =>
  (Date.parse(`${until}Z`) - Date.parse(`${from}Z`)) / 86_400_000;

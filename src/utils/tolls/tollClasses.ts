import type { TollMap } from '../../types/tollMap';
import type { TollClass } from '../../types/tolls';

export const TOLL_CLASSES: TollClass[] = [1, 2, 3, 4, 5, 6];

export const barredCrossings = (tollClass: TollClass, { crossings }: TollMap): string[] =>
  [...crossings.values()].filter(({ openTo }) => !openTo.includes(tollClass)).map(({ id }) => id);

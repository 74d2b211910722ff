import { dayOf } from '../../src/utils/time/days';

/** A list that the shipped tables take with no hold, since this line has no fare in them. */
export const ferryFile = (fare: number, line = 'yenikapi-yalova'): string =>
  `id,class1,date\n${line},${fare},${dayOf(new Date())}\n`;

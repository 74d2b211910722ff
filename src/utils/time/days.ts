import moment from 'moment';

// Turkey has kept this offset all year since 2016.
const TURKEY_OFFSET_MINUTES = 180;

/** The day in Turkey, as YYYY-MM-DD, wherever the device is. */
export const dayOf = (time: Date): string =>
  moment(time).utcOffset(TURKEY_OFFSET_MINUTES).format('YYYY-MM-DD');

export const daysBetween = (earlier: string, later: string): number =>
  moment.utc(later).diff(moment.utc(earlier), 'days');

export const yearOf = (day: string): number => Number(day.slice(0, 4));

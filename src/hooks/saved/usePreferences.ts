import { create } from 'zustand';
import type { OwnPriceName, OwnPrices } from '../../types/fuel';
import type { TripOptions } from '../../types/trip';
import { DEFAULT_HOUR_VALUE } from '../../utils/estimate/hourValue';
import { DEFAULT_OPTIONS } from '../../utils/estimate/pricing';
import { removeRecord, writeRecord } from '../../utils/storage/records';
import { dayOf } from '../../utils/time/days';
import { reportWrite } from './useStorageNotice';

export const usePreferences = create<{ options: TripOptions; ownPrices: OwnPrices; hourValue: number }>(
  () => ({
    options: DEFAULT_OPTIONS,
    ownPrices: {},
    hourValue: DEFAULT_HOUR_VALUE,
  }),
);

// These apply at once. If storing fails the driver is told, and the trip is still priced as they asked.

export function changeOptions(change: Partial<TripOptions>): void {
  const options = { ...usePreferences.getState().options, ...change };
  usePreferences.setState({ options });
  reportWrite(writeRecord('options', options));
}

export function setHourValue(hourValue: number): void {
  usePreferences.setState({ hourValue });
  reportWrite(writeRecord('hour-value', hourValue));
}

/** With no amount, goes back to the listed price. */
export function setOwnPrice(fuel: OwnPriceName, kurus?: number): void {
  const price = kurus ? { kurus, date: dayOf(new Date()) } : undefined;
  usePreferences.setState(({ ownPrices }) => ({ ownPrices: { ...ownPrices, [fuel]: price } }));
  reportWrite(price ? writeRecord(`price/${fuel}`, price) : removeRecord(`price/${fuel}`));
}

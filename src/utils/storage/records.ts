import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { OwnPrice, OwnPriceName } from '../../types/fuel';
import type { Change, OpenTrip, SavedState } from '../../types/storage';
import type { TripOptions } from '../../types/trip';
import type { GarageVehicle } from '../../types/vehicles';
import { createQueue, draftChanges, readRecords } from './database';

/** The garage and the settings: all that is read at start-up. */
export const storage = createAsyncStorage('trip-cost');

const inTurn = createQueue();

/** Stores all of the changes or none. */
export const commit = (...changes: Change[]): Promise<void> =>
  inTurn(async () => storage.setMany((await draftChanges(storage, changes)).texts));

export const loadSavedState = (): Promise<SavedState> =>
  inTurn(async () => {
    const state: SavedState = { vehicles: [], ownPrices: {}, unreadableCount: 0 };
    state.unreadableCount = await readRecords(storage, (key, value) => {
      const [kind, name] = key.split('/');
      if (kind === 'vehicle') state.vehicles.push(value as GarageVehicle);
      else if (kind === 'price') state.ownPrices[name as OwnPriceName] = value as OwnPrice;
      else if (kind === 'options') state.options = value as TripOptions;
      else if (kind === 'hour-value') state.hourValue = value as number;
      else if (kind === 'open-trip') state.openTrip = value as OpenTrip;
      else if (kind === 'default-vehicle') state.defaultVehicleId = value as string;
    });
    state.vehicles.sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1));
    return state;
  });

import type { OwnPrice, OwnPriceName } from '../../types/fuel';
import type { Change, OpenTrip, SavedState } from '../../types/storage';
import type { TripOptions } from '../../types/trip';
import type { GarageVehicle } from '../../types/vehicles';
import { commitTo, readRecords } from './database';
import { thisDevice } from './thisDevice';

const { settings } = thisDevice;

export const storage = settings.database;

/** Stores all of the changes or none. */
export const commit = (...changes: Change[]): Promise<unknown> => commitTo(settings, changes);

/** The same on every device, so that all take the same vehicle for the default. */
export const oldestFirst = (a: GarageVehicle, b: GarageVehicle): number =>
  (a.createdAt === b.createdAt ? a.id < b.id : a.createdAt < b.createdAt) ? -1 : 1;

export const loadSavedState = (): Promise<SavedState> =>
  settings.inTurn(async () => {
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
    state.vehicles.sort(oldestFirst);
    return state;
  });

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { OwnPrice, OwnPriceName } from '../../types/fuel';
import type { OpenTrip, SavedState, StoredRecords } from '../../types/storage';
import type { TripOptions } from '../../types/trip';
import type { GarageVehicle } from '../../types/vehicles';
import { field, parseJson } from '../text/json';
import { FORMAT_VERSION, migrate } from './migrations';
import { RECORD_SCHEMAS } from './recordSchemas';

export const storage = createAsyncStorage('trip-cost');

export const writeRecord = <Key extends keyof StoredRecords & string>(
  key: Key,
  value: StoredRecords[Key],
): Promise<void> => storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value }));

export const removeRecord = (key: keyof StoredRecords & string): Promise<void> => storage.removeItem(key);

/** Copies first, so that a failure at any point leaves the text somewhere. */
async function setAside(key: string, text: string): Promise<void> {
  await storage.setItem(`unreadable/${new Date().toISOString()}/${key}`, text);
  await storage.removeItem(key);
}

export async function loadSavedState(): Promise<SavedState> {
  const state: SavedState = { vehicles: [], ownPrices: {}, unreadableCount: 0 };
  const keys = (await storage.getAllKeys()).filter(key => RECORD_SCHEMAS[key.split('/')[0]]);

  for (const [key, text] of Object.entries(await storage.getMany(keys))) {
    const [kind, name] = key.split('/');
    const record = parseJson(text ?? '');
    const version = field(record, 'version');
    const value = migrate(kind, version, field(record, 'value'));
    if (!RECORD_SCHEMAS[kind]?.isValidSync(value, { strict: true })) {
      state.unreadableCount++;
      // A later release's record stays where that release will look for it. So does one that cannot be moved.
      if (!(Number(version) > FORMAT_VERSION)) await setAside(key, text ?? '').catch(() => undefined);
    } else if (kind === 'vehicle') state.vehicles.push(value as GarageVehicle);
    else if (kind === 'price') state.ownPrices[name as OwnPriceName] = value as OwnPrice;
    else if (kind === 'options') state.options = value as TripOptions;
    else if (kind === 'hour-value') state.hourValue = value as number;
    else if (kind === 'open-trip') state.openTrip = value as OpenTrip;
    else state.defaultVehicleId = value as string;
  }
  state.vehicles.sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1));
  return state;
}

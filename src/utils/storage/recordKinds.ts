import type { SyncKind } from '../../types/storage';
import { type Check, inRange, isName } from '../text/checks';
import { isEntry, isLog } from './historyShapes';
import { isGarageVehicle, isOpenTrip, isOptions, isOwnPrice } from './recordShapes';

interface RecordKind {
  isValid: Check;
  /** Null for what belongs to this device, and must never leave it. */
  syncsAs: SyncKind | null;
}

/** By the part of a key before its slash. */
export const RECORD_KINDS: Record<string, RecordKind | undefined> = {
  vehicle: { isValid: isGarageVehicle, syncsAs: 'vehicle' },
  trip: { isValid: isEntry, syncsAs: 'trip' },
  log: { isValid: isLog, syncsAs: 'log' },
  'default-vehicle': { isValid: isName, syncsAs: 'setting' },
  'hour-value': { isValid: inRange('hourValue'), syncsAs: 'setting' },
  options: { isValid: isOptions, syncsAs: 'setting' },
  price: { isValid: isOwnPrice, syncsAs: 'setting' },
  'open-trip': { isValid: isOpenTrip, syncsAs: null },
};

export const kindOf = (key: string): string => key.split('/')[0];

export const syncKindOf = (key: string): SyncKind | undefined =>
  RECORD_KINDS[kindOf(key)]?.syncsAs ?? undefined;

export const shelfNameOf = (key: string) => (['trip', 'log'].includes(kindOf(key)) ? 'history' : 'settings');

import type { OwnPrice, OwnPrices, SoldFuel } from './fuel';
import type { TripOptions } from './trip';
import type { GarageVehicle } from './vehicles';

/** A record's key decides its value's type. */
export type StoredRecords = { options: TripOptions; 'default-vehicle': string; 'hour-value': number } & {
  [key: `vehicle/${string}`]: GarageVehicle;
} & Record<`price/${SoldFuel}`, OwnPrice>;

export interface SavedState {
  /** Oldest first. */
  vehicles: GarageVehicle[];
  defaultVehicleId?: string;
  options?: TripOptions;
  hourValue?: number;
  ownPrices: OwnPrices;
  unreadableCount: number;
}

export type StorageNotice = { kind: 'writeFailed' | 'readFailed' } | { kind: 'unreadable'; items: number };

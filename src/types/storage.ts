import type { OwnPrice, OwnPriceName, OwnPrices } from './fuel';
import type { JourneyDraft } from './journey';
import type { SkippedToll } from './plan';
import type { TripOptions } from './trip';
import type { GarageVehicle } from './vehicles';

export interface OpenTrip {
  journey: JourneyDraft;
  skips: SkippedToll[];
  pickId?: string;
  vehicleId?: string;
  isAtlasChosen: boolean;
}

/** A record's key decides its value's type. */
export type StoredRecords = {
  options: TripOptions;
  'default-vehicle': string;
  'hour-value': number;
  'open-trip': OpenTrip;
} & {
  [key: `vehicle/${string}`]: GarageVehicle;
} & Record<`price/${OwnPriceName}`, OwnPrice>;

export interface SavedState {
  /** Oldest first. */
  vehicles: GarageVehicle[];
  defaultVehicleId?: string;
  options?: TripOptions;
  hourValue?: number;
  openTrip?: OpenTrip;
  ownPrices: OwnPrices;
  unreadableCount: number;
}

export type StorageNotice = { kind: 'writeFailed' | 'readFailed' } | { kind: 'unreadable'; items: number };

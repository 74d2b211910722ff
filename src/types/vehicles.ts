import type { FuelType } from './fuel';
import type { TollClass, VehicleKind } from './tolls';

export type Consumption =
  | { fuelType: Exclude<FuelType, 'electric'>; cityL100: number; highwayL100: number }
  | { fuelType: 'electric'; kwh100: number; batteryKwh?: number };

export type Vehicle = Consumption & VehicleKind;

export type VehicleDetails = Vehicle & {
  nickname: string;
  catalogueId?: string;
  /** How many logs it had when the driver last turned down a correction of its figures. */
  logsDeclined?: number;
};

export type GarageVehicle = VehicleDetails & { id: string; createdAt: string };

/** A vehicle of the garage, or with no id the typical car. */
export interface NamedVehicle {
  id?: string;
  name: string;
  vehicle: Vehicle;
}

export interface Figures {
  cityL100?: number;
  highwayL100?: number;
  kwh100?: number;
}

export interface CatalogueRow extends Figures {
  make: string;
  model: string;
  year: number;
  trim: string;
  fuelType: FuelType;
  mixedL100?: number;
  cycle: 'WLTP' | 'NEDC' | 'WMTC';
  tollClass: TollClass;
}

export interface CatalogueModel extends CatalogueRow {
  id: string;
  /** Folded for search, each word after a space. */
  words: string;
}

/** The vehicle form's fields, with numbers as they were typed. */
export interface VehicleForm extends Record<keyof Figures, string>, VehicleKind {
  nickname: string;
  fuelType: FuelType;
  batteryKwh: string;
}

import type { TripEnd } from './trip';

export type Screens = {
  Home: undefined;
  PlaceSearch: { end: TripEnd };
  TripOptions: undefined;
  VehiclePicker: { tab?: 'garage' | 'catalogue' };
  VehicleForm: { vehicleId?: string; catalogueId?: string };
  Directions: undefined;
  About: undefined;
};

import { counted } from '../imports/counted';
import type { Kind, Listing, Subject } from '../subject';
import { applyList } from './applyList';
import { carQuery } from './feeds/carQuery';
import { epa } from './feeds/epa';
import { vehicleRoutes } from './routes';
import { exportVehicles, readVehicleSheet } from './sheet';
import { COMMON_CARS, type VehicleTable, readTable } from './table';
import type { VehicleList } from './vehicle';

function describe(table: VehicleTable): Listing[] {
  const detail = `${counted(readTable(table).size, 'vehicle')}, of which ${COMMON_CARS.size} ship with the app`;
  return [{ title: 'Catalogue', dates: [], detail }];
}

const kind: Kind<VehicleTable, VehicleList> = {
  name: 'vehicles',
  title: 'Vehicles',
  hint: 'A sheet with make, model, year, trim, fuelType and the consumption figures. Bad rows are skipped.',
  isBulk: true,
  read: readVehicleSheet,
  apply: applyList,
  export: exportVehicles,
  describe,
};

export const vehicles: Subject<VehicleTable> = {
  name: 'vehicles',
  seed: () => ({ pages: [] }),
  kinds: [kind],
  feeds: [epa, carQuery],
  routes: vehicleRoutes,
};

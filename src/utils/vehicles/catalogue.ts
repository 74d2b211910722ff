import type { CatalogueIndex, CatalogueItem, CatalogueRow } from '../../types/catalogue';
import type { VehicleDetails } from '../../types/vehicles';
import { fold } from '../text/fold';
import { findVehicle } from './catalogueSteps';

/** Garage vehicles hold these ids, so the recipe must not change. */
export const commonIdOf = ({
  make,
  model,
  year,
  trim,
}: Pick<CatalogueRow, 'make' | 'model' | 'year' | 'trim'>): string =>
  fold(`${make} ${model} ${year} ${trim}`).replace(/ /g, '-');

/** The cars of data/cars.json. */
export const commonCars = (rows: CatalogueRow[]): CatalogueItem[] =>
  rows.map(row => ({ ...row, sourceId: commonIdOf(row), isCommon: true }));

export const carOf = (
  { car, catalogueId = '' }: VehicleDetails,
  common?: CatalogueIndex,
): CatalogueItem | undefined => car ?? (common && findVehicle(common, catalogueId));

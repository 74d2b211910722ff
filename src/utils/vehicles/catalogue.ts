import type { CatalogueIndex, CatalogueItem } from '../../types/catalogue';
import type { CatalogueModel, CatalogueRow } from '../../types/vehicles';
import { fold } from '../text/fold';
import { indexCatalogue } from './catalogueIndex';
import { searchVehicles } from './catalogueSearch';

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

/** Make by make, the commonest first. */
export const buildCatalogue = (rows: CatalogueRow[]): CatalogueModel[] =>
  indexCatalogue(commonCars(rows)).cars.map(car => ({
    ...(car as CatalogueRow),
    id: car.sourceId,
    words: '',
  }));

const indexes = new WeakMap<CatalogueModel[], CatalogueIndex>();

/** All that match, from the list that `buildCatalogue` made. */
export function searchCatalogue(text: string, cars: CatalogueModel[]): CatalogueModel[] {
  const index = indexes.get(cars) ?? indexCatalogue(commonCars(cars));
  indexes.set(cars, index);
  const found = new Set(searchVehicles(index, text, { limit: cars.length }).items.map(car => car.sourceId));
  return cars.filter(car => found.has(car.id));
}

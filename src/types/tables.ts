import type { Atlas } from './atlas';
import type { FuelPriceTable } from './fuel';
import type { Gazetteer } from './places';
import type { TollMap } from './tollMap';
import type { CatalogueModel } from './vehicles';

/** Everything in data/, indexed. */
export interface Tables {
  gazetteer: Gazetteer;
  tollMap: TollMap;
  atlas: Atlas;
  fuelPrices: FuelPriceTable;
  cars: CatalogueModel[];
  /** The shores of all land round Turkey as encoded rings, which only the built-in map decodes. */
  land: string[][];
}

import type { Atlas } from './atlas';
import type { Gazetteer } from './places';
import type { Prices } from './prices';
import type { TollMap } from './tollMap';
import type { CatalogueModel } from './vehicles';

/** Where things are. It holds no money, and changes only with a new build. */
export interface Geometry {
  gazetteer: Gazetteer;
  tollMap: TollMap;
  atlas: Atlas;
  /** The shores of all land round Turkey as encoded rings, which only the built-in map decodes. */
  land: string[][];
}

export interface Tables {
  geometry: Geometry;
  prices: Prices;
  catalogue: CatalogueModel[];
}

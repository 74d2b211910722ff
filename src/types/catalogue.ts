import type { FuelType } from './fuel';
import type { TollClass } from './tolls';

/** EPA figures already allow for real use. `unstated` is a figure whose publisher names no test. */
export type TestCycle = 'WLTP' | 'NEDC' | 'WMTC' | 'EPA' | 'unstated';

export interface Figures {
  cityL100?: number;
  highwayL100?: number;
  kwh100?: number;
}

/** A figure that is not known is absent. */
export interface CatalogueRow extends Figures {
  make: string;
  model: string;
  year: number;
  trim: string;
  fuelType: FuelType;
  mixedL100?: number;
  cycle: TestCycle;
  tollClass: TollClass;
}

/** A vehicle as the server sends it. */
export interface CatalogueItem extends CatalogueRow {
  /** Stable across imports and servers. */
  sourceId: string;
  /** One of the cars that ship with the app. */
  isCommon?: true;
  /** The model is built with axles both under and over 3.20 m apart, so the driver should check the class. */
  isTollClassUnsure?: true;
}

export interface CataloguePage {
  total: number;
  items: CatalogueItem[];
}

export interface CatalogueMatches extends CataloguePage {
  /** The years offered beside or in place of the one asked for, nearest first. */
  nearestYears?: { asked: number; offered: number[] };
  /** Words of the query, as typed, that were left out because no vehicle had them. */
  ignoredWords?: string[];
}

export interface PageRange {
  offset?: number;
  limit?: number;
}

/** A make, a model or a year to choose. */
export interface CatalogueChoice {
  name: string;
  /** How many vehicles lie behind it. */
  count: number;
  /** Common in Turkey. */
  isCommon: boolean;
}

export interface CatalogueChoices {
  items: CatalogueChoice[];
}

/** Free text, or with none the make, model and year chosen so far. */
export interface CatalogueAsk {
  query: string;
  path: string[];
}

export type CatalogueEntry = CatalogueItem | CatalogueChoice;

/** The answer to any ask. */
export interface CatalogueListing extends Partial<Omit<CatalogueMatches, 'items'>> {
  items: CatalogueEntry[];
}

export type BodySize = 'small' | 'compact' | 'large' | 'suv' | 'van';

export interface IndexedModel extends CatalogueChoice {
  /** Words for search, each between spaces. */
  nameWords: string;
  sizeWords: string;
  /** The place of its first vehicle in the index. */
  start: number;
}

export interface IndexedMake extends CatalogueChoice {
  /** By search key, in the order to show. */
  models: Map<string, IndexedModel>;
}

/** Places in the index, and for each how loosely it fits the words so far. */
export interface CatalogueHits {
  places: Int32Array;
  costs: Uint8Array;
}

export interface CatalogueIndex {
  /** By search key, in the order to show. */
  makes: Map<string, IndexedMake>;
  makeWords: Set<string>;
  /** Model by model, and within a model the newest first. */
  cars: CatalogueItem[];
  models: IndexedModel[];
  /** Trims repeat, so each one's words are kept, and tested, once. */
  trimWords: string[];
  trimFuels: FuelType[];
  /** For each of `cars`: its place in `models` and in `trimWords`, its year and its market. A search reads only these. */
  modelOf: Int32Array;
  trimOf: Int32Array;
  yearOf: Uint16Array;
  marketOf: Uint8Array;
  /** Room for the hits of one search at a time. */
  scratch: CatalogueHits;
}

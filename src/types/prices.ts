import type { FuelPriceTable } from './fuel';
import type { TollClass } from './tolls';

/** Lira by toll class, as published. A missing class has no known price. */
export type Fares = Partial<Record<TollClass, number>>;

export interface Tariff {
  validFrom: string;
  plazas: string[];
  /** A row for each entry and a cell for each exit, in the order of `plazas`. "-" is no price. */
  fares: Record<TollClass, string[]>;
  /** By entry and exit, the date of each ticket that this edition's list lacked, and that keeps an older price. */
  carried?: Record<string, Record<string, string>>;
}

/** On Turkey's clock, as HH:mm. `until` is the first minute outside them. */
export interface Hours {
  from: string;
  until: string;
}

export interface Holidays {
  /** The motorway systems and crossings that a decree frees: the state's own. */
  covers: string[];
  /** On Turkey's clock, as YYYY-MM-DDTHH:mm. */
  windows: Hours[];
}

/** The price of a crossing, a gantry or a ferry. */
export interface FlatFare {
  validFrom?: string;
  fares: Fares;
  night?: Hours & { fares: Fares };
  /** False for a fare that its operator has not confirmed. */
  isConfirmed?: boolean;
}

/** By id, each with its editions, oldest first. */
export type Editions<Edition> = Record<string, Edition[] | undefined>;

/** Plain data that refers to the geometry by ids alone, so it can be replaced while the app runs. */
export interface Prices {
  tariffs: Editions<Tariff>;
  crossings: Editions<FlatFare>;
  linkFees: Editions<FlatFare>;
  ferries: Editions<FlatFare>;
  holidays: Holidays;
  fuel: FuelPriceTable;
}

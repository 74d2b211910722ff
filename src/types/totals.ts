import type { Kurus } from './estimate';

export type CostPart = 'fuel' | 'tolls' | 'ferries';

export type Amounts = Partial<Record<CostPart, Kurus>>;

/** `ferries` is missing for a route with none. */
export interface Totals extends Amounts {
  fuel: Kurus;
  tolls: Kurus;
  /** The part of each charge that is unknown, and so left out. */
  unknown: CostPart[];
}

import type { LngLat } from './geo';
import type { FuelType, UnitPrice } from './fuel';
import type { RouteFacts, RouteSource } from './routes';

/** Money in hundredths of a lira, always a whole number. */
export type Kurus = number;

export type UnknownReason =
  'untraced' | 'noPair' | 'linkFee' | 'unmatchedToll' | 'unlistedFerry' | 'noFare' | 'noFareForClass';

export type ChargeNote = 'barred' | 'returnTicket' | 'alreadyPaid' | 'unconfirmed';

/** One line of the bill. `amount` is null exactly when there is an `unknownReason`. */
export interface ChargeLine {
  kind: 'highway' | 'bridge' | 'tunnel' | 'ferry';
  id: string;
  /** A crossing's name, a road's number or a ferry's operator. */
  name?: string;
  shortName?: string;
  /** Plazas or terminals. An end that is not known is missing. */
  ends?: { from?: string; to?: string };
  amount: Kurus | null;
  unknownReason?: UnknownReason;
  notes: ChargeNote[];
  night?: { hours: string; amount: Kurus };
  validFrom?: string;
  position?: LngLat;
}

export type RouteTag = 'cheapest' | 'fastest';

export interface RouteCost {
  facts: RouteFacts;
  /** Litres, or kWh for an electric vehicle. */
  fuelQuantity: number;
  fuel: Kurus;
  tolls: Kurus;
  ferries: Kurus;
  /** Whole lira, and exactly fuel + tolls + ferries. A lower bound unless `isComplete`. */
  total: Kurus;
  lines: ChargeLine[];
  isComplete: boolean;
  isBarred: boolean;
}

export interface PricedRoute extends RouteCost {
  tags: RouteTag[];
  /** Unknown charges leave the cheapest route in doubt: it `mayBeUndercut` by one that `mayBeCheaper`. */
  doubt?: 'mayBeCheaper' | 'mayBeUndercut';
  /** Against the fastest route, which has none. Unknown charges make the money a bound, or leave it open. */
  trade?: { money: Kurus; minutes: number; certainty: 'exact' | 'atLeast' | 'unknown' };
  /** The biggest town that no other offered route passes. */
  viaTown?: string;
  /** The year of the oldest tariff used, if tolls have had a January to rise since. */
  oldTariffYear?: number;
}

export interface Estimate {
  /** The fastest first. */
  routes: PricedRoute[];
  fuelType: FuelType;
  price: UnitPrice;
  arePricesStale: boolean;
  source: RouteSource;
  isPartial: boolean;
  /** The router went over a crossing that is closed to the vehicle, and so may have missed its best way. */
  metBarredCrossing: boolean;
}

export type CostKind = ChargeLine['kind'] | 'fuel' | 'charging';

/** One line of the breakdown, in words. */
export interface BillRow {
  kind: CostKind;
  title: string;
  details: string[];
  amount: string;
  isUnknown: boolean;
}

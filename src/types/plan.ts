import type { Kurus, Pricing, RouteCost, WorthTaking } from './estimate';
import type { OwnPrices } from './fuel';
import type { Place } from './places';
import type { Charge, RouteFacts, RouteSource } from './routes';
import type { Geometry } from './tables';
import type { Outcome, TripFailure, TripOptions } from './trip';
import type { Vehicle } from './vehicles';

/** A toll or ferry that the driver has chosen to do without, on one leg. */
export interface Skip {
  leg: number;
  charge: Charge;
}

export interface TripRequest {
  /** The start, any stops, and the end. */
  waypoints: Place[];
  vehicle: Vehicle;
  options: TripOptions;
  ownPrices: OwnPrices;
  skips: Skip[];
  /** Lira. It decides only what Radar is asked first: a plan holds the routes for every value. */
  hourValue: number;
  time: Date;
}

/** What a router is asked. */
export interface LegRequest {
  from: Place;
  to: Place;
  skipped: Charge[];
  pricing: Pricing;
}

export interface LegRoutes {
  routes: RouteFacts[];
  /** A request failed or is still out, so the fastest route, or a cheaper one, may be missing. */
  mayLack?: 'fastest' | 'cheaper';
  /** Radar's routes by what it was asked, so that nothing is asked twice. */
  answers?: Map<string, RouteFacts[]>;
}

export interface Leg extends LegRequest, LegRoutes {
  /** Equal for two legs that a router would answer alike. */
  key: string;
}

/** Every route worth weighing for a trip, priced. */
export interface Plan extends Pick<LegRoutes, 'mayLack'> {
  source: RouteSource;
  legs: Leg[];
  pricing: Pricing;
  geometry: Geometry;
  /** The fastest first. */
  candidates: RouteCost[];
  /** The fastest first, and the cheapest last. */
  worthTaking: WorthTaking[];
  /** More routes may yet arrive. */
  isSearching: boolean;
  arePricesStale: boolean;
  /** The router went over a crossing that is closed to the vehicle, and so may have missed its best way. */
  metBarredCrossing: boolean;
}

export type Planning = Outcome<Plan, TripFailure>;

/** What a toll buys, against the best way without it. */
export interface TollWorth {
  minutesSaved: number;
  /** Below zero when the toll saves money too. Null when the other way has an unknown charge. */
  extraCost: Kurus | null;
  /** The trip without it, a route for each leg. Only the atlas can promise one. */
  without?: RouteFacts[];
}

/** Null where there is no way round the toll, and missing where the atlas cannot tell. */
export type Worth = TollWorth | null | undefined;

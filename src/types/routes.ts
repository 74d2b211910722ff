import type { LngLat } from './geo';

/** One instruction's worth of a route, as a router gives it. */
export interface Step {
  streetName?: string;
  metres: number;
  minutes: number;
  isFerry: boolean;
  start?: LngLat;
  end?: LngLat;
}

/** A priced road, crossing or ferry that a route uses. It holds no money. */
export type Charge =
  /** An end is missing when the route cannot be traced to a plaza there. */
  | { kind: 'ticket'; system: string; entry?: string; exit?: string; position?: LngLat }
  | { kind: 'crossing'; crossing: string }
  | { kind: 'linkFee'; name: string; position: LngLat }
  /** The router says that the route is tolled, and no toll was matched. */
  | { kind: 'unmatchedToll' }
  /** `line` is missing for a ferry that is not in the table. */
  | { kind: 'ferry'; line?: string; isFromB: boolean; position: LngLat };

/** What a route goes through, in order: found on a line by the matcher, or listed by the atlas. */
export type Passage =
  | { kind: 'section'; section: number; isEntryUntraced?: boolean; isExitUntraced?: boolean }
  | { kind: 'plaza'; system: string; plaza: string }
  /** The route left the motorway, so that the next section starts a new ticket. */
  | { kind: 'leave' }
  | Charge;

export interface PlacedPassage {
  /** Metres along the route. */
  at: number;
  passage: Passage;
}

export interface FoundRoute {
  /** With `seaKm` included. */
  km: number;
  seaKm: number;
  minutes: number;
  highwayShare: number;
  congestedShare: number;
  charges: Charge[];
  line: LngLat[];
}

export interface RouteFacts extends FoundRoute {
  id: string;
  /** Names of towns on the way, biggest first. */
  towns: string[];
}

export type RouteSource = 'atlas' | 'radar';

/** Every distinct route found for a trip. */
export interface RouteSet {
  source: RouteSource;
  /** The fastest first. */
  routes: RouteFacts[];
  /** `overlap[a][b]` is the share of route a that route b also drives. */
  overlap: number[][];
  /** A request failed, so a cheaper or faster route may be missing. */
  isPartial?: boolean;
}

export type TicketCharge = Extract<Charge, { kind: 'ticket' }>;

export type FerryCharge = Extract<Charge, { kind: 'ferry' }>;

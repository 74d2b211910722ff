import type { LngLat } from './geo';

export type TollClass = 1 | 2 | 3 | 4 | 5 | 6;

/** Lira by toll class, as published. A missing class has no known price. */
export type Fares = Partial<Record<TollClass, number>>;

export interface NightFares {
  hours: string;
  fares: Fares;
}

export interface Plaza {
  id: string;
  name: string;
  position?: LngLat;
}

/** A closed motorway, where a ticket runs from an entry plaza to an exit plaza. */
export interface TollSystem {
  id: string;
  road: string;
  isPrivate: boolean;
  validFrom: string;
  /** A ticket with exactly one end on the far side has this bridge's toll inside its price. */
  bridge?: { id: string; farSide: string[] };
  plazas: Plaza[];
  /** A row for each entry and a cell for each exit, in the order of `plazas`. "-" is no price. */
  fares: Record<TollClass, string[]>;
}

export interface Crossing {
  id: string;
  name: string;
  shortName: string;
  kind: 'bridge' | 'tunnel';
  position: LngLat;
  openTo: TollClass[];
  validFrom: string;
  fares: Fares;
  night?: NightFares;
}

/** A line across one carriageway, `reach` metres to each side and `offset` metres into its section. */
export type Gate = [lng: number, lat: number, bearing: number, reach: number, offset: number];

/** One direction of a tolled motorway between two neighbouring interchanges. */
export interface Section {
  system: string;
  from: string;
  to: string;
  /** The plazas of a ticket that starts, or ends, with this section. A junction has none. */
  entries: string[];
  exits: string[];
  metres: number;
  gates: Gate[];
}

/** One direction of an O-7 link road, which charges flat fees at points that are not known. */
export interface LinkRoad {
  name: string;
  gates: Gate[];
}

/** A plaza is passed within `reach` metres. Within `sureWithin` there is no other road to be on. */
export type Booth = [system: string, plaza: string, reach: number, sureWithin: number];

export interface GateTable {
  sections: Section[];
  linkRoads: LinkRoad[];
  booths: Booth[];
}

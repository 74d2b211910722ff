import type { LngLat } from './geo';
import type { Passage } from './routes';

/** Places are numbered: first the towns, in the order of places.json, then the atlas's own. */
export interface Link {
  from: number;
  to: number;
  /** Links to, from and along a tolled road or ferry run one way, and the rest both. */
  ways: number;
  metres: number;
  seconds: number;
  openRoadPercent: number;
  /** The numbers of the places that its line is drawn through, with spaces between. */
  drawnThrough: string;
  /** Its place in `passageLists`, where 0 is the empty list. */
  passages: number;
}

/** A column for each field, which is half the size of rows in Hermes bytecode. */
export type LinkColumns = { [Field in keyof Link]: Link[Field][] };

export interface AtlasTable extends LinkColumns {
  /** Motorway gates, crossings, ferry terminals, and the villages and plazas that lines are drawn through. */
  places: [name: string, lng: number, lat: number][];
  passageLists: Passage[][];
}

/** One direction of a link is an arc. The arcs of place p are first[p] to first[p + 1] - 1. */
export interface ArcTable {
  first: Int32Array;
  place: Int32Array;
  link: Int32Array;
}

export interface Atlas {
  positions: LngLat[];
  links: LinkColumns;
  passageLists: Passage[][];
  leaving: ArcTable;
  arriving: ArcTable;
  /** For each link, a bit for each kind of charge on it. */
  traits: Uint16Array;
  crossingTraits: Map<string, number>;
}

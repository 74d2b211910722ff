import type { LngLat } from './geo';
import type { Passage } from './routes';

/**
 * Places are numbered: first the towns, in the order of places.json, then the atlas's own. A link
 * with passages runs one way; any other runs both ways unless it meets a motorway.
 */
export type LinkRow = [
  from: number,
  to: number,
  ways: 1 | 2,
  km: number,
  minutes: number,
  openRoadPercent: number,
  drawnThrough: number[],
  passages?: Passage[],
];

export interface AtlasTable {
  /** Motorway gates, crossings, ferry terminals, and the villages and plazas that lines are drawn through. */
  places: [name: string, lng: number, lat: number][];
  links: LinkRow[];
}

/** One direction of each link is an arc. Arcs are held in flat arrays, grouped by the place that they leave. */
export interface Atlas {
  positions: LngLat[];
  links: LinkRow[];
  leaving: ArcTable;
  arriving: ArcTable;
  /** For each link, a bit for each kind of charge on it. */
  traits: Uint16Array;
  crossingTraits: Map<string, number>;
}

export interface ArcTable {
  /** The arcs of place p are first[p] to first[p + 1] - 1. */
  first: Int32Array;
  place: Int32Array;
  link: Int32Array;
}

export type LngLat = [lng: number, lat: number];

export type Bounds = [west: number, south: number, east: number, north: number];

/** A circle that a line can touch or, with a bearing, a gate that it must cross in that direction. */
export interface Checkpoint<Subject> {
  subject: Subject;
  position: LngLat;
  reach: number;
  bearing?: number;
}

export interface Hit<Subject> {
  subject: Subject;
  /** Metres along the line. */
  at: number;
  /** Metres between the line and the checkpoint. */
  gap: number;
}

/** A checkpoint with its trigonometry done. */
export interface GridEntry<Subject> extends Omit<Checkpoint<Subject>, 'bearing'> {
  lng: number;
  lat: number;
  /** A degree of longitude there, in degrees of latitude. */
  squeeze: number;
  isGate: boolean;
  /** A gate's direction, to multiply differences in degrees by. */
  aheadEast: number;
  aheadNorth: number;
}

export interface CheckpointGrid<Subject> {
  /** For each cell, its place in `buckets`. 0 is the empty bucket. */
  cells: Uint16Array;
  buckets: GridEntry<Subject>[][];
}

/** Positions sorted into a grid. Those of cell c are `members[first[c]]` to `members[first[c + 1] - 1]`. */
export interface PointIndex {
  lngs: Float64Array;
  lats: Float64Array;
  bounds: Bounds;
  cellsPerDegree: number;
  columns: number;
  first: Int32Array;
  members: Int32Array;
}

/** A line with the metres from its start to each of its points. */
export interface Track {
  line: LngLat[];
  metres: Float64Array;
  length: number;
}

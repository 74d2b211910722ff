import type { FerryLine } from './ferries';
import type { CheckpointGrid } from './geo';
import type { Crossing, Gantry, LinkRoad, Section, TollSystem } from './tolls';

/** `road` is a place in `sections` or `linkRoads`, and `index` a place in that road's gates. */
export interface GateLandmark {
  kind: 'sectionGate' | 'linkGate';
  road: number;
  index: number;
}

export interface BoothLandmark {
  kind: 'booth';
  system: string;
  plaza: string;
  sureWithin: number;
}

export interface TerminalLandmark {
  kind: 'terminal';
  line: FerryLine;
  isB: boolean;
}

export type Landmark = GateLandmark | BoothLandmark | TerminalLandmark | { kind: 'crossing'; id: string };

/** Where tolls and ferries are, indexed for matching. */
export interface TollMap {
  systems: Map<string, TollSystem>;
  /** Newer than the road map, so they have no gates and are not in the atlas. */
  unmappedSystems: TollSystem[];
  crossings: Map<string, Crossing>;
  gantries: Map<string, Gantry>;
  ferries: FerryLine[];
  sections: Section[];
  linkRoads: LinkRoad[];
  grid: CheckpointGrid<Landmark>;
}

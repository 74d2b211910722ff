import type { LngLat } from './geo';

export interface Terminal {
  name: string;
  position: LngLat;
}

export interface FerryLine {
  id: string;
  shortName: string;
  operator: string;
  a: Terminal;
  /** The island, on a line that sells return tickets. */
  b: Terminal;
  isInAtlas: boolean;
  isReturnTicket: boolean;
}

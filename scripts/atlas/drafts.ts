import type { LngLat } from '../../src/types/geo';
import { type Arc, metresOf, minutesOf } from '../roads/roadGraph';

/** A road's node, and the side streets between it and a town's centre. */
export interface Join {
  node: number;
  metres: number;
}

/** A place of the atlas that links start or end at. */
export interface Stop {
  /** A gate is only left or only reached by free roads, and a spot only starts or ends a trip. The others are driven through too. */
  kind: 'province' | 'town' | 'terminal' | 'signpost' | 'spot' | 'gateIn' | 'gateOut';
  name: string;
  position: LngLat;
  joins: Join[];
  /** A town's row in places.json. */
  rank?: number;
}

/** A link with the roads that it was measured on. */
export interface Draft {
  from: Stop;
  to: Stop;
  path: Arc[];
  /** Side streets, before and after the path. */
  streetMetres: [number, number];
  metres: number;
  minutes: number;
  /** Measured in the other direction, so its path is on the other carriageway. */
  isMirrored?: boolean;
  /** How many links it is a part of, once they are cut at signposts. */
  uses: number;
}

// Slow enough that a way through side streets is taken only where the road map has a gap.
const STREET_KMH = 25;

export const streetMinutes = (metres: number): number => (60 * metres) / 1000 / STREET_KMH;

export const isGate = ({ kind }: Stop): boolean => kind === 'gateIn' || kind === 'gateOut';

export function draftOf(from: Stop, to: Stop, path: Arc[], streetMetres: [number, number] = [0, 0]): Draft {
  const streets = streetMetres[0] + streetMetres[1];
  const [metres, minutes] = [metresOf(path) + streets, minutesOf(path) + streetMinutes(streets)];
  return { from, to, path, streetMetres, metres, minutes, uses: 1 };
}

/** What a way is chosen by: its minutes, plus this many for each kilometre's fuel. */
export const AIMS = {
  quick: 0,
  /** The typical car, with an hour worth about 250 ₺. */
  thrifty: 1.1,
};

export type Aim = keyof typeof AIMS;

export const costOf = ({ minutes, metres }: Pick<Draft, 'minutes' | 'metres'>, aim: Aim): number =>
  minutes + (AIMS[aim] * metres) / 1000;

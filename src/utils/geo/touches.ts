import type { GridEntry, LngLat } from '../../types/geo';
import { METRES_PER_DEGREE, metresBetween } from './distance';
import { nearestOnSegment } from './segment';

export interface Touch {
  /** How far through the stretch of line it is, from 0 to 1. */
  fraction: number;
  metres: number;
  isBackwards?: boolean;
}

/** Points closer than this add nothing but work: the chord between them is within 1.5 m of a 50 m bend. */
export const MIN_STEP_METRES = 24;

/** Where the line from point `first` to point `last` crosses a gate's line, if it ends on the other side. */
export function crossingOfGate(
  gate: GridEntry<unknown>,
  line: LngLat[],
  first: number,
  last: number,
): Touch | undefined {
  const { lng, lat, aheadEast, aheadNorth } = gate;
  let low = first;
  let high = last;
  // How far ahead of the gate a point is. It is written out, since with no JIT a call costs as much as the sum.
  let before = (line[low][0] - lng) * aheadEast + (line[low][1] - lat) * aheadNorth;
  let after = (line[high][0] - lng) * aheadEast + (line[high][1] - lat) * aheadNorth;
  if (before < 0 === after < 0) return undefined;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    const ahead = (line[middle][0] - lng) * aheadEast + (line[middle][1] - lat) * aheadNorth;
    if (ahead < 0 === before < 0) {
      low = middle;
      before = ahead;
    } else {
      high = middle;
      after = ahead;
    }
  }
  const a = line[low];
  const b = line[high];
  const part = before / (before - after);
  const east = (a[0] + part * (b[0] - a[0]) - lng) * gate.squeeze;
  const north = a[1] + part * (b[1] - a[1]) - lat;
  const metres = Math.sqrt(east * east + north * north) * METRES_PER_DEGREE;
  return { fraction: (low - first + part) / (last - first), metres, isBackwards: after < 0 };
}

/** Where the line from point `first` to point `last`, whose ends are `chord` metres apart, comes nearest to a circle's centre. */
export function nearestToCircle(
  circle: GridEntry<unknown>,
  line: LngLat[],
  first: number,
  last: number,
  chord: number,
): Touch {
  const whole = nearestOnSegment(circle.position, line[first], line[last]);
  if (last - first === 1 || chord < MIN_STEP_METRES || whole.metres > circle.reach + chord / 3) return whole;
  const middle = (first + last) >> 1;
  const early = nearestToCircle(circle, line, first, middle, metresBetween(line[first], line[middle]));
  const late = nearestToCircle(circle, line, middle, last, metresBetween(line[middle], line[last]));
  return early.metres <= late.metres
    ? { fraction: early.fraction / 2, metres: early.metres }
    : { fraction: (1 + late.fraction) / 2, metres: late.metres };
}

import type { Hit, LngLat, Checkpoint, CheckpointGrid } from '../../types/geo';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from './distance';
import { LOOK_AHEAD_METRES, checkpointsNear } from './checkpointGrid';
import { nearestOnSegment, pointBetween } from './segment';

interface Touch {
  fraction: number;
  metres: number;
  isBackwards?: boolean;
}

/** A shaky line crosses a gate to and fro, so `forwards` counts the crossings that are not undone. */
type Pass<Subject> = Hit<Subject> & { lastAt: number; forwards: number };

// Touches of one checkpoint this close together along the line are one pass.
const SAME_PASS_METRES = 300;
// Points closer than this add nothing but work: the chord between them is within 1.5 m of a 50 m bend.
const MIN_STEP_METRES = 24;

function crossingOfGate(position: LngLat, bearing: number, a: LngLat, b: LngLat): Touch | undefined {
  const squeeze = Math.cos(position[1] * RADIANS_PER_DEGREE);
  const aheadEast = Math.sin(bearing * RADIANS_PER_DEGREE) * squeeze;
  const aheadNorth = Math.cos(bearing * RADIANS_PER_DEGREE);
  const before = (a[0] - position[0]) * aheadEast + (a[1] - position[1]) * aheadNorth;
  const after = (b[0] - position[0]) * aheadEast + (b[1] - position[1]) * aheadNorth;
  if (before < 0 === after < 0) return undefined;
  const fraction = before / (before - after);
  const east = (a[0] + fraction * (b[0] - a[0]) - position[0]) * squeeze;
  const north = a[1] + fraction * (b[1] - a[1]) - position[1];
  const metres = Math.sqrt(east * east + north * north) * METRES_PER_DEGREE;
  return { fraction, metres, isBackwards: after < 0 };
}

function passRecorder<Subject>() {
  const passes: Pass<Subject>[] = [];
  const latest = new Map<Checkpoint<Subject>, Pass<Subject>>();

  function record(checkpoint: Checkpoint<Subject>, touch: Touch, start: number, metres: number) {
    const at = start + touch.fraction * metres;
    let pass = latest.get(checkpoint);
    if (!pass || start - pass.lastAt > SAME_PASS_METRES) {
      pass = { subject: checkpoint.subject, at, gap: touch.metres, lastAt: at, forwards: 0 };
      passes.push(pass);
      latest.set(checkpoint, pass);
    } else if (touch.metres < pass.gap) {
      pass.at = at;
      pass.gap = touch.metres;
    }
    pass.lastAt = at;
    pass.forwards += touch.isBackwards ? -1 : 1;
  }
  return { passes, record };
}

/**
 * Walks the line once and gives its length and each pass of a checkpoint, in travel order. Each look at
 * the grid also tells how far off the nearest checkpoint is, and the walk goes that far before the next.
 */
export function scanLine<Subject>(
  grid: CheckpointGrid<Subject>,
  line: LngLat[],
): { hits: Hit<Subject>[]; length: number } {
  const { passes, record } = passRecorder<Subject>();
  const { sqrt } = Math;

  /** Tests a segment of at most LOOK_AHEAD_METRES, and gives the clear way from its start. */
  function look(a: LngLat, b: LngLat, start: number, metres: number, metresPerLng: number): number {
    const checkpoints = checkpointsNear(grid, a);
    let clear = LOOK_AHEAD_METRES;
    for (let index = 0; index < checkpoints.length; index++) {
      const checkpoint = checkpoints[index];
      const { position, bearing, reach } = checkpoint;
      const east = (position[0] - a[0]) * metresPerLng;
      const north = (position[1] - a[1]) * METRES_PER_DEGREE;
      const gap = sqrt(east * east + north * north) - reach;
      if (gap < clear) clear = gap;
      if (gap > metres) continue;
      const touch =
        bearing === undefined ? nearestOnSegment(position, a, b) : crossingOfGate(position, bearing, a, b);
      if (touch && touch.metres <= reach) record(checkpoint, touch, start, metres);
    }
    return clear;
  }

  let a = line[0];
  let length = 0;
  let clearUntil = 0;
  let metresPerLng = METRES_PER_DEGREE * Math.cos(a[1] * RADIANS_PER_DEGREE);
  for (let index = 1, last = line.length - 1; index <= last; index++) {
    const b = line[index];
    const east = (b[0] - a[0]) * metresPerLng;
    const north = (b[1] - a[1]) * METRES_PER_DEGREE;
    const squared = east * east + north * north;
    if (squared < MIN_STEP_METRES * MIN_STEP_METRES && index < last) continue;
    const metres = sqrt(squared);

    if (length + metres >= clearUntil) {
      const pieces = Math.ceil(metres / LOOK_AHEAD_METRES);
      let from = a;
      for (let piece = 1; piece <= pieces; piece++) {
        const to = piece === pieces ? b : pointBetween(a, b, piece / pieces);
        const start = length + (metres * (piece - 1)) / pieces;
        clearUntil = start + look(from, to, start, metres / pieces, metresPerLng);
        from = to;
      }
      metresPerLng = METRES_PER_DEGREE * Math.cos(b[1] * RADIANS_PER_DEGREE);
    }
    length += metres;
    a = b;
  }
  return {
    hits: passes.filter(pass => pass.forwards > 0).sort((first, second) => first.at - second.at),
    length,
  };
}

import type { Bounds, Checkpoint, CheckpointGrid, GridEntry, LngLat } from '../../types/geo';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from './distance';

const [WEST, SOUTH, EAST, NORTH]: Bounds = [25, 35, 46, 43];
const CELLS_PER_DEGREE = 50;
const COLUMNS = (EAST - WEST) * CELLS_PER_DEGREE;
const ROWS = (NORTH - SOUTH) * CELLS_PER_DEGREE;

/** A checkpoint is listed in every cell within this distance of its reach. */
export const LOOK_AHEAD_METRES = 1000;

const columnOf = (lng: number) => Math.floor((lng - WEST) * CELLS_PER_DEGREE);
const rowOf = (lat: number) => Math.floor((lat - SOUTH) * CELLS_PER_DEGREE);

export function buildCheckpointGrid<Subject>(checkpoints: Checkpoint<Subject>[]): CheckpointGrid<Subject> {
  const cells = new Uint16Array(COLUMNS * ROWS);
  const buckets: GridEntry<Subject>[][] = [[]];
  for (const { subject, position, reach, bearing } of checkpoints) {
    const [lng, lat] = position;
    const squeeze = Math.cos(lat * RADIANS_PER_DEGREE);
    const angle = (bearing ?? 0) * RADIANS_PER_DEGREE;
    const [aheadEast, aheadNorth] = [Math.sin(angle) * squeeze, Math.cos(angle)];
    const isGate = bearing !== undefined;
    const entry = { subject, position, reach, lng, lat, squeeze, isGate, aheadEast, aheadNorth };
    const halfHeight = (reach + LOOK_AHEAD_METRES) / METRES_PER_DEGREE;
    const halfWidth = halfHeight / squeeze;
    const [firstColumn, lastColumn, lastRow] = [
      columnOf(lng - halfWidth),
      columnOf(lng + halfWidth),
      rowOf(lat + halfHeight),
    ];
    for (let row = rowOf(lat - halfHeight); row <= lastRow; row++) {
      for (let cell = row * COLUMNS + firstColumn; cell <= row * COLUMNS + lastColumn; cell++) {
        if (!cells[cell]) cells[cell] = buckets.push([]) - 1;
        buckets[cells[cell]].push(entry);
      }
    }
  }
  return { cells, buckets };
}

/** Every checkpoint that a line from this point can touch within LOOK_AHEAD_METRES, and some more. */
export function checkpointsNear<Subject>(
  { cells, buckets }: CheckpointGrid<Subject>,
  point: LngLat,
): GridEntry<Subject>[] {
  const column = ((point[0] - WEST) * CELLS_PER_DEGREE) | 0;
  const row = ((point[1] - SOUTH) * CELLS_PER_DEGREE) | 0;
  return buckets[
    column >= 0 && column < COLUMNS && row >= 0 && row < ROWS ? cells[row * COLUMNS + column] : 0
  ];
}

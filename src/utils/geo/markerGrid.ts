import type { Bounds, Hit, LngLat, Marker, MarkerGrid } from '../../types/geo';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from './distance';
import { nearestOnSegment } from './segment';

const [WEST, SOUTH, EAST, NORTH]: Bounds = [25, 35, 46, 43];
const CELLS_PER_DEGREE = 100;
const COLUMNS = (EAST - WEST) * CELLS_PER_DEGREE;
const ROWS = (NORTH - SOUTH) * CELLS_PER_DEGREE;
// Touches of one marker this close together along the line are one pass.
const SAME_PASS_METRES = 300;

const columnOf = (lng: number) => Math.floor((lng - WEST) * CELLS_PER_DEGREE);
const rowOf = (lat: number) => Math.floor((lat - SOUTH) * CELLS_PER_DEGREE);

export function buildMarkerGrid<Subject>(markers: Marker<Subject>[]): MarkerGrid<Subject> {
  const cells = new Uint16Array(COLUMNS * ROWS);
  const buckets: Marker<Subject>[][] = [[]];
  for (const marker of markers) {
    const [lng, lat] = marker.position;
    const halfHeight = marker.reach / METRES_PER_DEGREE;
    const halfWidth = halfHeight / Math.cos(lat * RADIANS_PER_DEGREE);
    for (let row = rowOf(lat - halfHeight); row <= rowOf(lat + halfHeight); row++) {
      for (let column = columnOf(lng - halfWidth); column <= columnOf(lng + halfWidth); column++) {
        const cell = row * COLUMNS + column;
        if (!cells[cell]) cells[cell] = buckets.push([]) - 1;
        buckets[cells[cell]].push(marker);
      }
    }
  }
  return { cells, buckets };
}

interface Touch {
  fraction: number;
  metres: number;
  isBackwards?: boolean;
}

function crossingOfGate(position: LngLat, bearing: number, a: LngLat, b: LngLat): Touch | undefined {
  const squeeze = Math.cos(position[1] * RADIANS_PER_DEGREE);
  const aheadEast = Math.sin(bearing * RADIANS_PER_DEGREE);
  const aheadNorth = Math.cos(bearing * RADIANS_PER_DEGREE);
  const before = (a[0] - position[0]) * squeeze * aheadEast + (a[1] - position[1]) * aheadNorth;
  const after = (b[0] - position[0]) * squeeze * aheadEast + (b[1] - position[1]) * aheadNorth;
  if (before < 0 === after < 0) return undefined;
  const fraction = before / (before - after);
  const east = (a[0] + fraction * (b[0] - a[0]) - position[0]) * squeeze;
  const north = a[1] + fraction * (b[1] - a[1]) - position[1];
  const metres = Math.sqrt(east * east + north * north) * METRES_PER_DEGREE;
  return { fraction, metres, isBackwards: after < 0 };
}

/** Walks the line once and gives its length and each pass of a marker, in travel order. */
export function scanLine<Subject>(
  { cells, buckets }: MarkerGrid<Subject>,
  line: LngLat[],
): { hits: Hit<Subject>[]; length: number } {
  // A shaky line crosses a gate to and fro, so `forwards` counts the crossings that are not undone.
  type Pass = Hit<Subject> & { lastAt: number; forwards: number; lastEnd?: LngLat };
  const passes: Pass[] = [];
  const latest = new Map<Marker<Subject>, Pass>();

  function testBucket(bucket: number, a: LngLat, b: LngLat, start: number, metres: number) {
    const markers = buckets[bucket];
    for (let index = 0; index < markers.length; index++) {
      const marker = markers[index];
      const { position, bearing, reach } = marker;
      // Most segments of a marker's cell are nowhere near it.
      const band = (reach + metres) / METRES_PER_DEGREE;
      const north = a[1] - position[1];
      const east = (a[0] - position[0]) * 0.7;
      if (north > band || north < -band || east > band || east < -band) continue;

      const touch: Touch | undefined =
        bearing === undefined ? nearestOnSegment(position, a, b) : crossingOfGate(position, bearing, a, b);
      if (!touch || touch.metres > reach) continue;
      const at = start + touch.fraction * metres;
      let pass = latest.get(marker);
      // A marker that spans two cells meets the same segment twice.
      if (pass?.lastEnd === b) continue;
      if (!pass || start - pass.lastAt > SAME_PASS_METRES) {
        pass = { subject: marker.subject, at, gap: touch.metres, lastAt: at, forwards: 0 };
        passes.push(pass);
        latest.set(marker, pass);
      } else if (touch.metres < pass.gap) {
        pass.at = at;
        pass.gap = touch.metres;
      }
      pass.lastAt = at;
      pass.lastEnd = b;
      pass.forwards += touch.isBackwards ? -1 : 1;
    }
  }

  const bucketAt = (column: number, row: number) =>
    column >= 0 && column < COLUMNS && row >= 0 && row < ROWS ? cells[row * COLUMNS + column] : 0;

  /** Column by column, so that a long segment costs its length and not the area of its box. */
  function testCellsUnder(a: LngLat, b: LngLat, start: number, metres: number) {
    const left = a[0] < b[0] ? a : b;
    const right = left === a ? b : a;
    const lastColumn = columnOf(right[0]);
    let lat = left[1];
    for (let column = columnOf(left[0]); column <= lastColumn; column++) {
      const edge = WEST + (column + 1) / CELLS_PER_DEGREE;
      const nextLat =
        column === lastColumn
          ? right[1]
          : left[1] + ((edge - left[0]) * (right[1] - left[1])) / (right[0] - left[0]);
      const lastRow = rowOf(lat > nextLat ? lat : nextLat);
      for (let row = rowOf(lat > nextLat ? nextLat : lat); row <= lastRow; row++) {
        const bucket = bucketAt(column, row);
        if (bucket) testBucket(bucket, a, b, start, metres);
      }
      lat = nextLat;
    }
  }

  const { sqrt } = Math;
  let length = 0;
  let a = line[0];
  // The cell that the line is in. Most segments stay inside it, and need no look-up.
  let [west, south, east, north, bucket] = [0, 0, 0, 0, 0];
  let metresPerLng = 0;
  for (let index = 1; index < line.length; index++) {
    const b = line[index];
    const lng = b[0];
    const lat = b[1];
    const staysInCell = lng >= west && lng < east && lat >= south && lat < north;
    if (!staysInCell) {
      const column = columnOf(lng);
      const row = rowOf(lat);
      west = WEST + column / CELLS_PER_DEGREE;
      east = west + 1 / CELLS_PER_DEGREE;
      south = SOUTH + row / CELLS_PER_DEGREE;
      north = south + 1 / CELLS_PER_DEGREE;
      bucket = bucketAt(column, row);
      metresPerLng = METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
    }
    const stepEast = (lng - a[0]) * metresPerLng;
    const stepNorth = (lat - a[1]) * METRES_PER_DEGREE;
    const metres = sqrt(stepEast * stepEast + stepNorth * stepNorth);
    if (!staysInCell) testCellsUnder(a, b, length, metres);
    else if (bucket) testBucket(bucket, a, b, length, metres);
    length += metres;
    a = b;
  }
  return {
    hits: passes.filter(pass => pass.forwards > 0).sort((first, second) => first.at - second.at),
    length,
  };
}

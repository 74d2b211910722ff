import Flatbush from 'flatbush';
import type { LngLat } from '../../src/types/geo';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../../src/utils/geo/distance';
import { nearestOnSegment } from '../../src/utils/geo/segment';
import { type Arc, arcs, pointsOf } from './roadGraph';

export interface NearbyRoad {
  arc: Arc;
  metres: number;
  bearing: number;
}

export function bearingOf(a: LngLat, b: LngLat): number {
  const east = (b[0] - a[0]) * Math.cos(a[1] * RADIANS_PER_DEGREE);
  return (Math.atan2(east, b[1] - a[1]) / RADIANS_PER_DEGREE + 360) % 360;
}

const lines = arcs.map(pointsOf);
const index = new Flatbush(arcs.length);
for (const line of lines) {
  const [lngs, lats] = [line.map(point => point[0]), line.map(point => point[1])];
  index.add(Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats));
}
index.finish();

/** Every piece of road within the radius, nearest first. */
export function roadsNear(point: LngLat, radius: number): NearbyRoad[] {
  const margin = (1.5 * radius) / METRES_PER_DEGREE;
  const found: NearbyRoad[] = [];
  for (const id of index.search(point[0] - margin, point[1] - margin, point[0] + margin, point[1] + margin)) {
    const line = lines[id];
    for (let at = 1; at < line.length; at++) {
      const { metres } = nearestOnSegment(point, line[at - 1], line[at]);
      if (metres <= radius) found.push({ arc: arcs[id], metres, bearing: bearingOf(line[at - 1], line[at]) });
    }
  }
  return found.sort((a, b) => a.metres - b.metres);
}

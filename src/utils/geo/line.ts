import type { Bounds, LngLat } from '../../types/geo';
import { metresBetween } from './distance';
import { pointBetween } from './segment';

export function pointAlong(line: LngLat[], metres: number): LngLat {
  let left = metres;
  for (let index = 1; index < line.length; index++) {
    const step = metresBetween(line[index - 1], line[index]);
    if (left < step) return pointBetween(line[index - 1], line[index], left / step);
    left -= step;
  }
  return line[line.length - 1];
}

export function boundsOf(line: LngLat[]): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < line.length; index++) {
    const point = line[index];
    if (point[0] < west) west = point[0];
    if (point[0] > east) east = point[0];
    if (point[1] < south) south = point[1];
    if (point[1] > north) north = point[1];
  }
  return [west, south, east, north];
}

/** By the even-odd rule. The ring need not repeat its first point. */
export function isInsideRing([lng, lat]: LngLat, ring: LngLat[]): boolean {
  let isInside = false;
  for (let index = 0, previous = ring.length - 1; index < ring.length; previous = index++) {
    const a = ring[index];
    const b = ring[previous];
    if (a[1] > lat !== b[1] > lat && lng < a[0] + ((b[0] - a[0]) * (lat - a[1])) / (b[1] - a[1])) {
      isInside = !isInside;
    }
  }
  return isInside;
}

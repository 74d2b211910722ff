import type { LngLat } from '../src/types/geo';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../src/utils/geo/distance';
import { pointBetween } from '../src/utils/geo/segment';

export const moved = ([lng, lat]: LngLat, metres: number, bearing: number): LngLat => [
  lng +
    (metres * Math.sin(bearing * RADIANS_PER_DEGREE)) /
      METRES_PER_DEGREE /
      Math.cos(lat * RADIANS_PER_DEGREE),
  lat + (metres * Math.cos(bearing * RADIANS_PER_DEGREE)) / METRES_PER_DEGREE,
];

export const shaken = (line: LngLat[], metres: number, random: () => number): LngLat[] =>
  line.map(point => moved(point, metres, 360 * random()));

export const thinned = (line: LngLat[], keepEvery: number): LngLat[] =>
  line.filter((_, index) => index % keepEvery === 0 || index === line.length - 1);

export const densified = (line: LngLat[], times: number): LngLat[] =>
  line.flatMap((point, index) =>
    index
      ? Array.from({ length: times }, (_, step) => pointBetween(line[index - 1], point, (step + 1) / times))
      : [point],
  );

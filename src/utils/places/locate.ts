import type { LngLat } from '../../types/geo';
import type { Gazetteer, Place, Town } from '../../types/places';
import { RADIANS_PER_DEGREE, metresBetween } from '../geo/distance';
import { isInsideRing } from '../geo/line';
import { isCarFree, isInEurope } from './regions';

// The outline is coarse: quays, headlands and small islands lie outside it.
const SHORE_METRES = 6000;

export const positionOf = ({ lng, lat }: Pick<Place, 'lng' | 'lat'>): LngLat => [lng, lat];

/** On the point's own side of the straits: the town across the water is a toll away. */
export function nearestTown(point: LngLat, { towns }: Gazetteer): Town {
  const [isEuropean, isOnAdalar] = [isInEurope(point), isCarFree(point)];
  const squeeze = Math.cos(point[1] * RADIANS_PER_DEGREE);
  let [nearest, least] = [towns[0], Infinity];
  for (let index = 0; index < towns.length && least > 0; index++) {
    const town = towns[index];
    const east = (town.lng - point[0]) * squeeze;
    const north = town.lat - point[1];
    const squared = east * east + north * north;
    if (
      squared < least &&
      isInEurope(positionOf(town)) === isEuropean &&
      isCarFree(positionOf(town)) === isOnAdalar
    ) {
      nearest = town;
      least = squared;
    }
  }
  return nearest;
}

export function isInTurkey(point: LngLat, gazetteer: Gazetteer): boolean {
  const isNear = (other: LngLat) => metresBetween(point, other) < SHORE_METRES;
  return (
    isNear(positionOf(nearestTown(point, gazetteer))) ||
    gazetteer.outline.some(ring => isInsideRing(point, ring) || ring.some(isNear))
  );
}

/** A place for any position. Its province is that of the nearest town. */
export function placeAt(point: LngLat, label: string, gazetteer: Gazetteer): Place {
  const town = nearestTown(point, gazetteer);
  const detail = town.kind === 'province' ? town.label : `${town.label}, ${town.detail}`;
  return { label, detail, lng: point[0], lat: point[1], cityCode: town.cityCode };
}

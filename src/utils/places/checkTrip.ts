import type { Gazetteer, Place } from '../../types/places';
import type { PlaceFailure } from '../../types/trip';
import { metresBetween } from '../geo/distance';
import { isInTurkey, positionOf } from './locate';
import { isCarFree } from './regions';

const MIN_TRIP_METRES = 1000;

const areTooClose = (a: Place, b: Place): boolean =>
  metresBetween(positionOf(a), positionOf(b)) <= MIN_TRIP_METRES;

/** Why no router should be asked for this trip, if there is a reason. */
export function checkTrip(from: Place, to: Place, gazetteer: Gazetteer): PlaceFailure | undefined {
  const ends = [from, to].map(positionOf);
  if (!ends.every(point => isInTurkey(point, gazetteer))) return 'outsideTurkey';
  if (areTooClose(from, to)) return 'samePlace';
  return ends.some(isCarFree) ? 'carFree' : undefined;
}

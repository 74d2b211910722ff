import type { Stop } from '../../types/journey';
import type { Call, RouteFacts } from '../../types/routes';
import type { Geometry } from '../../types/tables';
import { approachOf, approachSeconds } from '../atlas/approaches';
import { findAlong } from '../geo/findAlong';
import { indexPoints } from '../geo/pointIndex';
import { positionAt } from '../geo/track';
import { sumBy } from '../lists/lists';
import { positionOf } from '../places/locate';
import { BESIDE_METRES, courseOf } from './course';

/**
 * The route with its wayside stops, or nothing unless it passes them all in order. A service area must be
 * passed on a ticket, and adds no driving. Any other must be passed off one, and adds the way there and back.
 */
export function callAt(facts: RouteFacts, stops: Stop[] = [], geometry: Geometry): RouteFacts | undefined {
  const direct = facts.direct ?? facts;
  if (!stops.length) return direct;
  const course = courseOf(direct, geometry);
  const positions = stops.map(({ place }) => positionOf(place));
  const hits = findAlong(indexPoints(positions), course.track, BESIDE_METRES);
  const isServiceArea = (index: number) => stops[index].wayside === 'serviceArea';
  const fits = stops.every(
    (_, index) =>
      hits[index]?.subject === index &&
      isServiceArea(index) === (course.motorwayAt(hits[index].at) !== undefined),
  );
  if (!fits) return undefined;

  const sideTrips = hits.map(({ at }, index) =>
    isServiceArea(index) ? 0 : approachOf(0, positionAt(course.track, at), positions[index]).metres,
  );
  const extraKm = (2 * sumBy(sideTrips, metres => metres)) / 1000;
  const calls = hits.map(({ at }, index): Call => ({
    at,
    position: positions[index],
    reached: course.kmAt(at) / direct.km,
  }));
  const landKm = direct.km - direct.seaKm;
  return {
    ...{ ...direct, direct, calls },
    id: `${direct.id}-via-${positions.join('-')}`,
    km: direct.km + extraKm,
    approximateKm: (direct.approximateKm ?? 0) + extraKm,
    minutes: direct.minutes + (2 * sumBy(sideTrips, approachSeconds)) / 60,
    highwayShare: extraKm ? (direct.highwayShare * landKm) / (landKm + extraKm) : direct.highwayShare,
  };
}

export const routesCallingAt = (routes: RouteFacts[], stops: Stop[] | undefined, geometry: Geometry) =>
  stops ? routes.flatMap(facts => callAt(facts, stops, geometry) ?? []) : routes;

/** The first of a leg's wayside stops that no route can call at, after those before it. */
export const strayStop = (routes: RouteFacts[], stops: Stop[] = [], geometry: Geometry): Stop | undefined =>
  stops.find((_, index) => !routes.some(facts => callAt(facts, stops.slice(0, index + 1), geometry)));

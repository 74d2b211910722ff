import type { PassedPlace, RoadsideList } from '../../types/along';
import type { RouteCost } from '../../types/estimate';
import type { Hit, LngLat } from '../../types/geo';
import type { Geometry } from '../../types/tables';
import { findAlong } from '../geo/findAlong';
import { indexPoints } from '../geo/pointIndex';
import { positionAt } from '../geo/track';
import { remembered } from '../lists/remembered';
import { BESIDE_METRES, type Course, coursesOf } from './course';

/** A list's positions are whole numbers of these. */
export const UNITS_A_DEGREE = 1e5;

// A forecourt on the driver's side, this close to the carriageway, is seldom on any other road.
const SERVICE_AREA_METRES = 100;
// One that the data names can be wide, or across a footbridge.
const NAMED_SERVICE_AREA_METRES = 600;
const HEADING_METRES = 100;

const prepare = remembered(({ lng, lat, serviceAreas }: RoadsideList) => ({
  index: indexPoints(lng.map((east, row): LngLat => [east / UNITS_A_DEGREE, lat[row] / UNITS_A_DEGREE])),
  serviceAreas: new Set(serviceAreas),
}));

function isOnTheRight([lng, lat]: LngLat, { track }: Course, at: number): boolean {
  const [a, b] = [positionAt(track, at - HEADING_METRES), positionAt(track, at + HEADING_METRES)];
  return (b[0] - a[0]) * (lat - a[1]) < (b[1] - a[1]) * (lng - a[0]);
}

function accessOf(position: LngLat, { at, gap }: Hit<number>, isNamed: boolean, course: Course) {
  if (course.motorwayAt(at) === undefined) return 'openRoad';
  const isServiceArea = course.isCoarse
    ? isNamed
    : isNamed
      ? gap <= NAMED_SERVICE_AREA_METRES
      : gap <= SERVICE_AREA_METRES && isOnTheRight(position, course, at);
  return isServiceArea ? 'serviceArea' : 'offMotorway';
}

/** The listed places within 2 km of a route, in travel order. One that is passed twice is there twice. */
export function placesAlong(list: RoadsideList, { legs }: Pick<RouteCost, 'legs'>, geometry: Geometry) {
  const { index, serviceAreas } = prepare(list);
  const passed: PassedPlace[] = [];
  const lastPassed = new Map<number, number>();
  coursesOf(legs, geometry).forEach(({ course, kmBefore }, leg) => {
    for (const hit of findAlong(index, course.track, BESIDE_METRES)) {
      const { subject: row, at, gap } = hit;
      const km = kmBefore + course.kmAt(at);
      // Beside a stop, both of its legs come near the same places.
      if (1000 * (km - (lastPassed.get(row) ?? -Infinity)) < 2 * BESIDE_METRES) continue;
      lastPassed.set(row, km);
      const position: LngLat = [index.lngs[row], index.lats[row]];
      passed.push({
        leg,
        at,
        km,
        row,
        gap,
        position,
        key: `${leg}/${row}`,
        kind: list.kind,
        name: list.name[row],
        brand: list.brands[list.brand[row]],
        cityCode: String(list.province[row]).padStart(2, '0'),
        access: accessOf(position, hit, serviceAreas.has(row), course),
      });
    }
  });
  return passed;
}

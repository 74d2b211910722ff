import { namesMotorway } from '../routes/roadKinds';
import type { Course } from './course';

const STATE_ROAD = /(?:^|[\s;,/(])(?:D[-. ]?(\d{3})|(\d{3})-\d\d)(?!\d)/gi;
const MOTORWAY = /(?:^|[\s;,/(])O[- ]?(\d{1,2})(?!\d)/gi;
const PROVINCIAL_ROAD = /(?:^|[\s;,/(])(\d\d-\d\d)(?!\d)/g;

/** The road numbers in a name, each spelt one way: "D650", "O-4" or "08-05". */
export const roadNumbersIn = (name: string): string[] => [
  ...Array.from(name.matchAll(STATE_ROAD), ([, road, section]) => `D${road ?? section}`),
  ...Array.from(name.matchAll(MOTORWAY), ([, road]) => `O-${Number(road)}`),
  ...Array.from(name.matchAll(PROVINCIAL_ROAD), ([, road]) => road),
];

const isMotorway = (number: string) => number.startsWith('O');
const isProvincial = (number: string) => /^\d/.test(number);

/** False only where the route is known to be on another road than these. */
export function mayBeOn(roads: string[], course: Course, at: number): boolean {
  const wanted = roads.flatMap(roadNumbersIn);
  if (!wanted.length) return true;
  const street = course.streetAt(at);
  const named = roadNumbersIn(`${street};${course.motorwayAt(at) ?? ''}`);
  if (named.length) return named.some(number => wanted.includes(number));
  if (namesMotorway(street)) return wanted.some(isMotorway);
  const { mayBeMotorway, mayBeSideRoad } = course.roadAt(at);
  return wanted.some(number => (isMotorway(number) ? mayBeMotorway : !isProvincial(number) || mayBeSideRoad));
}

import type { FastRoads } from '../../types/routes';
import type { Body } from '../../types/tolls';

/** Turkey's limits in km/h, on a motorway and on a divided road. Other vehicles keep a car's time. */
const LIMITS: Partial<Record<Body, Record<keyof FastRoads, number>>> = {
  truck: { motorway: 90, other: 85 },
  bus: { motorway: 100, other: 90 },
};

export const LOWEST_LIMIT_KMH = 85;

/** How much longer than a car the vehicle takes over these roads. */
export function extraMinutes({ motorway, other }: FastRoads, body: Body): number {
  const limits = LIMITS[body];
  if (!limits) return 0;
  return (
    Math.max(0, (60 * motorway.km) / limits.motorway - motorway.minutes) +
    Math.max(0, (60 * other.km) / limits.other - other.minutes)
  );
}

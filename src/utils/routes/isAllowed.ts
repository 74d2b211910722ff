import type { LegRequest } from '../../types/plan';
import type { FoundRoute } from '../../types/routes';
import { usesAny, usesFerry } from '../tolls/sharesRoad';

/** Whether these charges keep clear of everything that the driver has ruled out. */
export const isAllowed = (
  { charges }: Pick<FoundRoute, 'charges'>,
  { skipped, pricing }: LegRequest,
): boolean => !(pricing.options.avoidFerries && usesFerry(charges)) && !usesAny(charges, skipped);

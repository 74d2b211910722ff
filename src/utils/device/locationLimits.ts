import type { LngLat } from '../../types/geo';
import type { Outcome } from '../../types/trip';

export type LocationFailure = 'denied' | 'unavailable';

export type PositionOutcome = Outcome<LngLat, LocationFailure>;

/** In milliseconds. */
export const LOCATION_LIMITS = { timeout: 15_000, maximumAge: 120_000 };

import type { LngLat } from '../../types/geo';
import { field } from '../text/json';

export function positionIn(value: unknown): LngLat | undefined {
  const [lng, lat] = [field(value, 'longitude'), field(value, 'latitude')];
  return typeof lng === 'number' && typeof lat === 'number' ? [lng, lat] : undefined;
}

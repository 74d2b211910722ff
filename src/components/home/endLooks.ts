import type { ColorRole } from '../../theme/colors';
import type { TripEnd } from '../../types/trip';
import type { IconName } from '../base/Icon';

export const END_LOOKS: Record<TripEnd, { name: IconName; color: ColorRole }> = {
  from: { name: 'circle-double', color: 'quiet' },
  to: { name: 'map-marker', color: 'accent' },
};

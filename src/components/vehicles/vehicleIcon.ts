import type { Vehicle } from '../../types/vehicles';
import type { IconName } from '../base/Icon';

export function vehicleIcon({ tollClass, fuelType }: Pick<Vehicle, 'tollClass' | 'fuelType'>): IconName {
  if (tollClass === 6) return 'motorbike';
  if (tollClass > 1) return tollClass === 2 ? 'van-utility' : 'truck-outline';
  return fuelType === 'electric' ? 'car-electric-outline' : 'car-outline';
}

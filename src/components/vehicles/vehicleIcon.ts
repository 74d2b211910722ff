import type { Body } from '../../types/tolls';
import type { Vehicle } from '../../types/vehicles';
import type { IconName } from '../base/Icon';

const ICONS: Record<Body, IconName> = {
  car: 'car-outline',
  van: 'van-utility',
  towing: 'caravan',
  truck: 'truck-outline',
  bus: 'bus',
  motorcycle: 'motorbike',
};

export const vehicleIcon = ({ body, fuelType }: Pick<Vehicle, 'body' | 'fuelType'>): IconName =>
  body === 'car' && fuelType === 'electric' ? 'car-electric-outline' : ICONS[body];

import { useMemo } from 'react';
import type { NamedVehicle } from '../../types/vehicles';
import { namedVehicle } from '../../utils/vehicles/names';
import { useGarage, vehicleInUseOf } from './useGarage';

export function useVehicleInUse(): NamedVehicle {
  const vehicles = useGarage(garage => garage.vehicles);
  const saved = useGarage(vehicleInUseOf);
  return useMemo(() => namedVehicle(vehicles, saved), [vehicles, saved]);
}

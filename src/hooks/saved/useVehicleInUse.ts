import type { Vehicle } from '../../types/vehicles';
import { t } from '../../utils/i18n/translate';
import { TYPICAL_CAR } from '../../utils/vehicles/figures';
import { useGarage, vehicleInUseOf } from './useGarage';

export function useVehicleInUse(): { vehicle: Vehicle; name: string } {
  const saved = useGarage(vehicleInUseOf);
  return { vehicle: saved ?? TYPICAL_CAR, name: saved?.nickname ?? t('home.typicalCar') };
}

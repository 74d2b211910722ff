import type { Vehicle } from '../../types/vehicles';
import { t } from '../../utils/i18n/translate';
import { TYPICAL_CAR } from '../../utils/vehicles/figures';
import { nameIn } from '../../utils/vehicles/names';
import { useGarage, vehicleInUseOf } from './useGarage';

export function useVehicleInUse(): { vehicle: Vehicle; name: string } {
  const saved = useGarage(vehicleInUseOf);
  const name = useGarage(({ vehicles }) => saved && nameIn(vehicles, saved));
  return { vehicle: saved ?? TYPICAL_CAR, name: name ?? t('home.typicalCar') };
}

import type { CatalogueRow } from '../../types/catalogue';
import type { GarageVehicle, NamedVehicle, VehicleDetails } from '../../types/vehicles';
import { t } from '../i18n/translate';
import { TYPICAL_CAR } from './figures';

/** Make and model, with as much more as it takes to differ from the cars in the garage. */
export function suggestedName({ make, model, year }: CatalogueRow, garage: VehicleDetails[]): string {
  const names = [`${make} ${model}`, `${make} ${model} ${year}`];
  return names.find(name => !garage.some(({ nickname }) => nickname === name)) ?? names[0];
}

/** Vehicles that share a nickname are numbered from the second on, in the garage's order. */
export function nameIn(garage: GarageVehicle[], { id, nickname }: GarageVehicle): string {
  const rank = garage.filter(other => other.nickname === nickname).findIndex(other => other.id === id);
  return rank > 0 ? `${nickname} (${rank + 1})` : nickname;
}

export const namedVehicle = (garage: GarageVehicle[], saved?: GarageVehicle): NamedVehicle =>
  saved
    ? { id: saved.id, name: nameIn(garage, saved), vehicle: saved }
    : { name: t('home.typicalCar'), vehicle: TYPICAL_CAR };

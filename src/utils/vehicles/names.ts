import type { CatalogueRow, GarageVehicle, VehicleDetails } from '../../types/vehicles';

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

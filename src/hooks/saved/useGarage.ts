import uuid from 'react-native-uuid';
import { create } from 'zustand';
import type { GarageVehicle, VehicleDetails } from '../../types/vehicles';
import { t } from '../../utils/i18n/translate';
import { put, remove } from '../../utils/storage/changes';
import { commit, oldestFirst } from '../../utils/storage/records';
import { nameIn } from '../../utils/vehicles/names';
import { offerUndo } from '../useDeletion';
import { reportWrite } from './useStorageNotice';

interface Garage {
  isLoaded: boolean;
  /** Oldest first. */
  vehicles: GarageVehicle[];
  defaultId?: string;
  /** The vehicle picked for this trip. */
  pickedId?: string;
}

export const useGarage = create<Garage>(() => ({ isLoaded: false, vehicles: [] }));

/** The first vehicle, until another is made the default. */
export const defaultVehicleOf = ({ vehicles, defaultId }: Garage): GarageVehicle | undefined =>
  vehicles.find(({ id }) => id === defaultId) ?? vehicles[0];

export const vehicleInUseOf = (garage: Garage): GarageVehicle | undefined =>
  garage.vehicles.find(({ id }) => id === garage.pickedId) ?? defaultVehicleOf(garage);

export const pickVehicle = (id: string): void => useGarage.setState({ pickedId: id });

/** With no vehicle, takes it out. */
export function showVehicle(id: string, vehicle?: GarageVehicle): void {
  useGarage.setState(({ vehicles }) => ({
    vehicles: [...vehicles.filter(other => other.id !== id), ...(vehicle ? [vehicle] : [])].sort(oldestFirst),
  }));
}

// Each change is stored before it is shown, so the garage never shows what a restart would lose.

export async function saveVehicle(details: VehicleDetails, saved?: GarageVehicle): Promise<boolean> {
  const vehicle = {
    ...details,
    id: saved?.id ?? uuid.v4(),
    createdAt: saved?.createdAt ?? new Date().toISOString(),
  };
  if (!(await reportWrite(`vehicle/${saved?.id ?? 'new'}`, commit(put(`vehicle/${vehicle.id}`, vehicle))))) {
    return false;
  }
  showVehicle(vehicle.id, vehicle);
  if (!saved) pickVehicle(vehicle.id);
  return true;
}

export async function makeDefault(id: string): Promise<void> {
  if (await reportWrite('default-vehicle', commit(put('default-vehicle', id)))) {
    useGarage.setState({ defaultId: id, pickedId: id });
  }
}

/** Under its old id, by which its trips know it. */
async function restoreVehicle(vehicle: GarageVehicle, asDefault: boolean): Promise<boolean> {
  const { id } = vehicle;
  const write = commit(put(`vehicle/${id}`, vehicle), ...(asDefault ? [put('default-vehicle', id)] : []));
  if (!(await reportWrite(`vehicle/${id}`, write))) return false;
  showVehicle(id, vehicle);
  if (asDefault) useGarage.setState({ defaultId: id });
  return true;
}

export async function deleteVehicle(vehicle: GarageVehicle): Promise<void> {
  const [garage, { id }] = [useGarage.getState(), vehicle];
  const wasDefault = defaultVehicleOf(garage)?.id === id;
  const promoted = wasDefault && garage.vehicles[garage.vehicles.findIndex(other => other.id === id) + 1];
  const write = commit(remove(`vehicle/${id}`), ...(promoted ? [put('default-vehicle', promoted.id)] : []));
  if (!(await reportWrite(`vehicle/${id}`, write))) return;
  if (promoted) useGarage.setState({ defaultId: promoted.id });
  showVehicle(id);
  offerUndo('vehicle', {
    text: t('deleted.vehicle', { name: nameIn(garage.vehicles, vehicle) }),
    undo: () => restoreVehicle(vehicle, wasDefault),
  });
}

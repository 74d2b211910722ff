import uuid from 'react-native-uuid';
import { create } from 'zustand';
import type { GarageVehicle, VehicleDetails } from '../../types/vehicles';
import { put, remove } from '../../utils/storage/changes';
import { commit, oldestFirst } from '../../utils/storage/records';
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

export async function deleteVehicle(id: string): Promise<void> {
  const garage = useGarage.getState();
  const next = garage.vehicles[garage.vehicles.findIndex(vehicle => vehicle.id === id) + 1];
  const isPromoted = defaultVehicleOf(garage)?.id === id && next;
  const write = commit(remove(`vehicle/${id}`), ...(isPromoted ? [put('default-vehicle', next.id)] : []));
  if (!(await reportWrite(`vehicle/${id}`, write))) return;
  useGarage.setState(({ vehicles, defaultId }) => ({
    vehicles: vehicles.filter(vehicle => vehicle.id !== id),
    defaultId: isPromoted ? next.id : defaultId,
  }));
}

import { create } from 'zustand';
import type { Book } from '../types/history';
import type { Change } from '../types/storage';
import type { GarageVehicle } from '../types/vehicles';
import { t } from '../utils/i18n/translate';
import { put, remove } from '../utils/storage/changes';
import { deleting, trimming } from '../utils/storage/historyChanges';
import { commit, oldestFirst } from '../utils/storage/records';
import { nameIn } from '../utils/vehicles/names';
import { defaultVehicleOf, deleteVehicle, useGarage } from './saved/useGarage';
import { reportWrite } from './saved/useStorageNotice';
import { changeHistory } from './history/useHistory';

export type Deletable = 'trip' | 'log' | 'vehicle';

interface Deletion {
  text: string;
  /** Whether it was stored. */
  undo(): Promise<boolean>;
}

/** The last deletion of each kind, for as long as it can be undone. */
export const useDeletion = create<Partial<Record<Deletable, Deletion>>>(() => ({}));

export const forgetDeletion = (kind: Deletable): void => useDeletion.setState({ [kind]: undefined });

export async function undoDeletion(kind: Deletable): Promise<void> {
  const deletion = useDeletion.getState()[kind];
  if ((await deletion?.undo()) && useDeletion.getState()[kind] === deletion) forgetDeletion(kind);
}

function offerUndo(kind: Deletable, undoing: Change[] | undefined, text: string): boolean {
  const undo = async () => !!(await changeHistory('undo', () => undoing ?? []));
  // Deleting what is already gone must not take the place of the real deletion.
  if (undoing?.length) useDeletion.setState({ [kind]: { text, undo } });
  return !!undoing;
}

const countOf = (kind: Deletable, changes: Change[] = []) =>
  changes.filter(({ key }) => key.startsWith(kind)).length;

export async function deleteEntry(id: string): Promise<boolean> {
  const undoing = await changeHistory(`trip/${id}`, book => deleting(book, [id]));
  const count = countOf('log', undoing);
  return offerUndo('trip', undoing, count ? t('deleted.withLogs', { count }) : t('deleted.trip'));
}

export const deleteLog = async (id: string): Promise<boolean> =>
  offerUndo('log', await changeHistory(`log/${id}`, () => [remove(`log/${id}`)]), t('deleted.log'));

// So that each leaves from the end of the list.
const newestFirst = ({ entries }: Book) => entries.map(({ id }) => id).reverse();

/** `spare` leaves the saved and the logged, also those that another device has saved or logged since. */
export async function clearHistory(which: 'all' | 'spare'): Promise<void> {
  const undoing = await changeHistory('clear', book =>
    which === 'all'
      ? deleting(book, newestFirst(book))
      : newestFirst(book)
          .filter(id => book.spare.has(id))
          .map(trimming),
  );
  offerUndo('trip', undoing, t('deleted.trips', { count: countOf('trip', undoing) }));
}

/** Under its old id, by which its trips know it. */
async function restoreVehicle(vehicle: GarageVehicle, asDefault: boolean): Promise<boolean> {
  const { id } = vehicle;
  const write = commit(put(`vehicle/${id}`, vehicle), ...(asDefault ? [put('default-vehicle', id)] : []));
  if (!(await reportWrite(`vehicle/${id}`, write))) return false;
  useGarage.setState(({ vehicles, defaultId }) => ({
    vehicles: [...vehicles.filter(other => other.id !== id), vehicle].sort(oldestFirst),
    defaultId: asDefault ? id : defaultId,
  }));
  return true;
}

export async function deleteFromGarage(vehicle: GarageVehicle): Promise<void> {
  const before = useGarage.getState();
  await deleteVehicle(vehicle.id);
  if (useGarage.getState().vehicles.some(({ id }) => id === vehicle.id)) return;
  useDeletion.setState({
    vehicle: {
      text: t('deleted.vehicle', { name: nameIn(before.vehicles, vehicle) }),
      undo: () => restoreVehicle(vehicle, defaultVehicleOf(before)?.id === vehicle.id),
    },
  });
}

import { create } from 'zustand';
import type { Book } from '../../types/history';
import type { Change } from '../../types/storage';
import { remove } from '../../utils/storage/changes';
import { deleting } from '../../utils/storage/historyChanges';
import { changeHistory } from './useHistory';

type Kind = 'trip' | 'log';

interface Deletion {
  /** How many logs went with a trip. */
  logCount: number;
  undoing: Change[];
}

/** The last deletion of each kind, for as long as it can be undone. */
export const useDeletion = create<Partial<Record<Kind, Deletion>>>(() => ({}));

export const forgetDeletion = (kind: Kind): void => useDeletion.setState({ [kind]: undefined });

function offerUndo(kind: Kind, undoing?: Change[]): boolean {
  // Deleting what is already gone must not take the place of the real deletion.
  if (undoing?.length) useDeletion.setState({ [kind]: { logCount: undoing.length - 1, undoing } });
  return !!undoing;
}

export const deleteEntry = async (id: string): Promise<boolean> =>
  offerUndo('trip', await changeHistory(`trip/${id}`, book => deleting(book, [id])));

export const deleteLog = async (id: string): Promise<boolean> =>
  offerUndo('log', await changeHistory(`log/${id}`, () => [remove(`log/${id}`)]));

export async function undoDeletion(kind: Kind): Promise<void> {
  const deletion = useDeletion.getState()[kind];
  const isUndone = deletion && (await changeHistory('undo', () => deletion.undoing));
  if (isUndone && useDeletion.getState()[kind] === deletion) forgetDeletion(kind);
}

/** `spare` leaves the saved and the logged. It cannot be undone. */
export async function clearHistory(which: 'all' | 'spare'): Promise<void> {
  forgetDeletion('trip');
  // Newest first, so that each leaves from the end of the list.
  const idsIn = ({ entries, spare }: Book) =>
    entries
      .map(({ id }) => id)
      .filter(id => which === 'all' || spare.has(id))
      .reverse();
  await changeHistory('clear', book => deleting(book, idsIn(book)));
}

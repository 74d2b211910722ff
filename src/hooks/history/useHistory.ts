import { create } from 'zustand';
import type { Book, Entry } from '../../types/history';
import type { Change } from '../../types/storage';
import { openArchive } from '../../utils/storage/archive';
import type { Archive } from '../../utils/storage/historyShelf';
import { reportUnreadable, reportWrite } from '../saved/useStorageNotice';

const RECENT_ENTRIES = 20;

interface History {
  /** The book is changed in place, so each change hands out a new cover of it for React to notice. */
  book?: Book;
  /** The newest entries, whole, the newest first. */
  recent: Entry[];
  hasFailed: boolean;
  opening?: Promise<Archive>;
}

export const useHistory = create<History>(() => ({ recent: [], hasFailed: false }));

export const useBook = (): Book | undefined => useHistory(history => history.book);

async function show({ book, readEntries }: Archive): Promise<void> {
  const ids = book.entries.slice(-RECENT_ENTRIES).map(({ id }) => id);
  const recent = await readEntries(ids.reverse()).catch(() => useHistory.getState().recent);
  useHistory.setState({ book: { ...book }, recent });
}

async function open(): Promise<Archive> {
  try {
    const archive = await openArchive();
    await show(archive);
    reportUnreadable('history', archive.unreadableCount);
    return archive;
  } catch (error) {
    useHistory.setState({ hasFailed: true, opening: undefined });
    throw error;
  }
}

/** Opens History once, and again only after a failure. */
export function archiveOpened(): Promise<Archive> {
  const opening = useHistory.getState().opening ?? open();
  useHistory.setState({ opening, hasFailed: false });
  return opening;
}

/** A failure shows as `hasFailed`. */
export const loadHistory = (): Promise<unknown> => archiveOpened().catch(() => undefined);

/** Shows what a sync or a change of account has stored. */
export const reloadHistory = (): Promise<unknown> =>
  archiveOpened()
    .then(archive => archive.commit(() => []).then(() => show(archive)))
    .catch(() => useHistory.setState({ book: undefined, recent: [], hasFailed: true, opening: undefined }));

export const readEntry = async (id: string): Promise<Entry | undefined> =>
  (await (await archiveOpened()).readEntries([id]))[0];

/** Stores changes before they are shown. Gives the changes that would undo them, or nothing if storing failed. */
export async function changeHistory(
  subject: string,
  changesTo: (book: Book) => Change[],
): Promise<Change[] | undefined> {
  const undoing = archiveOpened().then(async archive => {
    const changed = await archive.commit(changesTo);
    await show(archive);
    return changed.flatMap(({ key, before, after }) =>
      before === after ? [] : { key, update: () => before },
    );
  });
  return (await reportWrite(subject, undoing)) ? undoing : undefined;
}

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Book, Entry, EntrySummary, LogSummary } from '../../types/history';
import type { Change } from '../../types/storage';
import { bookOf, setEntry, setLog } from '../history/book';
import { type Draft, createQueue, draftChanges, readRecords } from './database';
import { draftPages, readIndex, summaryOf } from './historyIndex';

/** Trips and logs have a database of their own, so that start-up never lists their keys. */
export const historyStorage = createAsyncStorage('trip-cost-history');

export interface Archive {
  book: Book;
  unreadableCount: number;
  /** Stores all of the changes or none. They are worked out in their turn, from the book as it then is. */
  commit(changesTo: (book: Book) => Change[]): Promise<Draft['changed']>;
  /** In the order asked, without any that is gone or cannot be read. */
  readEntries(ids: string[]): Promise<Entry[]>;
}

const inTurn = createQueue();

async function readEntries(ids: string[]): Promise<Entry[]> {
  const found = new Map<string, Entry>();
  const keys = ids.map(id => `trip/${id}`);
  await readRecords(historyStorage, (key, entry) => found.set(key, entry as Entry), keys);
  return keys.flatMap(key => found.get(key) ?? []);
}

export async function openArchive(): Promise<Archive> {
  const { index, entries, logs, unreadableCount } = await inTurn(() => readIndex(historyStorage));
  const book = bookOf(entries, logs);

  async function commit(changes: Change[]) {
    const { texts, changed } = await draftChanges(historyStorage, changes);
    const rows = changed.map(({ key, after }) => {
      const [kind, id] = key.split('/');
      return { kind, id, summary: after ? summaryOf(key, after) : undefined };
    });
    const pages = await draftPages(
      historyStorage,
      index,
      new Map(rows.map(({ id, summary }) => [id, summary])),
    );
    await historyStorage.setMany({ ...texts, ...pages.texts });
    pages.confirm();
    for (const { kind, id, summary } of rows) {
      if (kind === 'trip') setEntry(book, id, summary as EntrySummary | undefined);
      else setLog(book, id, summary as LogSummary | undefined);
    }
    return changed;
  }

  return {
    book,
    unreadableCount,
    commit: changesTo => inTurn(() => commit(changesTo(book))),
    readEntries: ids => inTurn(() => readEntries(ids)),
  };
}

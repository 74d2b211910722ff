import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { AccountState } from '../../types/account';
import { createQueue } from '../time/queue';

/** One database of records, and what its writers share. */
export interface Shelf {
  database: AsyncStorage;
  inTurn: ReturnType<typeof createQueue>;
  readAccount(): Promise<AccountState>;
  /** The keys of the records that the server has yet to take. Each also has a mark in the database. */
  pending: Set<string>;
  onPending?(): void;
  /** Raised when records come or go past the index, which must then be read again. */
  upheavals: number;
}

const MARK = 'pending/';

export const markOf = (key: string): string => MARK + key;

export const keysMarkedIn = (keys: string[]): string[] =>
  keys.filter(key => key.startsWith(MARK)).map(key => key.slice(MARK.length));

export const createShelf = (database: AsyncStorage, readAccount: Shelf['readAccount']): Shelf => ({
  database,
  readAccount,
  inTurn: createQueue(),
  pending: new Set(),
  upheavals: 0,
});

/** Stores all of the texts or none. */
export async function storeTexts(shelf: Shelf, texts: Record<string, string>): Promise<void> {
  await shelf.database.setMany(texts);
  const marked = keysMarkedIn(Object.keys(texts));
  for (const key of marked) shelf.pending.add(key);
  if (marked.length) shelf.onPending?.();
}

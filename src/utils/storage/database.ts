import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { Change } from '../../types/storage';
import { inBatches } from '../lists/lists';
import { Refusal, parseRecord, recordText } from './recordFormat';
import { RECORD_KINDS, kindOf } from './recordKinds';

// Older SQLite takes at most 999 values in a query.
export const KEYS_A_READ = 500;

const asideKey = (key: string) => `unreadable/${new Date().toISOString()}/${key}`;

/** Runs jobs one after another. Android runs its storage calls side by side, so their order is not kept. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(job: () => Promise<Result>): Promise<Result> => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Copies first, so that a failure at any point leaves the text somewhere. */
async function setAside(database: AsyncStorage, key: string, text: string): Promise<void> {
  await database.setItem(asideKey(key), text);
  await database.removeItem(key);
}

/** Hands over each live record of `keys`, or of the whole database, and counts those that cannot be read. */
export async function readRecords(
  database: AsyncStorage,
  take: (key: string, value: unknown) => void,
  keys?: string[],
): Promise<number> {
  let unreadableCount = 0;
  const wanted = keys ?? (await database.getAllKeys()).filter(key => RECORD_KINDS[kindOf(key)]);
  for (const batch of inBatches(wanted, KEYS_A_READ)) {
    for (const [key, text] of Object.entries(await database.getMany(batch))) {
      if (text === null) continue;
      const { value: record, failure } = parseRecord(key, text);
      if (record && !record.deletedAt) take(key, record.value);
      if (failure) unreadableCount++;
      // A later release's record stays where that release will look for it. So does one that cannot be moved.
      if (failure === 'damaged') await setAside(database, key, text).catch(() => undefined);
    }
  }
  return unreadableCount;
}

export interface Draft {
  /** To be stored with one `setMany`, which is all or nothing. */
  texts: Record<string, string>;
  changed: { key: string; before: unknown; after: unknown }[];
}

/** Works changes out against what is stored, so that nothing is written over unread. It writes nothing. */
export async function draftChanges(database: AsyncStorage, changes: Change[]): Promise<Draft> {
  const draft: Draft = { texts: {}, changed: [] };
  for (const batch of inBatches(changes, KEYS_A_READ)) {
    const stored = await database.getMany(batch.map(({ key }) => key));
    for (const { key, update, isTidying } of batch) {
      const text = stored[key];
      const { value: last, failure } = text
        ? parseRecord(key, text)
        : { value: undefined, failure: undefined };
      if (failure === 'laterVersion') throw new Refusal(failure);
      if (failure && text) draft.texts[asideKey(key)] = text;
      const [before, after] = [last?.value, update(last?.value)];
      if (after !== before || failure) draft.texts[key] = recordText(after, last, isTidying);
      draft.changed.push({ key, before, after });
    }
  }
  return draft;
}

import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { Change, Draft } from '../../types/storage';
import { inBatches } from '../lists/lists';
import { Refusal, parseRecord, recordText } from './recordFormat';
import { RECORD_KINDS, kindOf, syncKindOf } from './recordKinds';
import { type Shelf, markOf, storeTexts } from './shelf';

// Older SQLite takes at most 999 values in a query.
export const KEYS_A_READ = 500;

const asideKey = (key: string) => `unreadable/${new Date().toISOString()}/${key}`;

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

/** Works changes out against what is stored, so that nothing is written over unread. It writes nothing. */
export async function draftChanges({ database, readAccount }: Shelf, changes: Change[]): Promise<Draft> {
  const draft: Draft = { texts: {}, changed: [] };
  const { user, clockOffsetMs = 0 } = await readAccount();
  const now = Date.now() + clockOffsetMs;
  let ownerId = user?.id ?? null;
  for (const batch of inBatches(changes, KEYS_A_READ)) {
    const stored = await database.getMany(batch.map(({ key }) => key));
    for (const { key, update, isTidying } of batch) {
      const text = stored[key];
      const { value: last, failure } = text
        ? parseRecord(key, text)
        : { value: undefined, failure: undefined };
      if (failure === 'laterVersion') throw new Refusal(failure);
      if (failure && text) draft.texts[asideKey(key)] = text;
      // While signed out, what is made along with an account's record is that account's too: a log with its trip.
      ownerId ??= last?.ownerId ?? null;
      const [before, after] = [last?.value, update(last?.value, now)];
      if (after !== before || failure) {
        draft.texts[key] = recordText(after, last, { isTidying, ownerId, now });
        if (user && syncKindOf(key)) draft.texts[markOf(key)] = '1';
      }
      draft.changed.push({ key, before, after });
    }
  }
  return draft;
}

/** Stores all of the changes or none. */
export const commitTo = (shelf: Shelf, changes: Change[]): Promise<Draft['changed']> =>
  shelf.inTurn(async () => {
    const { texts, changed } = await draftChanges(shelf, changes);
    await storeTexts(shelf, texts);
    return changed;
  });

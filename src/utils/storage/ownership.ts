import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { inBatches } from '../lists/lists';
import { field, parseJson, textOf } from '../text/json';
import { nextTick } from '../time/nextTick';
import type { Device } from './createDevice';
import { KEYS_A_READ } from './database';
import { isIndexKey, pageKey } from './historyIndex';
import { parseRecord } from './recordFormat';
import { RECORD_KINDS, kindOf, shelfNameOf, syncKindOf } from './recordKinds';
import { type Shelf, keysMarkedIn, markOf, storeTexts } from './shelf';

// All of this runs inside `device.alone`. Each step goes by a record's own `ownerId` and copies before it
// removes, so a kill at any point loses nothing, and the next sign-in puts every record in its place.

interface Stored {
  key: string;
  text: string;
  ownerId: string;
}

const keptPrefix = (ownerId: string) => `kept/${ownerId}/`;

const textIn = (text: string | null, name: string) => textOf(field(parseJson(text ?? ''), name));

const isRecordKey = (key: string) => !!RECORD_KINDS[kindOf(key)];

/** In batches, so that a long history is never in memory whole. A guest's `ownerId` is empty. */
export async function visitRecords(
  database: AsyncStorage,
  visit: (records: Stored[]) => unknown,
  isWanted = isRecordKey,
): Promise<void> {
  for (const keys of inBatches((await database.getAllKeys()).filter(isWanted), KEYS_A_READ)) {
    const texts = Object.entries(await database.getMany(keys));
    await visit(
      texts.flatMap(([key, text]) => (text ? { key, text, ownerId: textIn(text, 'ownerId') } : [])),
    );
    await nextTick();
  }
}

async function removeKeys(database: AsyncStorage, isUnwanted: (key: string) => boolean) {
  const keys = (await database.getAllKeys()).filter(isUnwanted);
  for (const batch of inBatches(keys, KEYS_A_READ)) await database.removeMany(batch);
}

/** The first page goes first, since without it the index is made again from the records. */
async function dropIndex(shelf: Shelf) {
  shelf.upheavals++;
  await shelf.database.removeItem(pageKey(0));
  await removeKeys(shelf.database, isIndexKey);
}

export async function forgetPending({ database, pending }: Shelf): Promise<void> {
  await removeKeys(database, key => keysMarkedIn([key]).length > 0);
  pending.clear();
}

export const markAllPending = (shelf: Shelf, userId: string): Promise<void> =>
  visitRecords(shelf.database, records => {
    const own = records.filter(({ key, ownerId }) => ownerId === userId && syncKindOf(key));
    return storeTexts(shelf, Object.fromEntries(own.map(({ key }) => [markOf(key), '1'])));
  });

/** Takes records off a shelf, once `keep` has had them. Says whether there were any. */
async function takeOff(
  shelf: Shelf,
  isLeaving: (record: Stored) => boolean,
  keep?: (all: Stored[]) => unknown,
) {
  let hasTaken = false;
  await visitRecords(shelf.database, async records => {
    const leaving = records.filter(isLeaving);
    if (!leaving.length) return;
    if (!hasTaken) await dropIndex(shelf);
    hasTaken = true;
    await keep?.(leaving);
    await shelf.database.removeMany(leaving.map(({ key }) => key));
  });
  return hasTaken;
}

/** A tombstone stays behind: what a guest or a deleted account did away with is no concern of the next. */
const handOver = ({ database }: Shelf, from: string, to: string | null) =>
  visitRecords(database, async records => {
    const read = records.flatMap(({ key, text, ownerId }) => {
      const record = ownerId === from && parseRecord(key, text).value;
      return record ? { key, record } : [];
    });
    const live = read.filter(({ record }) => !record.deletedAt);
    await database.setMany(
      Object.fromEntries(live.map(({ key, record }) => [key, JSON.stringify({ ...record, ownerId: to })])),
    );
    await database.removeMany(read.filter(({ record }) => record.deletedAt).map(({ key }) => key));
  });

async function bringBack(device: Device, userId: string) {
  const prefix = keptPrefix(userId);
  async function restore(kept: Stored[]) {
    for (const shelf of device.shelves) {
      const own = kept
        .map(({ key, text }) => [key.slice(prefix.length), text])
        .filter(([key]) => device[shelfNameOf(key)] === shelf);
      const shown = await shelf.database.getMany(own.map(([key]) => key));
      const newer = own.filter(([key, text]) => textIn(text, 'updatedAt') > textIn(shown[key], 'updatedAt'));
      if (newer.length) await dropIndex(shelf);
      await shelf.database.setMany(Object.fromEntries(newer));
    }
    await device.accounts.removeMany(kept.map(({ key }) => key));
  }
  await visitRecords(device.accounts, restore, key => key.startsWith(prefix));
}

/**
 * Leaves on the shelves only this user's records and the guest's, which become the user's, all pending.
 * Says whether another account's were put away.
 */
export async function claimRecords(device: Device, userId: string): Promise<boolean> {
  const isAnothers = ({ ownerId }: Stored) => !!ownerId && ownerId !== userId;
  const putAway = (records: Stored[]) =>
    device.accounts.setMany(
      Object.fromEntries(
        records.flatMap(({ key, text, ownerId }) =>
          syncKindOf(key) ? [[keptPrefix(ownerId) + key, text]] : [],
        ),
      ),
    );
  let hasPutAway = false;
  for (const shelf of device.shelves) {
    await forgetPending(shelf);
    if (await takeOff(shelf, isAnothers, putAway)) hasPutAway = true;
    await handOver(shelf, '', userId);
  }
  await bringBack(device, userId);
  for (const shelf of device.shelves) await markAllPending(shelf, userId);
  return hasPutAway;
}

export async function giveRecordsToGuest({ shelves }: Device, userId: string): Promise<void> {
  for (const shelf of shelves) await handOver(shelf, userId, null);
}

/** With the open trip, and with what could not be read, whose owner is not known. */
export async function removeRecordsOf({ shelves, accounts }: Device, userId: string): Promise<void> {
  for (const shelf of shelves) {
    await takeOff(shelf, ({ key, ownerId }) => ownerId === userId || !syncKindOf(key));
    await removeKeys(shelf.database, key => kindOf(key) === 'unreadable');
  }
  await removeKeys(accounts, key => key.startsWith(keptPrefix(userId)));
}

export async function clearShelves({ shelves }: Device): Promise<void> {
  for (const shelf of shelves) {
    shelf.upheavals++;
    await shelf.database.clear();
    shelf.pending.clear();
  }
}

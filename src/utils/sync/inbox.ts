import type { Draft } from '../../types/storage';
import type { SyncChange } from '../../types/sync';
import { inBatches } from '../lists/lists';
import type { Archive } from '../storage/historyShelf';
import { remove } from '../storage/changes';
import type { Device } from '../storage/createDevice';
import { parseRecord } from '../storage/recordFormat';
import { shelfNameOf } from '../storage/recordKinds';
import { type Shelf, markOf, storeTexts } from '../storage/shelf';
import { nextTick } from '../time/nextTick';
import { keyOf, recordOf } from './wire';

// Few enough that a touch waits a frame or two behind them.
const RECORDS_A_TURN = 50;

interface Delivery {
  userId: string;
  /** By key, the text of each record that the server has just been sent. It follows what is stored here. */
  agreed: Map<string, string>;
  onStored(changed: Draft['changed']): void;
}

/** A pending edit is left alone: once it is sent, the server answers with the winner. */
async function draftOf({ database }: Shelf, changes: [string, SyncChange][], { userId, agreed }: Delivery) {
  const keys = changes.map(([key]) => key);
  const stored = await database.getMany(keys);
  const marks = await database.getMany(keys.filter(key => stored[key]).map(markOf));
  const draft: Draft = { texts: {}, changed: [] };
  for (const [key, change] of changes) {
    const record = recordOf(key, change, userId);
    const hasUnsentEdit = marks[markOf(key)] && stored[key] !== agreed.get(key);
    if (!record || hasUnsentEdit || record.text === stored[key]) continue;
    draft.texts[key] = record.text;
    draft.changed.push({ key, after: record.value });
    if (agreed.has(key)) agreed.set(key, record.text);
  }
  return draft;
}

/** Stores the server's changes, a few at a time. */
export async function receive(device: Device, archive: Archive, changes: SyncChange[], delivery: Delivery) {
  const keyed = changes.flatMap((change): [string, SyncChange][] => {
    const key = keyOf(change);
    return key ? [[key, change]] : [];
  });
  for (const shelf of device.shelves) {
    const own = keyed.filter(([key]) => device[shelfNameOf(key)] === shelf);
    for (const batch of inBatches(own, RECORDS_A_TURN)) {
      await shelf.inTurn(async () => {
        const draft = await draftOf(shelf, batch, delivery);
        if (!draft.changed.length) return;
        await (shelf === device.history ? archive.store(draft) : storeTexts(shelf, draft.texts));
        delivery.onStored(draft.changed);
      });
      if (own.length > RECORDS_A_TURN) await nextTick();
    }
  }
}

/** Deletes each log that one device made while another deleted its trip. A trip that has yet to arrive keeps its logs. */
export async function dropOrphanedLogs(
  { history }: Device,
  archive: Archive,
  onStored: Delivery['onStored'],
) {
  const { logsOf, entryById } = archive.book;
  const missing = [...logsOf.keys()].filter(id => !entryById.has(id));
  for (const ids of inBatches(missing, RECORDS_A_TURN)) {
    const texts = await history.database.getMany(ids.map(id => `trip/${id}`));
    const deleted = ids.filter(id => parseRecord(`trip/${id}`, texts[`trip/${id}`] ?? '').value?.deletedAt);
    const dropped = await archive.commit(book =>
      deleted
        .flatMap(id => (book.entryById.has(id) ? [] : (book.logsOf.get(id) ?? [])))
        .map(({ id }) => ({ ...remove(`log/${id}`), isTidying: true })),
    );
    if (dropped.length) onStored(dropped);
  }
}

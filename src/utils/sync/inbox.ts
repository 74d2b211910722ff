import type { Entry } from '../../types/history';
import type { Draft } from '../../types/storage';
import type { SyncChange } from '../../types/sync';
import { caughtUpWith } from '../history/amendments';
import { inBatches } from '../lists/lists';
import type { Archive } from '../storage/historyShelf';
import { remove } from '../storage/changes';
import type { Device } from '../storage/createDevice';
import { parseRecord, recordText } from '../storage/recordFormat';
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

/** The trip that stands, with any newer amendment that the losing copy holds. Nothing if there is none. */
function merged(key: string, standingText: string, losingText: string) {
  const [standing, losing] = [standingText, losingText].map(text => parseRecord(key, text).value);
  if (!standing?.value || !losing?.value) return undefined;
  const value = caughtUpWith(standing.value as Entry, losing.value as Entry);
  if (value === standing.value) return undefined;
  // Just after both and not now, so that it does not undo a deletion that has yet to arrive.
  const later = standing.updatedAt > losing.updatedAt ? standing : losing;
  return { value, text: recordText(value, later, { now: 0 }) };
}

/** A pending edit stands until it is sent, and then the server answers with the winner. */
async function draftOf({ database }: Shelf, changes: [string, SyncChange][], { userId, agreed }: Delivery) {
  const keys = changes.map(([key]) => key);
  const stored = await database.getMany(keys);
  const marks = await database.getMany(keys.filter(key => stored[key]).map(markOf));
  const draft: Draft = { texts: {}, changed: [] };
  for (const [key, change] of changes) {
    const [own, sent] = [stored[key] ?? '', recordOf(key, change, userId)];
    if (!sent || sent.text === own) continue;
    const hasUnsentEdit = marks[markOf(key)] && own !== agreed.get(key);
    const [standing, losing] = hasUnsentEdit ? [own, sent.text] : [sent.text, own];
    const both = own && change.kind === 'trip' && merged(key, standing, losing);
    if (!both && hasUnsentEdit) continue;

    const { text, value } = both || sent;
    draft.texts[key] = text;
    draft.changed.push({ key, after: value });
    if (both) draft.texts[markOf(key)] = '1';
    else if (agreed.has(key)) agreed.set(key, text);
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

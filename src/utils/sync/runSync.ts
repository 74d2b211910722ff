import type { AccountState, CallFailure, SyncFailure, SyncStatus } from '../../types/account';
import type { Draft } from '../../types/storage';
import type { SyncRequest } from '../../types/sync';
import type { Outcome } from '../../types/trip';
import type { Device } from '../storage/createDevice';
import type { Archive } from '../storage/historyShelf';
import { FORMAT_VERSION } from '../storage/migrations';
import { markAllPending } from '../storage/ownership';
import { receive } from './inbox';
import { acknowledge, nextBatch, pendingCount } from './outbox';
import { isSyncReply } from './wire';

export interface SyncMeans {
  device: Device;
  archive: Archive;
  userId: string;
  send(request: SyncRequest): Promise<Outcome<unknown, CallFailure>>;
  changeState(change: AccountState): Promise<void>;
  onStored(changed: Draft['changed']): void;
  onProgress(progress: SyncStatus['progress']): void;
  /** Runs whenever the device has all that the server has. What it changes is sent too. */
  tidy(): Promise<void>;
}

/** Exchanges changes until neither side has more. Gives why the device is not in step, if it is not. */
export async function runSync(means: SyncMeans): Promise<SyncFailure | undefined> {
  const { device, archive, userId, onStored } = means;
  const stored = (await device.readAccount()).cursor;
  let cursor = stored?.format === FORMAT_VERSION ? stored.value : undefined;
  const refused = new Set<string>();
  let [done, isFull] = [0, false];
  const waiting = () => pendingCount(device) - refused.size;

  for (let hasMore = true; hasMore || waiting() > 0;) {
    const batch = await nextBatch(device, userId, refused);
    const { value: reply, failure } = await means.send({
      cursor,
      changes: batch.map(({ change }) => change),
    });
    if (failure) return failure;
    if (!isSyncReply(reply) || reply.refused.some(({ index }) => !batch[index])) return 'serverFailed';
    const clockOffsetMs = Date.parse(reply.now) - Date.now();
    for (const { index, reason } of reply.refused) {
      refused.add(batch[index].key);
      isFull ||= reason === 'accountFull';
    }
    if (reply.isReset) {
      for (const shelf of device.shelves) await shelf.inTurn(() => markAllPending(shelf, userId));
    }

    // Stored, then acknowledged, then the cursor: a kill between any two only repeats some work.
    const agreed = new Map(batch.filter(({ key }) => !refused.has(key)).map(({ key, text }) => [key, text]));
    await receive(device, archive, reply.changes, { userId, agreed, onStored });
    for (const shelf of device.shelves) await acknowledge(shelf, agreed);
    ({ cursor, hasMore } = reply);
    await means.changeState({ cursor: { value: cursor, format: FORMAT_VERSION }, clockOffsetMs });

    if (!hasMore && waiting() <= 0) await means.tidy();
    done += batch.length + reply.changes.length;
    const left = reply.remaining + waiting();
    means.onProgress(left > 0 ? { done, total: done + left } : undefined);
  }
  return refused.size ? (isFull ? 'accountFull' : 'refused') : undefined;
}

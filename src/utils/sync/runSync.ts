import type { AccountState, CallFailure, SyncFailure, SyncStatus } from '../../types/account';
import type { Instant } from '../../types/journey';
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

interface SyncMeans {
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

/** The server read its clock at some time during the call, which a phone may have slept through for hours. */
const offsetAfter = (known: number, sentAt: Instant, serverTime: Instant) =>
  Math.min(Math.max(known, serverTime - Date.now()), serverTime - sentAt);

/** Exchanges changes until neither side has more. Gives why the device is not in step, if it is not. */
export async function runSync(means: SyncMeans): Promise<SyncFailure | undefined> {
  const { device, archive, userId, onStored } = means;
  const { cursor: stored, clockOffsetMs: lastOffsetMs = 0 } = await device.readAccount();
  let cursor = stored?.format === FORMAT_VERSION ? stored.value : undefined;
  const refused = new Set<string>();
  let [done, isFull, wasReset, clockOffsetMs] = [0, false, false, lastOffsetMs];
  // A trip that was sent first would take the place of a save that this device has not seen.
  let maySend = !device.history.pending.size;
  const waiting = () => pendingCount(device) - refused.size;

  for (let hasMore = true; hasMore || waiting() > 0;) {
    const batch = maySend ? await nextBatch(device, userId, refused) : [];
    const sentAt = Date.now();
    const { value: reply, failure } = await means.send({
      cursor,
      changes: batch.map(({ change }) => change),
    });
    if (failure) return failure;
    if (!isSyncReply(reply) || reply.refused.some(({ index }) => !batch[index])) return 'serverFailed';
    // Either would be asked again without end.
    if ((reply.hasMore && reply.cursor === cursor) || (reply.isReset && wasReset)) return 'serverFailed';
    clockOffsetMs = offsetAfter(clockOffsetMs, sentAt, Date.parse(reply.now));
    for (const { index, reason } of reply.refused) {
      refused.add(batch[index].key);
      isFull ||= reason === 'accountFull';
    }
    if (reply.isReset) {
      wasReset = true;
      for (const shelf of device.shelves) await shelf.inTurn(() => markAllPending(shelf, userId));
    }

    // Stored, then acknowledged, then the cursor: a kill between any two only repeats some work.
    const agreed = new Map(batch.filter(({ key }) => !refused.has(key)).map(({ key, text }) => [key, text]));
    await receive(device, archive, reply.changes, { userId, agreed, onStored });
    for (const shelf of device.shelves) await acknowledge(shelf, agreed);
    ({ cursor, hasMore } = reply);
    maySend ||= !hasMore;
    await means.changeState({ cursor: { value: cursor, format: FORMAT_VERSION }, clockOffsetMs });

    if (!hasMore && waiting() <= 0) await means.tidy();
    done += batch.length + reply.changes.length;
    const left = reply.remaining + waiting();
    means.onProgress(done && left > 0 ? { done, total: done + left } : undefined);
  }
  return refused.size ? (isFull ? 'accountFull' : 'refused') : undefined;
}

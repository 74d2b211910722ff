import type { RefusedChange } from '../../src/types/sync';
import { SYNC_LIMITS } from '../../src/utils/sync/limits';
import { endOfSession } from '../accounts/guard';
import type { Caller } from '../accounts/tokens';
import type { Database } from '../database/schema';
import type { Offered } from './readChange';
import { countRecords, nameOf } from './records';
import type { Store } from './store';
import { type Kept, isSame, winnerOf } from './winner';

/** Tombstones take no part of the user's limit, or deleting would free nothing. This bounds them. */
const MAX_ROWS = 10 * SYNC_LIMITS.records;

const FULL = `An account holds at most ${SYNC_LIMITS.records.toLocaleString('en')} records.`;

export interface Offer {
  index: number;
  change: Offered;
}

export interface Taking {
  era: number;
  /** The user's count before these changes, and after them. */
  before: number;
  after: number;
  /** What stands for each record that is not as it was offered. */
  corrections: Kept[];
  refused: RefusedChange[];
}

const liveCount = (row?: Kept) => (row && !row.deleted_at ? 1 : 0);

/** The rows that the offers lead to, and the answer for the device. `held` and `used` follow each one. */
function settle(offers: Offer[], held: Map<string, Kept>, used: { rows: number; live: number }) {
  const written = new Map<string, Kept>();
  const refused: RefusedChange[] = [];
  const taken = offers.filter(({ index, change }) => {
    const name = nameOf(change);
    const old = held.get(name);
    const winner = winnerOf(change, old, Date.now());
    const growth = liveCount(winner) - liveCount(old);
    if ((growth > 0 && used.live >= SYNC_LIMITS.records) || (!old && used.rows >= MAX_ROWS)) {
      refused.push({ index, reason: 'accountFull', message: FULL });
      return false;
    }
    used.live += growth;
    if (!old) used.rows++;
    if (winner !== old) written.set(name, winner);
    held.set(name, winner);
    return true;
  });
  const corrections = taken.flatMap(({ change }) => {
    const winner = held.get(nameOf(change));
    return winner && !isSame(winner, change) ? winner : [];
  });
  return { written: [...written.values()], corrections, refused };
}

/** Reads, decides and writes. If another process wrote for the user meanwhile, it starts again. */
export async function takeChanges(
  db: Database,
  store: Store,
  caller: Caller,
  offers: Offer[],
): Promise<Taking> {
  const { userId } = caller;
  const found = await store.read(
    caller,
    offers.map(({ change }) => change.id),
  );
  if (!found.length) throw await endOfSession(db, userId);
  const { sync_era: era, sync_count: before } = found[0];
  const held = new Map<string, Kept>(found.filter(({ id }) => id).map(row => [nameOf(row), row]));

  // No user has more records than positions, so most need no counting.
  const mayBeFull =
    before + offers.length > SYNC_LIMITS.records &&
    offers.some(({ change }) => !liveCount(held.get(nameOf(change))));
  const { all, deleted } = mayBeFull ? await countRecords(db, userId) : { all: 0, deleted: 0 };
  const { written, ...answer } = settle(offers, held, { rows: all, live: all - deleted });

  const rows = written.map((row, offset) => ({ ...row, position: before + offset + 1 }));
  if (rows.length && !(await store.write(userId, before, rows))) {
    return takeChanges(db, store, caller, offers);
  }
  return { era, before, after: before + rows.length, ...answer };
}

import type { RefusedChange } from '../../src/types/sync';
import { SYNC_LIMITS } from '../../src/utils/sync/limits';
import { endOfSession } from '../accounts/guard';
import type { Caller } from '../accounts/tokens';
import type { Database } from '../database/schema';
import type { Offered } from './readChange';
import { countRecords, nameOf, readNamed, writeRecords } from './records';
import type { RecordRow } from './tables';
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

/** Locks the user's row until the commit, so positions become visible in order and a reader skips none. */
async function reservePositions(db: Database, { userId, sessionId }: Caller, count: number) {
  const user = await db
    .updateTable('users')
    .set(({ eb }) => ({ sync_count: eb('sync_count', '+', count) }))
    .where('id', '=', ({ selectFrom }) => selectFrom('sessions').select('userId').where('id', '=', sessionId))
    .where('id', '=', userId)
    .returning(['sync_era', 'sync_count'])
    .executeTakeFirst();
  if (!user) throw await endOfSession(db, userId);
  return { era: user.sync_era, before: user.sync_count - count, after: user.sync_count };
}

const liveCount = (row?: Kept) => (row && !row.deleted_at ? 1 : 0);

/** To be run in a transaction. */
export async function takeChanges(db: Database, caller: Caller, offers: Offer[]): Promise<Taking> {
  const { userId } = caller;
  const reserved = await reservePositions(db, caller, offers.length);
  const changes = offers.map(({ change }) => change);
  const held: Map<string, Kept> = await readNamed(db, userId, changes);
  // No user has more records than positions, so most need no counting.
  const mayBeFull =
    reserved.after > SYNC_LIMITS.records && changes.some(change => !liveCount(held.get(nameOf(change))));
  const counted = mayBeFull ? await countRecords(db, userId) : { all: 0, deleted: 0 };
  const used = { rows: counted.all, live: counted.all - counted.deleted };

  const written = new Map<string, RecordRow>();
  const refused: RefusedChange[] = [];
  const taken = offers.filter(({ index, change }, offset) => {
    const [name, old] = [nameOf(change), held.get(nameOf(change))];
    const winner = winnerOf(change, old, Date.now());
    const growth = liveCount(winner) - liveCount(old);
    if ((growth > 0 && used.live >= SYNC_LIMITS.records) || (!old && used.rows >= MAX_ROWS)) {
      refused.push({ index, reason: 'accountFull', message: FULL });
      return false;
    }
    used.live += growth;
    if (!old) used.rows++;
    if (winner !== old) written.set(name, { ...winner, position: reserved.before + offset + 1 });
    held.set(name, winner);
    return true;
  });
  if (written.size) await writeRecords(db, userId, [...written.values()]);

  const corrections = taken.flatMap(({ change }) => {
    const winner = held.get(nameOf(change));
    return winner && !isSame(winner, change) ? winner : [];
  });
  return { ...reserved, corrections, refused };
}

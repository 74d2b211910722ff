import type { RecordName } from '../../src/types/sync';
import { SYNC_LIMITS } from '../../src/utils/sync/limits';
import type { Database } from '../database/schema';
import type { Offered } from './readChange';
import { IN_ORDER } from './tables';

export const nameOf = ({ kind, id }: RecordName): string => `${kind}/${id}`;

/** A row as a change in JSON. Its value is never parsed. */
export function changeText({ kind, id, version, updated_at, deleted_at, value }: Offered): string {
  const head = JSON.stringify({
    kind,
    id,
    updatedAt: updated_at,
    deletedAt: deleted_at ?? undefined,
    version,
  });
  return value === null ? head : `${head.slice(0, -1)},"value":${value}}`;
}

const between = (db: Database, userId: string, after: number, last?: number) =>
  db
    .selectFrom('records')
    .where('user_id', '=', userId)
    .where(IN_ORDER)
    .where('position', '>', after)
    .$if(last !== undefined, query => query.where('position', '<=', Number(last)));

/** The oldest rows after a position, as many as a request could carry. */
export async function readPage(db: Database, userId: string, after: number, last?: number) {
  const found = await between(db, userId, after, last)
    .selectAll()
    .orderBy('position')
    .limit(SYNC_LIMITS.changes + 1)
    .execute();
  let bytes = 0;
  const rows = found
    .slice(0, SYNC_LIMITS.changes)
    .filter(({ value }) => (bytes += Buffer.byteLength(value ?? '')) <= SYNC_LIMITS.requestBytes);
  return { rows, hasMore: rows.length < found.length };
}

export async function countRecords(db: Database, userId: string, after = 0, last?: number) {
  const { all, deleted } = await between(db, userId, after, last)
    .select(({ fn }) => [fn.countAll().as('all'), fn.count('deleted_at').as('deleted')])
    .executeTakeFirstOrThrow();
  return { all: Number(all), deleted: Number(deleted) };
}

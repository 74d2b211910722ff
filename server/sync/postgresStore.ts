import type { Caller } from '../accounts/tokens';
import { prepared } from '../database/prepared';
import type { Database } from '../database/schema';
import { together } from '../database/together';
import {
  COLUMNS,
  RAISE,
  SESSIONS,
  STANDING,
  type StandingRow,
  type Store,
  lastPosition,
  upsert,
} from './store';

/** Syncs that arrive together share one query, since the round trip costs more than the lookups. */
function sharedReads(db: Database): Store['read'] {
  // "offset 0" makes it look up each id. Left free, it may read a whole account, since most are small.
  const read = prepared<StandingRow & { asker: number }>(`select asker, ${STANDING}
    from json_to_recordset($1) as wanted(asker integer, "userId" text, "sessionId" text, id text)
    cross join lateral (select sync_era, sync_count from ${SESSIONS}
      where users.id = wanted."userId" and sessions.id = wanted."sessionId" offset 0) as account
    left join lateral (select * from records
      where user_id = wanted."userId" and id = wanted.id offset 0) as records on true`);
  const readTogether = together(async (asks: { caller: Caller; ids: string[] }[]) => {
    const wanted = asks.flatMap(({ caller, ids }, asker) =>
      (ids.length ? ids : [null]).map(id => ({ asker, ...caller, id })),
    );
    const found = asks.map((): StandingRow[] => []);
    for (const row of (await read(db, [JSON.stringify(wanted)])).rows) found[row.asker].push(row);
    return found;
  });
  return (caller, ids) => readTogether({ caller, ids });
}

export function postgresStore(db: Database): Store {
  const slots = COLUMNS.map(
    (name, index) => `$${index + 4}::${/position|version/.test(name) ? 'integer' : 'text'}`,
  );
  const writing = (source: string) =>
    prepared(`with raised as (${RAISE}) ${upsert(`select * from raised, ${source}`)}`);
  // Most syncs bring one record, whose JSON then need not be escaped into an array and out again.
  const writeOne = writing(`(values (${slots})) as one`);
  const writeMany = writing(`unnest(${slots.map(slot => `${slot}[]`)})`);
  return {
    read: sharedReads(db),
    async write(userId, count, rows) {
      const isOne = rows.length === 1;
      const columns = COLUMNS.map(name => (isOne ? rows[0][name] : rows.map(row => row[name])));
      const values = [userId, count, lastPosition(rows), ...columns];
      return !!(await (isOne ? writeOne : writeMany)(db, values)).numAffectedRows;
    },
  };
}

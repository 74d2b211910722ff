import { prepared } from '../database/prepared';
import type { Database } from '../database/schema';
import { sharedCommits } from '../database/sharedCommits';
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

export function sqliteStore(db: Database): Store {
  const read = prepared<StandingRow>(`select ${STANDING} from ${SESSIONS}
    left join records on user_id = $1 and records.id in (select value from json_each($3))
    where users.id = $1 and sessions.id = $2`);
  const raise = prepared(RAISE);
  const write = prepared(upsert(`values (?, ${COLUMNS.map(() => '?')})`));
  const inTransaction = sharedCommits<boolean>(db);
  return {
    read: async ({ userId, sessionId }, ids) =>
      (await read(db, [userId, sessionId, JSON.stringify(ids)])).rows,
    write: (userId, count, rows) =>
      inTransaction(async transaction => {
        if (!(await raise(transaction, [userId, count, lastPosition(rows)])).rows.length) return false;
        for (const row of rows) await write(transaction, [userId, ...COLUMNS.map(name => row[name])]);
        return true;
      }),
  };
}

import type { Caller } from '../accounts/tokens';
import { isPostgres } from '../database/columns';
import { prepared } from '../database/prepared';
import type { Database } from '../database/schema';
import { sharedCommits } from '../database/sharedCommits';
import type { RecordRow } from './tables';

const COLUMNS = [
  'kind',
  'id',
  'position',
  'version',
  'updated_at',
  'deleted_at',
  'pulled_back',
  'value',
] as const;

/** The user's row, once for each record that was found. With none, its record's columns are null. */
export type StandingRow = { sync_era: number; sync_count: number } & RecordRow;

export interface Store {
  /** No rows if the session is over. */
  read(caller: Caller, ids: string[]): Promise<StandingRow[]>;
  /**
   * Stores rows and raises the user's count past them in one transaction, so a reader skips none.
   * False, with nothing stored, unless the count is still `count`.
   */
  write(userId: string, count: number, rows: RecordRow[]): Promise<boolean>;
}

/** `wanted` gives the user's ($1) records whose ids are in a JSON list ($3). */
function reading(db: Database, wanted: string): Store['read'] {
  const read = prepared<StandingRow>(`select sync_era, sync_count, ${COLUMNS.map(name => `records.${name}`)}
    from sessions join users on users.id = sessions."userId" left join ${wanted}
    where users.id = $1 and sessions.id = $2`);
  return async ({ userId, sessionId }, ids) =>
    (await read(db, [userId, sessionId, JSON.stringify(ids)])).rows;
}

const RAISE = 'update users set sync_count = $3 where id = $1 and sync_count = $2 returning id';

const upsert = (source: string) => `insert into records (user_id, ${COLUMNS}) ${source}
  on conflict (user_id, id, kind) do update set ${COLUMNS.slice(2).map(name => `${name} = excluded.${name}`)}`;

const lastPosition = (rows: RecordRow[]) => Math.max(...rows.map(({ position }) => position));

function postgresStore(db: Database): Store {
  // "offset 0" makes it look up each id. Left free, it may read a whole account, since most are small.
  const read = reading(
    db,
    `(select found.* from json_array_elements_text($3) as wanted(id),
      lateral (select * from records where user_id = $1 and id = wanted.id offset 0) as found) as records on true`,
  );
  const slots = COLUMNS.map(
    (name, index) => `$${index + 4}::${/position|version/.test(name) ? 'integer' : 'text'}`,
  );
  const writing = (source: string) =>
    prepared(`with raised as (${RAISE}) ${upsert(`select * from raised, ${source}`)}`);
  // Most syncs bring one record, whose JSON then need not be escaped into an array and out again.
  const writeOne = writing(`(values (${slots})) as one`);
  const writeMany = writing(`unnest(${slots.map(slot => `${slot}[]`)})`);
  return {
    read,
    async write(userId, count, rows) {
      const isOne = rows.length === 1;
      const columns = COLUMNS.map(name => (isOne ? rows[0][name] : rows.map(row => row[name])));
      const values = [userId, count, lastPosition(rows), ...columns];
      return !!(await (isOne ? writeOne : writeMany)(db, values)).numAffectedRows;
    },
  };
}

function sqliteStore(db: Database): Store {
  const read = reading(db, 'records on user_id = $1 and records.id in (select value from json_each($3))');
  const raise = prepared(RAISE);
  const write = prepared(upsert(`values (?, ${COLUMNS.map(() => '?')})`));
  const inTransaction = sharedCommits<boolean>(db);
  return {
    read,
    write: (userId, count, rows) =>
      inTransaction(async transaction => {
        if (!(await raise(transaction, [userId, count, lastPosition(rows)])).rows.length) return false;
        for (const row of rows) await write(transaction, [userId, ...COLUMNS.map(name => row[name])]);
        return true;
      }),
  };
}

export const storeOf = (db: Database): Store => (isPostgres(db) ? postgresStore(db) : sqliteStore(db));

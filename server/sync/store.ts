import type { Caller } from '../accounts/tokens';
import type { RecordRow } from './tables';

export const COLUMNS = [
  'kind',
  'id',
  'position',
  'version',
  'updated_at',
  'deleted_at',
  'pulled_back',
  'value',
] as const;

/** The user's row beside a record that was asked for. Where none was found, the record's columns are null. */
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

// The SQL that both databases share.

export const STANDING = `sync_era, sync_count, ${COLUMNS.map(name => `records.${name}`)}`;
export const SESSIONS = 'sessions join users on users.id = sessions."userId"';

export const RAISE = 'update users set sync_count = $3 where id = $1 and sync_count = $2 returning id';

export const upsert = (source: string) => `insert into records (user_id, ${COLUMNS}) ${source}
  on conflict (user_id, id, kind) do update set ${COLUMNS.slice(2).map(name => `${name} = excluded.${name}`)}`;

export const lastPosition = (rows: RecordRow[]) => Math.max(...rows.map(({ position }) => position));

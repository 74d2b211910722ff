import { CompiledQuery, type QueryResult } from 'kysely';
import type { Database } from './schema';

/** The name of each statement that the drivers prepare only once, by its text. */
export const PREPARED = new Map<string, string>();

/** For the few statements of every sync, which cost more to build and plan than to run. */
export function prepared<Row>(text: string) {
  if (!PREPARED.has(text)) PREPARED.set(text, `statement${PREPARED.size}`);
  return (db: Database, values: unknown[]): Promise<QueryResult<Row>> =>
    db.executeQuery<Row>(CompiledQuery.raw(text, values));
}

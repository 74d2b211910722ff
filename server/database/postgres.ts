import { type Dialect, PostgresDialect } from 'kysely';
import type { PoolClient } from 'pg';
import { PREPARED } from './prepared';

/** pg prepares a statement once on each connection if it has a name, and Kysely gives none. */
function namePrepared(client: PoolClient) {
  const query = client.query.bind(client);
  Object.assign(client, {
    query: (text: string, values: unknown[]) => query({ name: PREPARED.get(text), text, values }),
  });
}

export async function postgresDialect(connectionString: string): Promise<Dialect> {
  const { Pool } = await import('pg');
  const pool = new Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // A lost connection would otherwise end the process. Its query fails, and the pool opens another.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  pool.on('connect', namePrepared);
  return new PostgresDialect({ pool });
}

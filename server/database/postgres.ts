import { type Dialect, PostgresDialect } from 'kysely';

export async function postgresDialect(connectionString: string): Promise<Dialect> {
  const { Pool } = await import('pg');
  const pool = new Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // A lost connection would otherwise end the process. Its query fails, and the pool opens another.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}

import { Kysely, Migrator } from 'kysely';
import type { Settings } from '../settings';
import { MIGRATIONS } from './migrations';
import { postgresDialect } from './postgres';
import type { Database, Schema } from './schema';
import { sqliteDialect } from './sqlite';

export async function openDatabase({
  databaseUrl,
  dataDir,
}: Pick<Settings, 'databaseUrl' | 'dataDir'>): Promise<Database> {
  const dialect = databaseUrl ? await postgresDialect(databaseUrl) : sqliteDialect(dataDir);
  const db = new Kysely<Schema>({ dialect });
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return db;
  await db.destroy();
  throw error;
}

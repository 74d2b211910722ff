import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type SqliteStatement,
} from 'kysely';
import Sqlite from 'libsql';
import { PREPARED } from './prepared';

const BUSY_TIMEOUT_MS = 10_000;

/** Takes the write lock at once, so that two processes queue for it where they would otherwise fail. */
class QueueingDriver extends SqliteDriver {
  async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Makes Kysely migrate in a transaction, which SQLite supports. */
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

/** Prepares each of PREPARED once. Its $1 is ?1 here, since SQLite would number those by their order in the text. */
function keepingPrepared(database: Sqlite.Database): SqliteDatabase {
  const kept = new Map<string, SqliteStatement>();
  function prepare(text: string) {
    if (!PREPARED.has(text)) return database.prepare(text);
    const statement = kept.get(text) ?? database.prepare(text.replaceAll('$', '?'));
    kept.set(text, statement);
    return statement;
  }
  return { prepare, close: () => database.close() };
}

export function sqliteDialect(dataDir: string): Dialect {
  const file = join(dataDir, 'trip-cost.db');
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // SQLite gives its journal files the mode of this one.
  closeSync(openSync(file, 'a', 0o600));
  const database = new Sqlite(file);
  database.exec(`
    pragma busy_timeout = ${BUSY_TIMEOUT_MS};
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma foreign_keys = on;
    pragma secure_delete = on;
  `);
  return {
    createDriver: () => new QueueingDriver({ database: keepingPrepared(database) }),
    createAdapter: () => new TransactionalAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: db => new SqliteIntrospector(db),
  };
}

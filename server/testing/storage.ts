import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';
import type { Environment } from '../settings';

export interface Storage {
  env: Environment & { DATA_DIR: string };
  remove(): Promise<void>;
}

async function runSql(connectionString: string, statement: string) {
  const client = new Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty DATA_DIR and, given a PostgreSQL server, a new database on it. */
export async function createStorage(postgresUrl = process.env.TEST_DATABASE_URL): Promise<Storage> {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'trip-cost-'));
  const removeFolder = async () => rmSync(DATA_DIR, { recursive: true, force: true });
  if (!postgresUrl) return { env: { DATA_DIR, DATABASE_URL: '' }, remove: removeFolder };

  const name = `trip_cost_${randomUUID().replaceAll('-', '')}`;
  await runSql(postgresUrl, `create database ${name}`);
  const url = Object.assign(new URL(postgresUrl), { pathname: name });
  return {
    env: { DATA_DIR, DATABASE_URL: url.href },
    remove: () => runSql(postgresUrl, `drop database ${name} with (force)`).finally(removeFolder),
  };
}

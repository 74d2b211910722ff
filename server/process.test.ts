import assert from 'node:assert/strict';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import Sqlite from 'libsql';
import { openDatabase } from './database/openDatabase';
import { readSettings } from './settings';
import { ferryFile } from './testing/ferryFile';
import { playPublisher } from './testing/publisher';
import { startServer } from './testing/serverProcess';
import { createStorage } from './testing/storage';
import { until } from './testing/until';

async function setUp(t) {
  const { env, remove } = await createStorage();
  const ends = [remove];
  t.after(async () => {
    for (const end of ends.reverse()) await end();
  });
  async function start(settings = {}) {
    const server = await startServer({ ...env, ...settings });
    ends.push(() => server.stop('SIGKILL'));
    return server;
  }
  async function open() {
    const db = await openDatabase(readSettings(env));
    ends.push(() => db.destroy());
    return { run: async statement => (await sql.raw(statement).execute(db)).rows };
  }
  return { env, start, open };
}

const tariffsOn = async ({ url }) => (await fetch(`${url}/tariffs`)).text();

/** Makes an import's last statement hang, so that its transaction is caught with the new table in it. */
const STALLS = {
  sqlite: {
    stall: `create trigger stall before insert on imports begin select count(*) from (
      with recursive forever(n) as (select 1 union all select n from forever) select n from forever); end`,
    mend: 'drop trigger stall',
    isStalled({ DATA_DIR }) {
      const probe = new Sqlite(join(DATA_DIR, 'trip-cost.db'));
      try {
        probe.exec('begin immediate; rollback');
        return false;
      } catch ({ code }) {
        return code === 'SQLITE_BUSY';
      } finally {
        probe.close();
      }
    },
  },
  postgres: {
    stall: `create function stall() returns trigger language plpgsql as 'begin perform pg_sleep(3); return new; end';
      create trigger stall before insert on imports for each row execute function stall()`,
    mend: 'drop trigger stall on imports',
    isStalled: async (_, db) =>
      (
        await db.run(
          "select 1 from pg_stat_activity where wait_event = 'PgSleep' and datname = current_database()",
        )
      ).length,
  },
};

test('kill -9 in the middle of an import’s transaction leaves the old table whole', async t => {
  const { env, start, open } = await setUp(t);
  const { stall, mend, isStalled } = STALLS[env.DATABASE_URL ? 'postgres' : 'sqlite'];
  const server = await start();
  await server.import('ferries', ferryFile(500));
  const [before, db] = [await tariffsOn(server), await open()];
  await db.run(stall);

  const cutOff = assert.rejects(server.import('ferries', ferryFile(600)));
  await until(() => isStalled(env, db));
  await server.stop('SIGKILL');
  await cutOff;
  await db.run(mend);

  const restarted = await start();
  assert.equal(await tariffsOn(restarted), before);
  assert.equal((await (await restarted.operator('GET', '/imports')).json()).length, 1);
  assert.equal((await (await restarted.import('ferries', ferryFile(600))).json()).outcome, 'imported');
});

test('processes that start together on an empty database share one seed', async t => {
  const { env, start } = await setUp(t);
  const servers = await Promise.all([1, 2, 3].map(() => start({ OPERATOR_TOKEN: '' })));
  assert.equal(new Set(await Promise.all(servers.map(tariffsOn))).size, 1);
  for (const name of readdirSync(env.DATA_DIR)) {
    assert.equal(statSync(join(env.DATA_DIR, name)).mode & 0o077, 0, name);
  }
});

test('SIGTERM answers the pull under way, and ends quietly', async t => {
  const { start } = await setUp(t);
  let asked = 0;
  const url = await playPublisher(t, () => asked++);
  const server = await start({ FEEDS: `shell=${url}` });
  const pull = server.operator('POST', '/feeds/shell/pull');
  await until(() => asked === 2);
  const printed = server.output();
  assert.deepEqual([await server.stop(), (await pull).status, server.output()], [0, 503, printed]);
});

test('says why it cannot start', async t => {
  const { start } = await setUp(t);
  const { url } = await start();
  await assert.rejects(start({ PORT: new URL(url).port }), /could not start.*EADDRINUSE/);
});

test(
  'serves its tables through the loss of its connections',
  { skip: !process.env.TEST_DATABASE_URL },
  async t => {
    const { start, open } = await setUp(t);
    const [server, db] = [await start(), await open()];
    const before = await tariffsOn(server);
    await db.run(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
    );
    assert.equal(await tariffsOn(server), before);
    await until(async () => (await fetch(`${server.url}/health`)).ok);
    assert.equal((await server.import('ferries', ferryFile(500))).status, 200);
  },
);

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, readdirSync, rmSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import Sqlite from 'libsql';
import { put } from '../../src/utils/storage/changes';
import { sampleRecords } from '../../testing/sampleRecords';
import { simulatedPhone } from '../../testing/simulatedPhone';
import { openDatabase } from '../database/openDatabase';
import { readSettings } from '../settings';
import { apiAt, change } from '../testing/drivers';
import { startMailServer } from '../testing/mailServer';
import { startServer } from '../testing/serverProcess';
import { createStorage } from '../testing/storage';
import { until } from '../testing/until';

const EMAIL = 'ayse@example.com';
const SAMPLES = join(__dirname, '../database/samples');

async function setUp(t, settings = {}) {
  const [{ env, remove }, mail] = await Promise.all([createStorage(), startMailServer()]);
  const ends = [remove, mail.stop];
  t.after(async () => {
    for (const end of ends.reverse()) await end();
  });
  async function start(more = {}) {
    const server = await startServer({
      ...env,
      SMTP_URL: mail.url,
      RATE_LIMIT: '1000000',
      ...settings,
      ...more,
    });
    ends.push(() => server.stop('SIGKILL'));
    return { ...server, ...apiAt(server.url, mail) };
  }
  async function run(statement) {
    const db = await openDatabase(readSettings(env));
    await sql
      .raw(statement)
      .execute(db)
      .finally(() => db.destroy());
  }
  return { env, mail, start, run, file: join(env.DATA_DIR, 'trip-cost.db') };
}

const psql = (url, input) => execFileSync('psql', ['-qX', '-v', 'ON_ERROR_STOP=1', url], { input });

function onSqlite(file, statements) {
  const database = new Sqlite(file);
  database.exec(statements);
  database.close();
}

test('two processes, one killed mid-run: a reader misses no row, and no acknowledged write is lost', async t => {
  const { start } = await setUp(t);
  const [doomed, lasting] = await Promise.all([start(), start()]);
  const { tokens } = await doomed.signIn(EMAIL);
  const [acknowledged, seen] = [new Set(), new Set()];
  let [isOver, cutOff, cursor] = [false, 0, undefined];

  async function write(server, writer) {
    for (let count = 0; !isOver; count++) {
      const ids = ['a', 'b'].map(part => `${writer}-${count}${part}`);
      const reply = await server
        .withTokens(tokens)
        .sync(
          ids.map(id => change(id, 1, id)),
          cursor,
        )
        .catch(() => cutOff++);
      if (!reply?.status) return;
      assert.equal(reply.status, 200);
      ids.forEach(id => acknowledged.add(id));
    }
  }
  async function read() {
    const pulled = await lasting.withTokens(tokens).pull(cursor);
    pulled.changes.forEach(({ id }) => seen.add(id));
    cursor = pulled.cursor;
    return seen.size;
  }

  const writers = [doomed, doomed, doomed, lasting, lasting].map(write);
  await until(async () => (await read()) > 300, 0);
  await doomed.stop('SIGKILL');
  await until(async () => (await read()) > 600, 0);
  isOver = true;
  await Promise.all(writers);
  await read();
  await lasting.stop('SIGKILL');

  const stored = new Set((await (await start()).withTokens(tokens).pull()).changes.map(({ id }) => id));
  assert.deepEqual([cutOff, seen], [3, stored]);
  assert.deepEqual(
    [...acknowledged].filter(id => !stored.has(id)),
    [],
  );
  assert.deepEqual(
    [...stored].filter(id => id.endsWith('a') && !stored.has(id.replace(/a$/, 'b'))),
    [],
  );
});

test('a backup restores without the accounts deleted since, and devices then send again what it lacks', async t => {
  const { env, start, run, file } = await setUp(t);
  const server = await start();
  const car = id => put(`vehicle/${id}`, { ...sampleRecords.vehicle, id });
  const [phone, tablet] = [simulatedPhone(server.url), simulatedPhone(server.url)];
  await phone.change(car('before'));
  for (const { account } of [phone, tablet]) {
    await account.signIn(EMAIL, await server.askCode(EMAIL));
    await account.sync();
  }

  const leaver = await server.signIn('giden@example.com');
  await leaver.sync([change('t', 1, 'Gizlikoy')]);

  const dump = env.DATABASE_URL && execFileSync('pg_dump', ['-Fc', env.DATABASE_URL]);
  if (!dump) onSqlite(file, `vacuum into '${file}-backup'`);
  await leaver.delete();
  await phone.change(car('after'));
  await phone.account.sync();
  await server.stop('SIGKILL');
  if (dump) execFileSync('pg_restore', ['--clean', '--if-exists', '-d', env.DATABASE_URL], { input: dump });
  else {
    for (const end of ['-wal', '-shm']) rmSync(file + end, { force: true });
    renameSync(`${file}-backup`, file);
  }
  await run('update users set sync_era = sync_era + 1');

  const restored = await start({ PORT: new URL(server.url).port });
  assert.equal((await restored.withTokens(leaver.tokens).sync()).body.reason, 'deleted');
  assert.deepEqual((await (await restored.signIn('giden@example.com')).pull()).changes, []);
  const { changes } = await restored.withTokens(JSON.parse(await phone.vault.read())).pull();
  assert.deepEqual(
    changes.map(({ id }) => id),
    ['before'],
  );
  await tablet.change(car('since'), car('since2'));
  for (const { account } of [tablet, phone, tablet]) await account.sync();
  for (const { shown } of [phone, tablet]) {
    assert.deepEqual(
      Object.keys(await shown()).sort(),
      ['after', 'before', 'since', 'since2'].map(id => `vehicle/${id}`),
    );
  }
});

for (const version of readdirSync(SAMPLES)) {
  test(`the database that ${version} left opens whole, with its sessions`, async t => {
    const read = name => readFileSync(join(SAMPLES, version, name), 'utf8');
    const { authSecret, sqlite, postgres, records, ferryFare } = JSON.parse(read('contents.json'));
    const { env, start, run, file } = await setUp(t, { AUTH_SECRET: authSecret });
    if (env.DATABASE_URL) psql(env.DATABASE_URL, read('postgres.sql'));
    else onSqlite(file, read('sqlite.sql'));
    await run(`update sessions set "expiresAt" = '2999-01-01T00:00:00.000Z'`);
    const server = await start();

    const { refreshToken, cursor } = env.DATABASE_URL ? postgres : sqlite;
    const old = server.withTokens((await server.withTokens({ refreshToken }).refresh()).body);
    assert.deepEqual((await old.sync([change('new', 1, 1)], cursor)).body.changes, []);
    for (const [email, own] of Object.entries(records)) {
      const { changes } = await (await server.signIn(email)).pull();
      assert.deepEqual(
        changes.filter(({ id }) => id !== 'new'),
        own,
      );
    }
    assert.match(await (await server.operator('GET', '/kinds/ferries/export')).text(), new RegExp(ferryFare));
    assert.equal((await (await server.operator('GET', '/imports')).json()).length, 1);
  });
}

test('the log holds no address, code, token or place, even when things fail', async t => {
  const { mail, start, run } = await setUp(t);
  const server = await start();
  const driver = await server.signIn(EMAIL);
  await run('create unique index one_value on records (value)');
  assert.equal((await driver.sync([change('a', 1, 'Gizlikoy'), change('b', 1, 'Gizlikoy')])).status, 500);
  await mail.stop();
  await assert.rejects(server.askCode(EMAIL), /503/);
  await until(() => /could not be sent/.test(server.output()));
  assert.match(server.output(), /A request failed/);
  assert.doesNotMatch(server.output(), new RegExp(`ayse|Gizlikoy|eyJ|\\b${mail.codeFor(EMAIL)}\\b`));
});

test('on loopback with no mail server, the mail is printed', async t => {
  const server = await (await setUp(t, { SMTP_URL: '' })).start();
  await server.askCode(EMAIL);
  const code = () => /^\d{6}$/m.exec(server.output())?.[0];
  await until(code);
  assert.equal((await server.tryCode(EMAIL, code())).status, 200);
});

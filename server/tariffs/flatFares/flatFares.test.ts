import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refusalOf } from '../../testing/refusalOf';
import { CLASSES, NEW_YEAR, SEED, csv, exported, load } from '../testing';

const newest = (table, part, id) => table[part][id].at(-1);
const FARES = [20, 30, 40, 50, 60, 15];

for (const kind of ['tariffs', 'crossings', 'link-fees', 'ferries', 'free-days']) {
  test(`an export of ${kind} changes nothing when it comes back`, async () => {
    const { next, changes } = await load(SEED, kind, exported(SEED, kind));
    assert.deepEqual([JSON.stringify(next), changes], [JSON.stringify(SEED), []]);
  });
}

test('an edited export corrects its edition', async () => {
  const { fares } = newest(SEED, 'crossings', 'fsm');
  const file = exported(SEED, 'crossings').replace(/(\nfsm;.*?;all;)[\d,]+/, `$1${fares[1] + 1}`);
  const { next, changes } = await load(SEED, 'crossings', file);
  assert.deepEqual([changes.length, next.crossings.fsm.length], [1, SEED.crossings.fsm.length]);
  assert.deepEqual(newest(next, 'crossings', 'fsm').fares, { ...fares, 1: fares[1] + 1 });
});

test('reads a tunnel’s day and night rows, however their hours end', async () => {
  const file = csv(
    ['Ad', 'Saat', 'Sınıf 1', 'Sınıf 2', 'Sınıf 6'],
    ['AVRASYA TÜNELİ', '00:00–04:59', 200, 300, '150,50'],
    ['Avrasya', '05:00-23:59', 400, 600, 301],
  );
  assert.deepEqual(
    newest((await load(SEED, 'crossings', file, { date: NEW_YEAR })).next, 'crossings', 'avrasya'),
    {
      validFrom: NEW_YEAR,
      fares: { 1: 400, 2: 600, 6: 301 },
      night: { from: '00:00', until: '05:00', fares: { 1: 200, 2: 300, 6: 150.5 } },
    },
  );
});

test('refuses a crossing that lacks a class, is listed twice, or has a night fare inside tickets', async () => {
  const refusal = async (...rows) =>
    (await refusalOf(load(SEED, 'crossings', csv(['id', 'period', ...CLASSES], ...rows), { date: NEW_YEAR })))
      .text;
  assert.match(await refusal(['fsm', '', 60]), /Row 2: .* needs a daytime fare for class 2, 6/);
  assert.match(
    await refusal(['fsm', '', ...FARES], ['FSM Köprüsü', '', ...FARES.with(0, 21)]),
    /listed twice/,
  );
  assert.match(
    await refusal(['osmangazi', '', ...FARES], ['osmangazi', '22:00-06:00', ...FARES]),
    /no night fare/,
  );
  assert.match(await refusal(['fsm', 'evenings', ...FARES]), /is not "all", or hours/);
});

test('finds gantries by KGM’s names and directions, and asks when the direction is missing', async () => {
  const file = csv(
    ['name', 'direction', ...CLASSES],
    ['İSTOÇ', 'Güney', ...FARES],
    ['72 A Cebeci', 'southbound', ...FARES],
    ['22 Terminal 2 Yanyol B', 'northbound', ...FARES],
    ['İkitelli', 'southbound', 0, 0, 0, 0, 0, 0],
  );
  const { next } = await load(SEED, 'link-fees', file, { date: NEW_YEAR });
  assert.deepEqual(
    Object.keys(next.linkFees)
      .filter(id => newest(next, 'linkFees', id).validFrom === NEW_YEAR)
      .sort(),
    ['cebeci-a', 'istoc-south', 'terminal-2-yanyol-b'],
  );
  const { questions } = await refusalOf(
    load(SEED, 'link-fees', file.replace('Güney', ''), { date: NEW_YEAR }),
  );
  assert.deepEqual(
    questions[0].choices.slice(0, 2).map(({ value }) => value),
    ['istoc-north', 'istoc-south'],
  );
  assert.match((await refusalOf(load(SEED, 'crossings', file))).text, /as link-fees/);
});

test('a new ferry fare carries no older fare along, and a correction keeps what it does not mention', async () => {
  const shipped = newest(SEED, 'ferries', 'eskihisar-topcular');
  const withFare = day =>
    load(SEED, 'ferries', csv(['Hat', 'Otomobil', 'Tarih'], ['Topçular - Eskihisar', '800 ₺', day]));
  const { next, notes } = await withFare(NEW_YEAR);
  assert.deepEqual(newest(next, 'ferries', 'eskihisar-topcular'), { validFrom: NEW_YEAR, fares: { 1: 800 } });
  assert.match(notes[1], /class 6 no longer has this fare/);
  assert.deepEqual(newest((await withFare(shipped.validFrom)).next, 'ferries', 'eskihisar-topcular'), {
    ...shipped,
    fares: { ...shipped.fares, 1: 800 },
  });
});

test('prices a line that had no fare, and refuses a one-way fare for an island', async () => {
  const ferry = (...row) =>
    load(SEED, 'ferries', csv(['id', 'car_fare', 'fare_basis', 'fare_status'], row), { date: NEW_YEAR });
  const { next, holds } = await ferry('gelibolu-lapseki', 700, 'one way', 'unconfirmed');
  assert.deepEqual(
    [newest(next, 'ferries', 'gelibolu-lapseki'), holds],
    [{ validFrom: NEW_YEAR, fares: { 1: 700 }, isConfirmed: false }, []],
  );
  assert.match((await refusalOf(ferry('Harem', 220, '', '?'))).text, /is not published or unconfirmed/);
  assert.match((await refusalOf(ferry('Bozcaada', 1300, 'tek yön'))).text, /priced: round trip/);
  assert.match((await refusalOf(ferry('Çanakkale', 700))).questions[0].text, /more than one ferry line/);
});

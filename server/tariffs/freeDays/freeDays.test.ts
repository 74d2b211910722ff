import assert from 'node:assert/strict';
import { test } from 'node:test';
import { workbookOf } from '../../testing/files';
import { refusalOf } from '../../testing/refusalOf';
import { revert } from '../revert';
import { SEED, exported, load } from '../testing';

const EMPTY = { ...SEED, holidays: { ...SEED.holidays, windows: [] } };
const MARCH = { from: '2037-03-09T00:00', until: '2037-03-12T07:00' };
const MAY = { from: '2037-05-16T00:00', until: '2037-05-20T00:00' };

const loaded = async (file, table = EMPTY, options?) => (await load(table, 'free-days', file, options)).next;
const windowsOf = async (...args) => (await loaded(...args)).holidays.windows;

test('reads a window on Turkey’s clock, however it is written', async () => {
  const files = [
    'from,until\n2037-03-09T00:00,2037-03-12T07:00',
    'Bayram;Başlangıç;Bitiş\nRamazan;09.03.2037;12.03.2037 07.00',
    'start,end\n2037-03-08T21:00:00Z,2037-03-12T07:00+03:00',
    'Başlangıç;Başlangıç saati;Bitiş;Bitiş saati\n8 Mart 2037;24:00;12 Mart 2037;7:00',
    await workbookOf([
      ['from', 'until'],
      [new Date('2037-03-09'), new Date('2037-03-12T07:00Z')],
    ]),
  ];
  for (const file of files) assert.deepEqual(await windowsOf(file), [MARCH]);
});

test('a last day with no time is free to its end, and is asked about in a workbook', async () => {
  assert.deepEqual(await windowsOf('from;until\n16.05.2037;19.05.2037'), [MAY]);
  const file = await workbookOf([
    ['from', 'until'],
    [new Date('2037-05-16'), new Date('2037-05-20')],
  ]);
  assert.match((await refusalOf(loaded(file))).questions[0].text, /start of 2037-05-20, or at its end/);
  assert.deepEqual(await windowsOf(file, EMPTY, { answers: { '2037-05-20': '00:00' } }), [MAY]);
});

test('a second holiday joins the first, and an exported row moves or removes its own', async () => {
  const march = await loaded(`from,until\n${MARCH.from},${MARCH.until}`);
  const both = await loaded(`from,until\n${MAY.from},${MAY.until}`, march);
  assert.deepEqual(both.holidays.windows, [MARCH, MAY]);
  const file = exported(both, 'free-days');
  assert.deepEqual(await windowsOf(file.replace(`${MARCH.from};${MARCH.until}`, ';'), both), [MAY]);
  assert.deepEqual(
    (await windowsOf(file.replaceAll('-03-', '-04-'), both)).map(({ from }) => from),
    ['2037-04-09T00:00', MAY.from],
  );
  assert.deepEqual(revert(both, EMPTY, march).holidays.windows, [MAY]);
});

test('refuses windows that run backwards or overlap, and holds one longer than any bayram', async () => {
  assert.match(
    (await refusalOf(loaded('from,until\n2037-03-09,2037-03-01'))).text,
    /Row 2.*is not after the start/,
  );
  assert.match(
    (await refusalOf(loaded('from,until\n2037-03-09,2037-03-11\n2037-03-10,2037-03-12'))).text,
    /Row 3: it overlaps row 2/,
  );
  assert.equal((await load(EMPTY, 'free-days', 'from,until\n2037-03-09,2038-03-11')).holds.length, 1);
});

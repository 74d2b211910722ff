import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { MB } from '../imports/limits';
import { workbookOf } from '../testing/files';
import { refusalOf } from '../testing/refusalOf';
import { uploadOf } from '../testing/upload';
import { listDay } from './listDay';
import { readAmount } from './readAmount';
import { readClock } from './readClock';
import { readDay } from './readDay';
import { readRows, readSheet } from './readSheet';
import { writeSheet } from './writeSheet';

const COLUMNS = { name: ['name', 'ad'], fare: ['fare', 'ücret'], day: ['date', 'tarih'] };

const read = async (file, options?) =>
  readRows(await readSheet(uploadOf(file, options), COLUMNS, ['name', 'fare']), row => [
    row.text('name'),
    row.number('fare'),
    row.day('day'),
  ]);

const CLEAN = 'name,fare,date\nÇeşme,1170.50,2027-01-02\nUrla,49,2027-01-02\n';
const VALUES = [
  ['Çeşme', 1170.5, '2027-01-02'],
  ['Urla', 49, '2027-01-02'],
];

const AS_SAVED = {
  clean: CLEAN,
  'with semicolons, a byte-order mark and lira signs':
    '\uFEFFAD;ÜCRET (TL);TARİH\r\nÇeşme;1.170,50 ₺;02.01.2027\r\nUrla;49,00 TL;2.1.2027\r\n',
  'with tabs, a title and empty rows':
    'Liste, 2027\n\nad\tücret\ttarih\n\t\t\nÇeşme\t1170,5\t2 Ocak 2027\n\nUrla\t49\tJan 2, 2027\n',
  'with quoted decimal commas, and columns moved':
    'sep=,\ndate,note,fare,name\n2027/01/02,"a, b","1170,50", Çeşme \n2027-01-02 00:00:00,,49,Urla',
  'with its header again, and old Mac line ends': CLEAN.replace('Urla', 'name,fare,date\nUrla').replaceAll(
    '\n',
    '\r',
  ),
  gzipped: gzipSync(CLEAN),
};

for (const [name, file] of Object.entries(AS_SAVED)) {
  test(`reads a file ${name}`, async () => assert.deepEqual(await read(file), VALUES));
}

test('reads the one sheet of a workbook that has the header', async () => {
  const day = new Date('2027-01-02');
  const list = [
    ['Liste'],
    [],
    ['Ad', 'Ücret', 'Tarih'],
    ['Çeşme', 1170.5, day],
    ['Urla', 0.1 * 490 + 1e-14, day],
  ];
  assert.deepEqual(await read(await workbookOf([['Notlar']], list)), VALUES);
  assert.match((await refusalOf(read(await workbookOf(list, list)))).text, /"Sayfa1", "Sayfa2"/);
});

test('takes another encoding only when it is named', async () => {
  const file = Buffer.from('name;fare\n\xc7e\xfeme;1\n', 'latin1');
  assert.match((await refusalOf(read(file))).text, /--encoding/);
  assert.match((await refusalOf(read(Buffer.from('name;fare', 'utf16le')))).text, /--encoding/);
  assert.match((await refusalOf(read(file, { encoding: 'klingon' }))).text, /no encoding called "klingon"/);
  assert.deepEqual(await read(file, { encoding: 'windows-1254' }), [['Çeşme', 1, undefined]]);
});

test('names the row, column and cause of every fault', async () => {
  const { problems } = await refusalOf(
    read('Title\n\nad,ücret,tarih\nA,x,\n\nB,1.170,\nC,1,01/02/2027\nD,1,5,2027-01-02'),
  );
  assert.deepEqual(problems, [
    'Row 4, column "ücret": "x" is not a number.',
    'Row 6, column "ücret": "1.170" could be thousands or decimals: write it with two decimals.',
    'Row 7, column "tarih": "01/02/2027" could be 2027-02-01 or 2027-01-02: write it as one of those.',
    'Row 8: has more cells than the header.',
  ]);
});

test('says what is wrong with a file that is no list', async () => {
  const cases = [
    ['', /empty/],
    ['a,b\n1,2', /needs the columns "name", and "fare"/],
    ['name,fare\n', /no rows/],
    ['name,fare,ücret\nA,1,2', /mean the same/],
    ['name,fare\nA,1\n"B,2\nC,3', /Row 3: a quotation mark/],
    [gzipSync(CLEAN).subarray(0, 30), /damaged/],
    [zipSync({ 'a.txt': Buffer.from('a') }), /not an XLSX/],
    ['%PDF-1.4', /not a PDF/],
  ];
  for (const [file, message] of cases) assert.match((await refusalOf(read(file))).text, message);
});

test('refuses an archive that unpacks past the limit', async () => {
  const zeros = Buffer.alloc(11 * MB);
  for (const file of [gzipSync(zeros), zipSync({ 'xl/workbook.xml': zeros })]) {
    const { text, status } = await refusalOf(read(file));
    assert.deepEqual([status, text], [413, 'The file unpacks to more than the limit of 10 MB.']);
  }
});

test('refuses a workbook with a stray value in a far corner, and ignores a far cell with only a style', async () => {
  const parts = unzipSync(await workbookOf([['Notlar']]));
  const sheet = 'xl/worksheets/sheet1.xml';
  const withCorner = cell => {
    const xml = Buffer.from(parts[sheet])
      .toString()
      .replace('</sheetData>', `<row r="90000">${cell}</row>$&`);
    return refusalOf(read(zipSync({ ...parts, [sheet]: Buffer.from(xml) })));
  };
  assert.match((await withCorner('<c r="XFD90000"><v>1</v></c>')).text, /column XFD and row 90000/);
  assert.doesNotMatch((await withCorner('<c r="XFD90000" s="0"/>')).text, /column XFD|damaged/);
});

test('reads back any text and number that it writes, and writes no formula', async () => {
  const name = fc.stringMatching(/^[=+@a-zç";,-][a-zç ";,\n]{0,8}[a-z]$/);
  const fare = fc.integer({ min: 0, max: 1e7 }).chain(n => fc.constantFrom(n, n / 100, n / 1000));
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(name, fare), { minLength: 1 }), async rows => {
      const file = writeSheet([['name', 'fare'], ...rows]);
      assert.deepEqual(
        (await read(file)).map(row => row.slice(0, 2)),
        rows.map(row => [...row]),
      );
    }),
    { seed: 11 },
  );
  assert.equal(writeSheet([['=1+1', 1.5]]), "\uFEFF'=1+1;1,5\n");
});

test('reads days, times and amounts, and guesses none', () => {
  for (const text of [
    '13.02.2027',
    '13/2/2027',
    '2/13/2027',
    '13-Feb-27',
    '13 ŞUBAT 2027',
    '20270213',
    '2027-02-13T10:00',
  ]) {
    assert.equal(readDay(text).value, '2027-02-13', text);
  }
  for (const text of ['30.02.2027', '02.13.2027', '1/2/2027', '2027', '46389', 'soon', '1.1.1900']) {
    assert.ok(readDay(text).failure, text);
  }
  assert.deepEqual(
    ['7:00', '2.4.2027 07.30', '1/1/2027 12:00:00 AM', '2027-01-01T21:00Z', '24:00', '25:00'].map(
      text => readClock(text).value,
    ),
    ['07:00', '07:30', '00:00', '21:00Z', '24:00', undefined],
  );
  assert.deepEqual(
    ['₺1,170.00', '1\u00a0170,00\u00a0₺', '45,10 TL/lt', '1e3', '$5'].map(text => readAmount(text).value),
    [1170, 1170, 45.1, undefined, undefined],
  );
});

test('dates a list by the operator’s word, or else by its title', () => {
  assert.equal(listDay(["01/07/2027 Saat 00:00'dan itibaren geçerlidir."], undefined), '2027-07-01');
  assert.equal(listDay(['Prices of 2 January 2027'], '2027-03-01'), '2027-03-01');
  assert.throws(() => listDay(['Prices'], undefined), /no date/);
  assert.throws(() => listDay(['Prices of 01/07/2027'], undefined), /could be/);
  assert.throws(() => listDay(['01.01.2027', '02.01.2027'], undefined), /several dates/);
});

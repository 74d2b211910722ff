import assert from 'node:assert/strict';
import { test } from 'node:test';
import { uploadOf } from '../testing/upload';
import { AREA_NAMES, areasNamed, sideOfDistrict } from './areas';
import { readPriceSheet } from './sheet';

const TODAY = '2027-01-05';
const HEADER = 'İl;Benzin;Motorin;LPG\n';

const read = (file, options = { date: '2027-01-04' }) => readPriceSheet(uploadOf(file, options), TODAY);
const linesOf = ({ prices }) => prices.map(({ area, fuel, lira, date }) => `${area} ${fuel} ${lira} ${date}`);
const refusalOf = (file, options?) =>
  read(file, options).then(
    () => 'accepted',
    ({ message, details }) => details.problems?.join(' ') ?? message,
  );

test('every area is found by its name, in Turkish or plain capitals, and by its code', () => {
  assert.equal(AREA_NAMES.size, 82);
  for (const [area, name] of AREA_NAMES) {
    const capitals = name.toLocaleUpperCase('tr');
    const plain = capitals.normalize('NFD').replace(/[^ -~]/g, '');
    for (const text of [name, capitals, plain, area, area.replace(/^0/, '')]) {
      assert.deepEqual(areasNamed(text), [area], text);
    }
  }
});

test('other names are understood, and doubtful ones are not', () => {
  const names = ['AFYON', 'İçel', 'K.Maraş', '06 - Ankara', 'İstanbul Avrupa Yakası', 'istanbul'];
  assert.deepEqual(names.flatMap(areasNamed), ['03', '33', '46', '06', '34-europe', '34-asia', '34-europe']);
  assert.deepEqual(['Bodrum', '82', '0', '35 Ankara', 'Ankara Avrupa', 'Avrupa', ''].flatMap(areasNamed), []);
});

test('İstanbul’s districts are on their own sides', () => {
  const sidesOf = names => [...new Set(names.split(' ').map(sideOfDistrict))];
  const asian =
    'Adalar Ataşehir Beykoz Çekmeköy Kadıköy Kartal Maltepe Pendik Sancaktepe Sultanbeyli ŞİLE Tuzla Ümraniye USKUDAR';
  assert.deepEqual(sidesOf(asian), ['34-asia']);
  assert.deepEqual(sidesOf('Beşiktaş Beyoğlu Fatih Sarıyer Şişli EYUP Silivri Çatalca'), ['34-europe']);
});

test('any subset of provinces and fuels is read, with the date in its title', async () => {
  const list = await read(
    'Pompa fiyatları 02.01.2027\n\nİL;MOTORİN (TL/lt);benzin\n6;90,5 ₺;-\nİstanbul;;70\n',
    {},
  );
  assert.deepEqual(linesOf(list), [
    '06 diesel 90.5 2027-01-02',
    '34-asia petrol 70 2027-01-02',
    '34-europe petrol 70 2027-01-02',
  ]);
  assert.deepEqual(list.notes, ['No column is headed "LPG", so LPG keeps its prices.']);
});

test('a row’s own date stands over the operator’s, who is told', async () => {
  const list = await read(`plate_code,side,province,petrol,diesel,lpg,fetched_at
34,europe,İSTANBUL AVRUPA,71.25,,,2026-12-01T13:46:39+03:00
34,asia,İSTANBUL,71,,,
34,europe,,60,,,2026-11-20`);
  assert.deepEqual(linesOf(list), ['34-europe petrol 71.25 2026-12-01', '34-asia petrol 71 2027-01-04']);
  assert.match(list.notes[0], /date of their own keep it/);
});

test('charging prices are read by operator', async () => {
  const list = await read('operator,dc_try_per_kwh,checked_at\nZES,17.49,2027-01-03\n', {});
  assert.deepEqual([linesOf(list), list.notes], [['ZES electric 17.49 2027-01-03'], []]);
});

for (const [file, options, message] of [
  [`${HEADER}Ankara;70;90;50\nAnkra;70;;`, undefined, 'Row 3, column "İl": "Ankra" is not a province.'],
  [`${HEADER};70;90;50`, undefined, 'Row 2, column "İl": is empty.'],
  [
    `${HEADER}Ankara;70;0;50`,
    undefined,
    'Row 2, column "Motorin": "0" is not a price above 0 and below 1000.',
  ],
  [`${HEADER}Ankara;70;90;elli`, undefined, 'Row 2, column "LPG": "elli" is not a number.'],
  [
    `${HEADER}34;70;;\nİstanbul (Avrupa);71;;`,
    undefined,
    'Row 3, column "Benzin": "71" differs from row 2, of the same place and day.',
  ],
  ['Plaka;İl;LPG\n35;Ankara;50', undefined, 'Row 2, column "Plaka": "35" is not the plate code of Ankara.'],
  [
    'İl;Yaka;LPG\nBursa;Avrupa;50',
    undefined,
    'Row 2, column "Yaka": "Avrupa" is not this row’s side of İstanbul.',
  ],
  ['İl;LPG;Tarih\nBursa;50;06.01.2027', {}, 'Row 2, column "Tarih": "06.01.2027" is after today.'],
  ['İl;LPG;Tarih\nBursa;50;05.01.2027\nVan;50;', {}, 'Row 3, column "Tarih": is empty.'],
  [`${HEADER}Ankara;70;90;50`, { date: '2027-01-06' }, 'The list’s date, 2027-01-06, is after today.'],
  [
    `${HEADER}Ankara;70;90;50`,
    {},
    'The file has no date. Give the day from which the list applies, with --date.',
  ],
  [`${HEADER}Ankara;;;`, undefined, 'The file has no prices.'],
]) {
  test(`refused: ${message}`, async () => assert.equal(await refusalOf(file, options), message));
}

import fc from 'fast-check';
import { loadTables } from '../tables/loadTables';
import { checkTrip } from './checkTrip';
import { placeAt } from './locate';
import { isInEurope } from './regions';
import { searchPlaces } from './searchPlaces';

const { gazetteer } = loadTables().geometry;
const find = text => searchPlaces(text, gazetteer);

describe('search', () => {
  test.each([
    ['izmir', 'İzmir'],
    ['IZMIR', 'İzmir'],
    ['İZMİR ', 'İzmir'],
    ['igdir', 'Iğdır'],
    ['SANLIURFA', 'Şanlıurfa'],
    ['Urfa', 'Şanlıurfa'],
    ['Antep', 'Gaziantep'],
    ['Afyon', 'Afyonkarahisar'],
    ['İzmit', 'İzmit'],
    ['34', 'İstanbul'],
    ['6', 'Ankara'],
    ['oludeniz', 'Ölüdeniz'],
    ['alacati', 'Alaçatı'],
    ['Kadıköy, İstanbul', 'Kadıköy'],
    ['an', 'Ankara'],
  ])('"%s" finds %s first', (text, label) => {
    expect(find(text)[0].label).toBe(label);
  });

  test('namesakes come biggest first, and the province tells them apart', () => {
    expect(find('Edremit').map(({ detail }) => detail)).toEqual(['Balıkesir', 'Van']);
    expect(find('edremit van')[0].cityCode).toBe('65');
  });

  test('every town is found by its name and province, in any case', () => {
    fc.assert(
      fc.property(fc.constantFrom(...gazetteer.towns), fc.constantFrom('tr', 'en'), (town, locale) => {
        expect(find(`${town.label} ${town.detail}`.toLocaleUpperCase(locale))).toContain(town);
      }),
    );
  });

  test.each(['40.99,29.03', '40.99, 29.03', '40.99 29.03', '40,99; 29,03', '40,99 29,03'])(
    '"%s" is a position',
    text => {
      expect(find(text)).toMatchObject([{ lat: 40.99, lng: 29.03, cityCode: '34' }]);
    },
  );

  test.each(['', '???', '99', 'Atlantis', 'a'.repeat(10_000)])('nothing is found for bad text %#', text => {
    expect(find(text)).toEqual([]);
  });
});

test("İstanbul's and Çanakkale's districts lie on their own sides of the straits", () => {
  const inProvince = (code, isEuropean) =>
    gazetteer.towns.filter(
      ({ cityCode, kind, lng, lat }) =>
        cityCode === code && kind === 'district' && isInEurope([lng, lat]) === isEuropean,
    );
  expect([inProvince('34', true).length, inProvince('34', false).length]).toEqual([25, 14]);
  expect(
    inProvince('17', true)
      .map(({ label }) => label)
      .sort(),
  ).toEqual(['Eceabat', 'Gelibolu', 'Gökçeada']);
});

test('a point on the shore belongs to a town on its own side', () => {
  // Kilitbahir faces Çanakkale, 2 km away across the water.
  expect(placeAt([26.378, 40.148], '', gazetteer).detail).toBe('Eceabat, Çanakkale');
});

test.each([
  ['Ankara', 'ankara', 'samePlace'],
  ['Ankara', '39.925,32.856', 'samePlace'],
  ['Ankara', '48.85,2.35', 'outsideTurkey'],
  ['Kilis', '36.2,37.15', 'outsideTurkey'],
  ['Marmaris', '36.43,28.22', 'outsideTurkey'],
  ['Ankara', '91,400', 'outsideTurkey'],
  ['Adalar', 'Ankara', 'carFree'],
  ['Maltepe', '36.686,27.375', undefined],
])('%s to %s is refused as %s', (from, to, failure) => {
  expect(checkTrip(find(from)[0], find(to)[0], gazetteer)).toBe(failure);
});

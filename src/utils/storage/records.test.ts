import fc from 'fast-check';
import { loadSavedState, storage, writeRecord } from './records';
import version1 from './samples/version1.json';
import version2 from './samples/version2.json';

const [TOGG_KEY] = Object.keys(version1);

beforeEach(async () => {
  await storage.clear();
  await storage.setMany(version1);
});

test('what version 1 stored opens whole', async () => {
  const state = await loadSavedState();
  expect(state).toMatchObject({
    vehicles: [
      { nickname: 'Tüplü Egea', fuelType: 'lpg', cityL100: 10, highwayL100: 8.5, tollClass: 1, body: 'car' },
      { nickname: 'Togg', fuelType: 'electric', kwh100: 19.7, tollClass: 1 },
    ],
    defaultVehicleId: state.vehicles[1].id,
    options: { passengers: 4, ac: true, roofBox: true, avoidFerries: false },
    ownPrices: { electric: { kurus: 311, date: '2027-01-05' } },
    unreadableCount: 0,
  });
});

test.each([
  [2, 'van'],
  [3, 'towing'],
  [4, 'truck'],
  [5, 'truck'],
  [6, 'motorcycle'],
])('a vehicle of class %i from version 1 is a %s', async (tollClass, body) => {
  await storage.setItem(TOGG_KEY, version1[TOGG_KEY].replace('"tollClass":1', `"tollClass":${tollClass}`));
  expect((await loadSavedState()).vehicles[1]).toMatchObject({ nickname: 'Togg', tollClass, body });
});

test('what version 2 stored opens whole, beside records that are still in version 1', async () => {
  await storage.setMany(version2);
  expect(await loadSavedState()).toMatchObject({
    vehicles: [
      { nickname: 'Tüplü Egea' },
      { nickname: 'Togg' },
      { nickname: 'Kamyon', tollClass: 2, body: 'truck' },
    ],
    hourValue: 600,
    unreadableCount: 0,
  });
});

test('a record is written as the newest sample has it', async () => {
  await writeRecord('hour-value', 600);
  expect(await storage.getItem('hour-value')).toBe(version2['hour-value']);
});

test('any damaged record is kept aside and reported once, and the rest open', async () => {
  const cutShort = fc.nat(version1[TOGG_KEY].length - 1).map(length => version1[TOGG_KEY].slice(0, length));
  const wrongShape = fc.jsonValue().map(value => JSON.stringify({ version: 1, value }));
  const outOfRange = fc
    .constantFrom('"19.7"', '-1', 'null')
    .map(figure => version1[TOGG_KEY].replace('19.7', figure));
  await fc.assert(
    fc.asyncProperty(fc.oneof(cutShort, wrongShape, outOfRange), async text => {
      await storage.clear();
      await storage.setMany({ ...version1, [TOGG_KEY]: text });
      expect(await loadSavedState()).toMatchObject({
        vehicles: [{ nickname: 'Tüplü Egea' }],
        unreadableCount: 1,
      });
      const aside = (await storage.getAllKeys()).find(key => key.startsWith('unreadable/'));
      expect(await storage.getItem(aside)).toBe(text);
      expect((await loadSavedState()).unreadableCount).toBe(0);
    }),
  );
});

test("a later release's record is left where it is", async () => {
  const later = JSON.stringify({ version: 99, value: {} });
  await storage.setItem(TOGG_KEY, later);
  expect((await loadSavedState()).unreadableCount).toBe(1);
  expect(await storage.getItem(TOGG_KEY)).toBe(later);
});

test('a damaged record stays put when it cannot be copied aside', async () => {
  await storage.setItem(TOGG_KEY, '{');
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('full'));
  expect((await loadSavedState()).vehicles).toHaveLength(1);
  expect(await storage.getItem(TOGG_KEY)).toBe('{');
});

import fc from 'fast-check';
import { KNOWN } from '../../../testing/knownTrips';
import { DEFAULT_OPTIONS, estimateTrip } from '../estimate/estimateTrip';
import { metresBetween } from '../geo/distance';
import { searchPlaces } from '../places/searchPlaces';
import { loadTables } from '../tables/loadTables';
import { barredCrossings } from '../tolls/tollClasses';
import { TYPICAL_CAR } from '../vehicles/figures';
import { findAtlasRoutes } from './findAtlasRoutes';

const tables = loadTables();

function plan(start, end, { tollClass = 1, avoidFerries = false } = {}) {
  const [from, to] = [start, end].map(place =>
    place.label ? place : searchPlaces(place, tables.gazetteer)[0],
  );
  const { value, failure } = findAtlasRoutes(
    from,
    to,
    { avoidFerries, barred: barredCrossings(tollClass, tables.tollMap) },
    tables,
  );
  const input = {
    origin: from,
    vehicle: { ...TYPICAL_CAR, tollClass },
    options: DEFAULT_OPTIONS,
    ownPrices: {},
    today: '2027-01-05',
  };
  return failure ?? estimateTrip(value, input, tables).routes;
}
const liraOf = ({ lines }) => lines.map(({ amount }) => amount / 100);
const idsOf = routes => routes.flatMap(({ lines }) => lines.map(({ id }) => id));

test('acceptance 6: Kadıköy and İzmir pay the same each way, with Osmangazi as its own line', () => {
  const [[south, ...others], [north]] = [plan('Kadıköy', 'İzmir'), plan('İzmir', 'Kadıköy')];
  expect(liraOf(south)).toEqual(KNOWN.kadikoyToIzmir);
  expect(liraOf(north)).toEqual([...KNOWN.kadikoyToIzmir].reverse());
  expect(south.lines.map(({ kind }) => kind)).toEqual(['highway', 'bridge', 'highway', 'highway']);
  expect(others.at(-1)).toMatchObject({ tags: ['cheapest'], lines: [] });
});

test('Kadıköy to Ankara is one ticket', () => {
  expect(liraOf(plan('Kadıköy', 'Ankara')[0])).toEqual([KNOWN.kadikoyToAnkara]);
});

test('acceptance 7: Gebze to Yalova offers the ferry, until ferries are avoided', () => {
  expect(plan('Gebze', 'Yalova').map(liraOf)).toContainEqual([KNOWN.eskihisarFerry]);
  expect(idsOf(plan('Gebze', 'Yalova', { avoidFerries: true }))).not.toContain('eskihisar-topcular');
});

test('a ferry that saves nothing is not offered', () => {
  expect(idsOf(plan('Edirne', 'Ankara'))).not.toContain('sirkeci-harem');
});

test('a mere detour to the same ferry is not offered', () => {
  expect(plan('Çanakkale', 'Bozcaada')).toHaveLength(1);
});

test('the cheapest way over the Bosphorus pays for the bridge alone', () => {
  expect(liraOf(plan('Edirne', 'Ankara').find(({ tags }) => tags.includes('cheapest')))).toEqual([
    KNOWN.bosphorusBridge,
  ]);
});

test('a lorry crosses by the third bridge', () => {
  const routes = plan('Edirne', 'Ankara', { tollClass: 4, avoidFerries: true });
  expect(
    routes.map(
      route => idsOf([route]).includes('yavuz-sultan-selim') || idsOf([route]).includes('1915-canakkale'),
    ),
  ).not.toContain(false);
  expect(routes.some(({ isComplete }) => isComplete)).toBe(true);
});

test("Gökçeada's ticket is paid going and not coming back", () => {
  expect(liraOf(plan('Eceabat', 'Gökçeada')[0])).toEqual([KNOWN.gokceadaReturnTicket]);
  expect(plan('Gökçeada', 'Eceabat')[0].lines).toMatchObject([{ amount: 0, notes: ['alreadyPaid'] }]);
});

test('no route comes with its reason', () => {
  expect(plan('Ankara', 'Gökçeada', { avoidFerries: true })).toBe('needsFerry');
  expect(plan('Ankara', 'Marmara')).toBe('noRoute');
  expect(plan('Polatlı', '39.6,32.16')).toBe('sameTown');
});

test('every town but two islands can be reached and left', () => {
  const { leaving, arriving } = tables.atlas;
  const isCutOff = ({ rank }) => [leaving, arriving].some(({ first }) => first[rank] === first[rank + 1]);
  expect(tables.gazetteer.towns.filter(isCutOff).map(({ label }) => label)).toEqual(['Adalar', 'Marmara']);
});

test('any trip is longer than the crow flies, open to the vehicle, and charged for nothing twice', () => {
  const town = fc.constantFrom(
    ...tables.gazetteer.towns.filter(({ label }) => !['Adalar', 'Marmara'].includes(label)),
  );
  fc.assert(
    fc.property(town, town, fc.integer({ min: 1, max: 6 }), (from, to, tollClass) => {
      const crowKm = metresBetween([from.lng, from.lat], [to.lng, to.lat]) / 1000;
      fc.pre(crowKm > 20);
      for (const route of plan(from, to, { tollClass })) {
        expect(route.facts.km).toBeGreaterThan(0.9 * crowKm);
        expect(route.isBarred).toBe(false);
        expect(new Set(idsOf([route])).size).toBe(route.lines.length);
        expect(route.lines.map(({ unknownReason }) => unknownReason)).not.toContain('untraced');
      }
    }),
    { numRuns: 300 },
  );
});

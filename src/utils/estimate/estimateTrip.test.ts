import fc from 'fast-check';
import { toyMap } from '../../../testing/toyRoads';
import { routeName, totalText, tradeText } from '../presenters/route';
import { DEFAULT_OPTIONS, estimateTrip } from './estimateTrip';

const tables = {
  tollMap: toyMap,
  gazetteer: {
    provinceNames: new Map([
      ['06', 'Ankara'],
      ['34', 'İstanbul'],
    ]),
  },
  fuelPrices: {
    pumps: {
      date: '2027-01-01',
      byProvince: {
        '06': { petrol: 50, diesel: 45, lpg: 25 },
        '34-europe': { petrol: 52 },
        '34-asia': { petrol: 54 },
      },
    },
    chargers: { date: '2026-12-01', byOperator: { a: 10, b: 14, c: 15, d: 30 } },
  },
};
const diesel = { fuelType: 'diesel', cityL100: 6, highwayL100: 5, tollClass: 1 };
const ticket = (entry, exit) => ({ kind: 'ticket', system: 't1', entry, exit });
const crossing = id => ({ kind: 'crossing', crossing: id });
const ferry = line => ({ kind: 'ferry', line, isFromB: false });
const route = (facts = {}) => ({
  km: 400,
  seaKm: 0,
  minutes: 240,
  highwayShare: 1,
  congestedShare: 0,
  charges: [],
  towns: [],
  ...facts,
});

function estimate(routes, { options = {}, overlap = routes.map(() => routes.map(() => 0)), ...input } = {}) {
  const defaults = { origin: { cityCode: '06' }, vehicle: diesel, ownPrices: {}, today: '2027-01-05' };
  return estimateTrip(
    { source: 'atlas', routes, overlap },
    { ...defaults, options: { ...DEFAULT_OPTIONS, ...options }, ...input },
    tables,
  );
}
const only = (facts, input?) => estimate([route(facts)], input).routes[0];

describe('fuel', () => {
  test('acceptance 3: 400 km at 5.0 L and 45 ₺ is 900 ₺', () => {
    expect(only({})).toMatchObject({ fuel: 90000, total: 90000, fuelQuantity: 20 });
  });

  test('acceptance 4: air conditioning and three people make it 983 ₺', () => {
    expect(only({}, { options: { ac: true, passengers: 3 } }).fuel).toBe(98300);
  });

  test('100 km at 4.1 L and 45 ₺ is 185 ₺', () => {
    expect(only({ km: 100 }, { vehicle: { ...diesel, highwayL100: 4.1 } }).total).toBe(18500);
  });

  test('a roof box adds 10% on the open road and 4% elsewhere', () => {
    expect(only({ km: 100, highwayShare: 0.5 }, { options: { roofBox: true } }).fuelQuantity).toBeCloseTo(
      2.75 + 3.12,
    );
  });

  test.each([
    ['petrol', 1.15],
    ['diesel', 1.15],
    ['lpg', 1.15],
    ['hybrid', 1.08],
    ['electric', 1.08],
  ])('a jam raises %s use by %f', (fuelType, factor) => {
    expect(
      only({ km: 100, congestedShare: 1 }, { vehicle: { ...diesel, fuelType, kwh100: 5 } }).fuelQuantity,
    ).toBeCloseTo(5 * factor);
  });

  test('kilometres at sea burn nothing', () => {
    expect(only({ km: 430, seaKm: 30 }).fuel).toBe(90000);
  });
});

describe('unit price', () => {
  const priceOf = (fuelType, input = {}) =>
    estimate([route()], { vehicle: { ...diesel, fuelType, kwh100: 18 }, ...input }).price;

  test.each([
    ['petrol', 5000],
    ['hybrid', 5000],
    ['diesel', 4500],
    ['lpg', 2500],
    ['electric', 1450],
  ])('%s costs %i kuruş', (fuelType, kurus) => {
    expect(priceOf(fuelType).kurus).toBe(kurus);
  });

  test("İstanbul's side comes from the coordinates", () => {
    expect(priceOf('petrol', { origin: { cityCode: '34', lng: 29.026, lat: 41.048 } })).toMatchObject({
      kurus: 5200,
      side: 'europe',
    });
    expect(priceOf('petrol', { origin: { cityCode: '34', lng: 29.045, lat: 41.043 } })).toMatchObject({
      kurus: 5400,
      side: 'asia',
    });
  });

  test('a province with no price uses the national average, and says so', () => {
    expect(priceOf('petrol', { origin: { cityCode: '81' } })).toMatchObject({
      kurus: 5200,
      source: 'nationalAverage',
    });
  });

  test("the driver's own price wins, for its own fuel only", () => {
    const ownPrices = { petrol: { kurus: 6000, date: '2027-01-04' } };
    expect(priceOf('hybrid', { ownPrices })).toEqual({ kurus: 6000, date: '2027-01-04', source: 'own' });
    expect(priceOf('diesel', { ownPrices }).source).toBe('province');
  });

  test('is stale after 7 days', () => {
    expect(['2027-01-08', '2027-01-09'].map(today => estimate([route()], { today }).arePricesStale)).toEqual([
      false,
      true,
    ]);
  });
});

test('a tariff from before this year is flagged, on the routes that use it', () => {
  const routes = [route({ minutes: 200, charges: [ticket('a', 'b')] }), route()];
  const yearsOn = today => estimate(routes, { today }).routes.map(({ oldTariffYear }) => oldTariffYear);
  expect(yearsOn('2026-12-31')).toEqual([undefined, undefined]);
  expect(yearsOn('2027-01-01')).toEqual([2026, undefined]);
});

describe('comparison', () => {
  const bridge = route({ minutes: 200, charges: [ticket('a', 'd'), crossing('bridge')] });
  const free = route({ minutes: 300, km: 420 });

  test('acceptance 5: tags the fastest and the cheapest, and names the trade', () => {
    const { routes } = estimate([free, bridge]);
    expect(
      routes.map(priced => [routeName(priced, routes), totalText(priced), priced.tags, tradeText(priced)]),
    ).toEqual([
      ['via Long', '1,500 ₺', ['fastest'], undefined],
      ['Toll-free', '945 ₺', ['cheapest'], '555 ₺ less, 1 h 40 longer'],
    ]);
  });

  test('routes to an island are named by what tells them apart', () => {
    const ways = [[crossing('tunnel')], [ferry('gulf')], []];
    const { routes } = estimate(
      ways.map((way, index) => route({ minutes: 200 + index, charges: [...way, ferry('island')] })),
    );
    expect(routes.map(priced => routeName(priced, routes))).toEqual([
      'via Deep',
      'via gulf ferry',
      'via island ferry',
    ]);
  });

  test('one route can carry both tags', () => {
    expect(only({}).tags).toEqual(['cheapest', 'fastest']);
  });

  test('a route with an unknown charge is never the cheapest, and both routes say that it might be', () => {
    const { routes } = estimate([route({ minutes: 200, km: 300, charges: [ferry('unpriced')] }), free]);
    expect(routes).toMatchObject([
      { tags: ['fastest'], doubt: 'mayBeCheaper' },
      { tags: ['cheapest'], doubt: 'mayBeUndercut' },
    ]);
    expect([totalText(routes[0]), tradeText(routes[1])]).toEqual(['at least 675 ₺', '1 h 40 longer']);
  });

  test('an unknown charge on the dearer route makes the saving a lower bound', () => {
    const { routes } = estimate([route({ minutes: 200, km: 500, charges: [ferry('unpriced')] }), free]);
    expect([routes[1].doubt, tradeText(routes[1])]).toEqual([
      undefined,
      'at least 180 ₺ less, 1 h 40 longer',
    ]);
  });

  test('a barred crossing is offered only when there is nothing else', () => {
    const [tunnel, van] = [
      route({ minutes: 100, charges: [crossing('tunnel')] }),
      { vehicle: { ...diesel, tollClass: 2 } },
    ];
    expect(estimate([tunnel, free], van).routes.map(({ facts }) => facts)).toEqual([free]);
    expect(estimate([tunnel], van).routes).toMatchObject([{ isBarred: true }]);
  });

  test('the third route is another kind of way before it is another road', () => {
    const [boat, lesserToll] = [
      route({ minutes: 280, charges: [ferry('gulf')] }),
      route({ minutes: 230, charges: [ticket('a', 'b')], km: 430 }),
    ];
    expect(estimate([bridge, lesserToll, boat, free]).routes.map(({ facts }) => facts)).toEqual([
      bridge,
      boat,
      free,
    ]);
  });

  test('a third that another route beats on both time and price is passed over', () => {
    const sensible = route({ minutes: 210, charges: [ticket('a', 'c')] });
    const beaten = route({ minutes: 250, charges: [crossing('tunnel')] });
    const routes = [bridge, sensible, beaten, free];
    const overlap = routes.map((_, a) => routes.map(() => (a === 1 ? 0.9 : 0.1)));
    expect(estimate(routes, { overlap }).routes.map(({ facts }) => facts)).toEqual([bridge, sensible, free]);
  });

  test('of two like thirds, the one with less shared road is kept', () => {
    const routes = [
      route({ minutes: 200, km: 300 }),
      free,
      route({ minutes: 210 }),
      route({ minutes: 220 }),
      route({ minutes: 230 }),
    ];
    const overlap = routes.map((_, a) => routes.map((__, b) => (a === 2 || b === 2 ? 0.9 : 0.1)));
    expect(estimate(routes, { overlap }).routes.map(({ facts }) => facts.minutes)).toEqual([200, 220, 230]);
  });
});

test('for any routes: lines add up to a whole total, and the tags are true of all that were found', () => {
  const charges = fc.subarray([
    ticket('a', 'd'),
    crossing('bridge'),
    ticket('b', 'd'),
    crossing('tunnel'),
    ferry('gulf'),
    ferry('island'),
  ]);
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  const facts = fc.record({
    km: fc.integer({ min: 1, max: 2000 }),
    minutes: fc.integer({ min: 1, max: 999 }),
    highwayShare: share,
    congestedShare: share,
    charges,
  });
  fc.assert(
    fc.property(
      fc.array(facts, { minLength: 1, maxLength: 7 }),
      fc.constantFrom(1, 6),
      fc.integer({ min: 1, max: 9999 }),
      (found, tollClass, kurus) => {
        const input = {
          vehicle: { ...diesel, tollClass },
          ownPrices: { diesel: { kurus, date: '2027-01-05' } },
        };
        const { routes } = estimate(found.map(route), input);
        const alone = found.map(one => only(one, input));
        expect(routes.length).toBeLessThanOrEqual(3);
        for (const { fuel, lines, total, fuelQuantity } of routes) {
          expect(total % 100).toBe(0);
          expect(lines.reduce((sum, line) => sum + (line.amount ?? 0), fuel)).toBe(total);
          expect(fuel).toBeGreaterThanOrEqual(0);
          expect(Math.abs(fuel - fuelQuantity * kurus)).toBeLessThan(100);
        }
        const tagged = tag => routes.filter(({ tags }) => tags.includes(tag));
        const totals = alone.filter(({ isComplete }) => isComplete).map(({ total }) => total);
        expect(tagged('fastest').map(priced => priced.facts.minutes)).toEqual([
          Math.min(...found.map(({ minutes }) => minutes)),
        ]);
        expect(tagged('cheapest').map(({ total, isComplete }) => [total, isComplete])).toEqual(
          totals.length ? [[Math.min(...totals), true]] : [],
        );
      },
    ),
  );
});

import fc from 'fast-check';
import { avoidsTolls, refusal, routesAnswer, startFakeRadar } from '../../../testing/fakeRadar';
import { radarRoute } from '../../../testing/radarReplies';
import { at, toyMap } from '../../../testing/toyRoads';
import { loadTables } from '../tables/loadTables';
import { findRadarRoutes } from './findRadarRoutes';
import { readRoute } from './readRoute';
import { MAX_REPLY_LENGTH } from './request';
import { searchAddresses } from './searchAddresses';

const { gazetteer } = loadTables().geometry;
const trip = { from: { lat: 39, lng: 33 }, to: { lat: 39.1, lng: 33.5 } };
const tolled = radarRoute([{ line: [at(-3), at(63)], kmh: 115 }]);
const free = radarRoute([{ line: [at(-3), at(30, 9), at(63)], kmh: 70 }]);
const byFerry = radarRoute([
  { line: [at(10, -40), at(18, -40)], kmh: 20, step: { maneuver: 'ferry-enter' } },
]);

let radar;
beforeEach(async () => (radar = await startFakeRadar()));
afterEach(() => radar.close());

const settings = () => ({ url: radar.url, key: 'prj_test_pk_key' });
const find = ({ avoidFerries = false, skipped = [], ...means } = {}) =>
  findRadarRoutes(
    settings(),
    { ...trip, skipped, pricing: { options: { avoidFerries } } },
    { tollMap: toyMap, gazetteer },
    { mixesFor: () => [], onProgress: () => {}, ...means },
  );
const avoidsAsked = () =>
  radar.asked.map(({ query }) => query.avoid.replace(/,?borderCrossings$/, '')).sort();

/** Shortens the client's waits a hundredfold, and records them. */
function hurryTimers() {
  const [waits, realTimeout] = [[], setTimeout];
  const spy = jest.spyOn(globalThis, 'setTimeout').mockImplementation((work, ms) => {
    waits.push(ms);
    return realTimeout(work, ms / (ms === 10_000 ? 10 : 100));
  });
  return { waits, restore: () => spy.mockRestore() };
}

describe('directions', () => {
  test('asks for alternatives and for a toll-free route, in metres, with the bare key', async () => {
    radar.answer = ({ query }) => routesAnswer(avoidsTolls(query) ? free : tolled);
    const { value } = await find();
    expect(value.routes.map(({ charges }) => charges.length)).toEqual([2, 0]);
    const common = { locations: '39,33|39.1,33.5', mode: 'car', units: 'metric', geometry: 'polyline6' };
    expect(radar.asked.map(({ query }) => query)).toEqual(
      expect.arrayContaining([
        { ...common, alternatives: 'true', avoid: 'borderCrossings' },
        { ...common, avoid: 'tolls,borderCrossings' },
      ]),
    );
    expect(radar.asked.map(({ path, headers }) => [path, headers.authorization])).toEqual(
      Array(2).fill(['/v1/route/directions', 'prj_test_pk_key']),
    );
  });

  test('asks again by land where a ferry is all it got, four times at most', async () => {
    radar.answer = () => routesAnswer(byFerry);
    await find();
    expect(avoidsAsked()).toEqual(['', 'ferries', 'tolls', 'tolls,ferries']);
  });

  test('avoiding ferries asks for it, filters too, and says why nothing is left', async () => {
    radar.answer = () => routesAnswer(byFerry);
    expect(await find({ avoidFerries: true })).toEqual({ failure: 'needsFerry' });
    expect(avoidsAsked()).toEqual(['ferries', 'tolls,ferries']);
  });

  test('reports the first route before the other reply comes', async () => {
    let release;
    const firstShown = new Promise(resolve => (release = resolve));
    radar.answer = async ({ query }) =>
      routesAnswer(avoidsTolls(query) ? await firstShown.then(() => free) : tolled);
    const counts = [];
    await find({ onProgress: ({ routes }) => release(counts.push(routes.length)) });
    expect(counts).toEqual([1, 2]);
  });

  test('keeps what succeeded, and says that some is missing', async () => {
    radar.answer = ({ query }) => (avoidsTolls(query) ? refusal(502) : routesAnswer(tolled));
    expect((await find()).value).toMatchObject({
      mayLack: 'cheaper',
      routes: [{ minutes: tolled.duration.value }],
    });
  });
});

describe('mixes', () => {
  const waypoint = at(30, 4);
  const mix = radarRoute([{ line: [at(-3), waypoint, at(63)], kmh: 80 }]);
  const isMix = query => query.locations.split('|').length > 2;
  const answerWith = route => {
    radar.answer = ({ query }) => routesAnswer(isMix(query) ? route : avoidsTolls(query) ? free : tolled);
  };

  test('are asked for through their waypoints, and priced as they come back', async () => {
    answerWith(mix);
    const { value } = await find({ mixesFor: () => [[waypoint]] });
    expect(radar.asked[2].query.locations).toBe(`39,33|${waypoint[1]},${waypoint[0]}|39.1,33.5`);
    expect(radar.asked[2].query.alternatives).toBeUndefined();
    expect(value.routes[2]).toMatchObject({ minutes: mix.duration.value, waypoints: [waypoint] });
  });

  test.each([
    ['goes out and back to its waypoint', [at(-3), at(30, 2), waypoint, at(30.02, 2), at(63)]],
    [
      'finds it on the other carriageway',
      [at(-3, 4), at(32, 4), at(32, 4.02), at(28, 4.02), at(28, 4), at(63, 4)],
    ],
  ])('one that %s is dropped', async (_, line) => {
    answerWith(radarRoute([{ line, kmh: 80 }]));
    const { value } = await find({ mixesFor: () => [[waypoint]] });
    expect([value.routes.length, value.mayLack]).toEqual([2, undefined]);
  });

  test('get what is left of six requests', async () => {
    const mixesFor = jest.fn(() => []);
    answerWith(mix);
    await find({ mixesFor });
    radar.answer = () => routesAnswer(byFerry);
    await find({ mixesFor });
    expect(mixesFor.mock.calls.map(([, count]) => count)).toEqual([4, 2]);
  });
});

describe('failures', () => {
  test.each([
    ['noRoute', refusal(400, 'Route not found.')],
    ['noRoute', routesAnswer()],
    ['unavailable', refusal(400, 'Invalid locations.')],
    ['badKey', refusal(401)],
    ['quota', refusal(402)],
    ['badKey', refusal(403)],
    ['unavailable', { status: 502, body: '<html>' }],
    ['badReply', { body: '<html>' }],
    ['badReply', { body: {} }],
    ['badReply', routesAnswer({ ...free, geometry: { polyline: '??' } })],
    ['badReply', routesAnswer({ ...free, distance: { value: '12' } })],
  ])('%s, with no retry (%#)', async (failure, answer) => {
    radar.answer = () => answer;
    expect(await find()).toEqual({ failure });
    expect(radar.asked).toHaveLength(2);
  });

  test('a reply over the limit is refused', async () => {
    radar.answer = () => ({ body: ' '.repeat(MAX_REPLY_LENGTH + 1) });
    expect(await find()).toEqual({ failure: 'replyTooLarge' });
  });

  test('no connection is offline', async () => {
    await radar.close();
    expect(await find()).toEqual({ failure: 'offline' });
  });

  describe('that take time', () => {
    let timers;
    beforeEach(() => (timers = hurryTimers()));
    afterEach(() => timers.restore());

    test.each([
      [429, 'busy'],
      [500, 'unavailable'],
      [503, 'unavailable'],
    ])('%i backs off twice, from a second', async (status, failure) => {
      radar.answer = () => refusal(status);
      expect(await find()).toEqual({ failure });
      expect(radar.asked).toHaveLength(6);
      expect(timers.waits).toEqual(expect.arrayContaining([1000, 2000]));
    });

    test('a retry that succeeds is a success', async () => {
      radar.answer = () => (radar.asked.length <= 2 ? refusal(429) : routesAnswer(free));
      expect((await find()).value.mayLack).toBeUndefined();
    });

    test('silence ends after 10 s', async () => {
      radar.answer = () => new Promise(() => {});
      expect(await find()).toEqual({ failure: 'unavailable' });
      expect(timers.waits).toContain(10_000);
    });

    test('a cancelled trip is not retried', async () => {
      const controller = new AbortController();
      radar.answer = () => {
        controller.abort();
        return refusal(429);
      };
      await find({ cancel: controller.signal });
      expect(radar.asked.length).toBeLessThanOrEqual(2);
    });
  });

  test('a line that is cut short anywhere is refused, not priced without its tolls', () => {
    const { polyline } = free.geometry;
    const cut = [...polyline].map((_, length) => ({
      ...free,
      geometry: { polyline: polyline.slice(0, length) },
    }));
    expect(cut.filter(route => readRoute(route, toyMap))).toEqual([]);
  });

  test('no JSON in any field of a route throws or gives a figure that is not a number', () => {
    fc.assert(
      fc.property(fc.constantFrom(...Object.keys(tolled)), fc.jsonValue(), (name, value) => {
        const route = readRoute({ ...tolled, [name]: value }, toyMap);
        expect(
          !route || [route.km, route.minutes, route.seaKm, route.highwayShare].every(Number.isFinite),
        ).toBe(true);
      }),
    );
  });
});

test('address search sends text as text, and takes the province from the position', async () => {
  const hotel = {
    latitude: 37.03,
    longitude: 27.43,
    placeLabel: 'Deniz Otel',
    formattedAddress: 'Bodrum TR',
    stateCode: 'XX',
  };
  radar.answer = () => ({
    body: { addresses: [hotel, { latitude: 41.05, longitude: 29 }, { placeLabel: 'Nowhere' }] },
  });
  const { value } = await searchAddresses(
    settings(),
    { query: 'a&b=ç #1', near: { lat: 40.99157, lng: 29.02702 } },
    gazetteer,
  );
  expect(radar.asked[0].query).toEqual({
    query: 'a&b=ç #1',
    near: '40.99,29.03',
    layers: 'fine,coarse',
    countryCode: 'TR',
  });
  expect(value).toMatchObject([
    { label: 'Deniz Otel', detail: 'Bodrum TR', cityCode: '48' },
    { label: expect.stringContaining('İstanbul'), cityCode: '34' },
  ]);
});

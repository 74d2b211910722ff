import type { Offer, RouteCost } from '../../src/types/estimate';
import type { Plan } from '../../src/types/plan';
import type { RadarSettings } from '../../src/types/radar';
import type { TollClass } from '../../src/types/tolls';
import { costRoute } from '../../src/utils/estimate/costRoute';
import { burdenOf } from '../../src/utils/estimate/hourValue';
import { positionOf } from '../../src/utils/places/locate';
import { readRoute } from '../../src/utils/radar/readRoute';
import { routeFacts } from '../../src/utils/routes/routeFacts';
import { dayOf } from '../../src/utils/time/days';
import { waypointsOf } from '../../src/utils/trip/navigatorLinks';
import { kindOfClass } from '../../src/utils/vehicles/bodies';
import { TYPICAL_CAR } from '../../src/utils/vehicles/figures';
import { seededDraws } from '../../testing/seededRandom';
import { TEST_TIME, offerFor } from '../../testing/tripRequest';
import { readShared } from '../roads/sharedFolder';
import { driveMix } from './driveMix';
import { type Reference, type ReplyRoute, replyOf, signatureOf, tables, withStandIn } from './reference';
import { note, report, reportShare, shareText } from './report';

interface MixCase {
  from: string;
  to: string;
  routes: { total: number; minutes: number }[];
}

const HOUR_VALUES = [300, 1000, 2000];
// The price that the cases were found at.
const OWN_PRICES = { petrol: { kurus: 7100, date: dayOf(TEST_TIME) } };
const SEEDED_TRIPS = 100;
const CLASSES: TollClass[] = [1, 1, 2, 3, 5, 6];
const MAX_REQUESTS = 6;

/** How far the recommended route is above the best listed, for each case and value of an hour. */
async function excesses(cases: MixCase[], radar?: RadarSettings, afterEach?: () => void): Promise<number[]> {
  const found: number[] = [];
  for (const { from, to, routes } of cases) {
    for (const hourValue of HOUR_VALUES) {
      const { chosen } = await offerFor(tables, [from, to], { hourValue, ownPrices: OWN_PRICES }, { radar });
      const best = Math.min(...routes.map(({ total, minutes }) => total + (minutes * hourValue) / 60));
      const excess = burdenOf(chosen, hourValue) / best - 1;
      if (excess > 0.02) note(`${from} → ${to} at ${hourValue} ₺`, `${(100 * excess).toFixed(1)}% above`);
      found.push(excess);
      afterEach?.();
    }
  }
  return found;
}

function priceReply(reply: ReplyRoute, { geometry, pricing }: Plan): RouteCost | undefined {
  const route = readRoute(reply, geometry.tollMap);
  return route && costRoute([routeFacts(route, 'radar', geometry.gazetteer)], pricing);
}

/** Trips between districts, in several classes, whose fastest route has a toll. */
async function seededTrips(seed: number): Promise<(Offer & { plan: Plan; hourValue: number })[]> {
  const { pick } = seededDraws(seed);
  const towns = tables.geometry.gazetteer.towns.filter(({ kind }) => kind === 'district');
  const trips = [];
  while (trips.length < SEEDED_TRIPS) {
    const [vehicle, hourValue] = [{ ...TYPICAL_CAR, ...kindOfClass(pick(CLASSES)) }, pick(HOUR_VALUES)];
    const trip = await offerFor(tables, [pick(towns), pick(towns)], { vehicle, hourValue }).catch(
      () => undefined,
    );
    if (trip && trip.routes[0].tolls > 0 && trip.chosen.lines.length) trips.push({ ...trip, hourValue });
  }
  return trips;
}

async function checkSeededTrips(reference: Reference, seed: number): Promise<void> {
  const results = (await seededTrips(seed)).map(({ plan, chosen, hourValue }) => {
    const { from, to } = plan.legs[0];
    const path = driveMix(chosen, plan, hourValue);
    const driven = path && priceReply(replyOf(reference, path), plan);
    const isSame = !!driven && signatureOf(driven.lines) === signatureOf(chosen.lines);
    if (!isSame) {
      const [wanted, got] = [chosen, driven].map(route =>
        signatureOf(route?.lines ?? []).replace(/[\w-]+:/g, ''),
      );
      note(`${from.label} → ${to.label}`, `wanted ${wanted}; drove ${got}`);
    }

    const points = [positionOf(from), ...waypointsOf(chosen.legs[0].facts, plan.geometry), positionOf(to)];
    const legs = points
      .slice(1)
      .map((point, index) => reference.drive(points[index], point))
      .filter(roads => roads.length);
    const steered = priceReply(reference.routeOf(legs, { units: 'metric' }), plan);
    const isWithin = (route: RouteCost | undefined, share: number) =>
      !!route && burdenOf(route, hourValue) < (1 + share) * burdenOf(chosen, hourValue);
    return { isSame, isAsGood: isSame && isWithin(driven, 0.02), isSteered: isWithin(steered, 0.03) };
  });
  reportShare(
    'Seeded recommended mixes, driven on the roads with the same tolls',
    results.map(({ isSame }) => isSame),
    0.95,
  );
  const shareOf = (key: keyof (typeof results)[number]) =>
    shareText(results.filter(result => result[key]).length, results.length);
  note('Of those trips, driven within 2% of the estimate’s total and time', shareOf('isAsGood'));
  note('Within 3% when the reference router is given only the waypoints', shareOf('isSteered'));
}

export async function checkMixes(reference: Reference, seed: number): Promise<void> {
  const cases: MixCase[] = JSON.parse(readShared('roads/mix_cases.json'));
  const byAtlas = await excesses(cases);
  reportShare(
    'Mix cases within 2% of the best listed',
    byAtlas.map(excess => excess <= 0.02),
    0.9,
  );
  await checkSeededTrips(reference, seed);

  await withStandIn(reference, async (radar, server) => {
    const counts = [0];
    server.on('request', () => counts[counts.length - 1]++);
    const byRadar = await excesses(cases, radar, () => counts.push(0));
    reportShare(
      'Mix cases within 3%, through the Radar client',
      byRadar.map(excess => excess <= 0.03),
      0.9,
    );
    report(
      `Most requests for a leg (at most ${MAX_REQUESTS})`,
      String(Math.max(...counts)),
      Math.max(...counts) <= MAX_REQUESTS,
    );
  });
}

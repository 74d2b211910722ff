import type { LngLat } from '../../src/types/geo';
import type { Place } from '../../src/types/places';
import type { Charge } from '../../src/types/routes';
import { offerRoutes } from '../../src/utils/estimate/offerRoutes';
import { DEFAULT_OPTIONS } from '../../src/utils/estimate/pricing';
import { isInEurope } from '../../src/utils/places/regions';
import { planTrip } from '../../src/utils/trip/planTrip';
import { KNOWN, sumOf } from '../../testing/knownTrips';
import { seededDraws } from '../../testing/seededRandom';
import { offerFor, tripRequest } from '../../testing/tripRequest';
import { growPathTree, weighArcs } from '../roads/pathTree';
import { type Arc, metresOf, nearestStreetNode } from '../roads/roadGraph';
import { readSharedCsv } from '../roads/sharedFolder';
import { type Reference, billOf, hasUnknown, liraOf, replyOf, tables, tollsIn } from './reference';
import { note, report, reportShare, shareText } from './report';

interface Centre {
  cityCode: string;
  position: LngLat;
  node: number;
  town: Place;
}

const ROUTER_SAMPLES = 25;
const DISTRICT_SAMPLES = 50;

const quickest = weighArcs(arc => arc.minutes);
const { sections, systems, crossings, gantries } = tables.geometry.tollMap;
const EVERY_TOLL = [
  ...[...systems.keys()].map((system): Charge => ({
    kind: 'ticket',
    system,
    sections: [...sections.keys()],
  })),
  ...[...crossings.keys()].map((crossing): Charge => ({ kind: 'crossing', crossing })),
  { kind: 'linkFee', gantries: [...gantries.keys()] } satisfies Charge,
].map(charge => ({ leg: 0, charge }));
const isWithin5Percent = (km: number, realKm: number) => Math.abs(km - realKm) <= 0.05 * realKm;

const readCentres = (file: string): Centre[] =>
  readSharedCsv<'cityCode' | 'name' | 'lng' | 'lat'>(file).flatMap(({ cityCode, name, lng, lat }) => {
    const position: LngLat = [Number(lng), Number(lat)];
    const town = tables.geometry.gazetteer.towns.find(
      other => other.label === name && other.cityCode === cityCode,
    );
    return town ? [{ cityCode, position, town, node: nearestStreetNode(position) }] : [];
  });

async function compareWithRoads(reference: Reference, centres: Centre[]) {
  const pairs = [];
  for (const from of centres) {
    const tree = growPathTree(from.node, quickest);
    for (const to of centres.filter(({ node }) => node !== from.node)) {
      const request = tripRequest(tables, [from.town, to.town]);
      const { value: plan } = await planTrip(request, tables);
      if (!plan) continue;
      const path = tree.pathTo(to.node) as Arc[];
      pairs.push({
        ...{ from, to, routes: offerRoutes(plan, request.hourValue).routes },
        realKm: metresOf(path) / 1000,
        real: billOf(replyOf(reference, path)),
      });
    }
  }
  return {
    pairs,
    sameLength: pairs.map(({ routes, realKm }) => isWithin5Percent(routes[0].km, realKm)),
    sameToll: pairs
      .filter(({ real }) => tollsIn(real).length)
      .map(
        ({ routes: [{ lines }], real }) =>
          liraOf(lines) === liraOf(real) && hasUnknown(lines) === hasUnknown(real),
      ),
  };
}

async function checkKnownTrips() {
  const routesOf = async (from: string, to: string) => (await offerFor(tables, [from, to])).routes;
  for (const [from, to, lira] of [
    ['Kadıköy', 'İzmir', sumOf(KNOWN.kadikoyToIzmir)],
    ['İzmir', 'Kadıköy', sumOf(KNOWN.kadikoyToIzmir)],
    ['Kadıköy', 'Ankara', KNOWN.kadikoyToAnkara],
  ] as const) {
    const [fastest, ...others] = await routesOf(from, to);
    const isMet = liraOf(fastest.lines) === lira && others.some(({ total }) => total < fastest.total);
    report(`${from} → ${to} has ${lira} ₺ of tolls and a cheaper route`, `${liraOf(fastest.lines)} ₺`, isMet);
  }
  const ferries = (await routesOf('Gebze', 'Yalova')).flatMap(({ lines }) =>
    lines.filter(line => line.kind === 'ferry').map(({ id }) => id),
  );
  report('Gebze → Yalova offers the ferry', ferries.join(), ferries.includes('eskihisar-topcular'));
  const options = { ...DEFAULT_OPTIONS, avoidFerries: true };
  const { failure } = await planTrip(tripRequest(tables, ['Çanakkale', 'Gökçeada'], { options }), tables);
  report('Gökçeada with ferries avoided says why', String(failure), failure === 'needsFerry');
}

export async function checkAtlas(reference: Reference, seed: number): Promise<void> {
  const { sample } = seededDraws(seed);
  const provinces = readCentres('roads/provinces.csv');
  const { pairs, sameLength, sameToll } = await compareWithRoads(reference, provinces);
  report(
    'Province pairs with a route',
    String(pairs.length),
    pairs.length === provinces.length * (provinces.length - 1),
  );
  // drive() would take half an hour over all pairs, so one search a province stands in for it.
  const sameAsDrive = sample(pairs, ROUTER_SAMPLES).map(({ from, to, realKm }) => {
    const metres = reference.drive(from.position, to.position).reduce((sum, road) => sum + road.metres, 0);
    return Math.abs(metres - realKm * 1000) < 1;
  });
  reportShare('Sampled real routes that equal drive()', sameAsDrive, 1);
  reportShare('Province pairs: fastest route within 5% of the real km', sameLength, 0.95);
  reportShare('Tolled province pairs: the real route’s toll', sameToll, 0.95);

  const official = new Map(readSharedCsv<string>('roads/kgm_distances.csv').map(row => [row.cityCode, row]));
  const nearOfficial: boolean[] = [];
  for (const { from, to } of pairs.filter(
    pair => isInEurope(pair.from.position) === isInEurope(pair.to.position),
  )) {
    const { routes } = await offerFor(tables, [from.town, to.town], { skips: EVERY_TOLL });
    nearOfficial.push(isWithin5Percent(routes[0].km, Number(official.get(from.cityCode)?.[to.cityCode])));
  }
  reportShare('Province pairs on one side: toll-free route within 5% of KGM’s km', nearOfficial, 0.85);

  const districts = await compareWithRoads(
    reference,
    sample(readCentres('roads/districts.csv'), DISTRICT_SAMPLES),
  );
  const shareOf = (results: boolean[]) => shareText(results.filter(Boolean).length, results.length);
  note('District pairs: fastest route within 5% of the real km', shareOf(districts.sameLength));
  note('Tolled district pairs: the real route’s toll', shareOf(districts.sameToll));
  await checkKnownTrips();
}

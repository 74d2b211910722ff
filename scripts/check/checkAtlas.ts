import type { PricedRoute } from '../../src/types/estimate';
import type { LngLat } from '../../src/types/geo';
import type { Place } from '../../src/types/places';
import { findAtlasRoutes } from '../../src/utils/atlas/findAtlasRoutes';
import { DEFAULT_OPTIONS, dayOf, estimateTrip } from '../../src/utils/estimate/estimateTrip';
import { isInEurope } from '../../src/utils/places/regions';
import { searchPlaces } from '../../src/utils/places/searchPlaces';
import { TYPICAL_CAR } from '../../src/utils/vehicles/figures';
import { KNOWN, sumOf } from '../../testing/knownTrips';
import { seededRandom } from '../../testing/seededRandom';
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
const townOf = (query: string) => searchPlaces(query, tables.gazetteer)[0];
const isWithin5Percent = (km: number, realKm: number) => Math.abs(km - realKm) <= 0.05 * realKm;

function offeredRoutes(from: Place, to: Place): PricedRoute[] {
  const { value } = findAtlasRoutes(from, to, { avoidFerries: false, barred: [] }, tables);
  const input = {
    origin: from,
    vehicle: TYPICAL_CAR,
    options: DEFAULT_OPTIONS,
    ownPrices: {},
    today: dayOf(new Date()),
  };
  return value ? estimateTrip(value, input, tables).routes : [];
}

const readCentres = (file: string): Centre[] =>
  readSharedCsv<'cityCode' | 'name' | 'lng' | 'lat'>(file).flatMap(({ cityCode, name, lng, lat }) => {
    const position: LngLat = [Number(lng), Number(lat)];
    const town = tables.gazetteer.towns.find(other => other.label === name && other.cityCode === cityCode);
    return town ? [{ cityCode, position, town, node: nearestStreetNode(position) }] : [];
  });

function compareWithRoads(reference: Reference, centres: Centre[]) {
  const pairs = centres.flatMap(from => {
    const tree = growPathTree(from.node, quickest);
    return centres.flatMap(to => {
      const routes = from.node === to.node ? [] : offeredRoutes(from.town, to.town);
      if (!routes.length) return [];
      const path = tree.pathTo(to.node) as Arc[];
      return [{ from, to, routes, realKm: metresOf(path) / 1000, real: billOf(replyOf(reference, path)) }];
    });
  });
  return {
    pairs,
    sameLength: pairs.map(({ routes, realKm }) => isWithin5Percent(routes[0].facts.km, realKm)),
    sameToll: pairs
      .filter(({ real }) => tollsIn(real).length)
      .map(
        ({ routes: [{ lines }], real }) =>
          liraOf(lines) === liraOf(real) && hasUnknown(lines) === hasUnknown(real),
      ),
  };
}

function checkKnownTrips() {
  const routesOf = (from: string, to: string) => offeredRoutes(townOf(from), townOf(to));
  for (const [from, to, lira] of [
    ['Kadıköy', 'İzmir', sumOf(KNOWN.kadikoyToIzmir)],
    ['İzmir', 'Kadıköy', sumOf(KNOWN.kadikoyToIzmir)],
    ['Kadıköy', 'Ankara', KNOWN.kadikoyToAnkara],
  ] as const) {
    const [fastest, ...others] = routesOf(from, to);
    const isMet = liraOf(fastest.lines) === lira && others.some(({ total }) => total < fastest.total);
    report(`${from} → ${to} has ${lira} ₺ of tolls and a cheaper route`, `${liraOf(fastest.lines)} ₺`, isMet);
  }
  const ferries = routesOf('Gebze', 'Yalova').flatMap(({ lines }) =>
    lines.filter(line => line.kind === 'ferry').map(({ id }) => id),
  );
  report('Gebze → Yalova offers the ferry', ferries.join(), ferries.includes('eskihisar-topcular'));
  const { failure } = findAtlasRoutes(
    townOf('Çanakkale'),
    townOf('Gökçeada'),
    { avoidFerries: true, barred: [] },
    tables,
  );
  report('Gökçeada with ferries avoided says why', String(failure), failure === 'needsFerry');
}

export function checkAtlas(reference: Reference, seed: number): void {
  const random = seededRandom(seed);
  const sample = <Item>(items: Item[], count: number) =>
    Array.from({ length: count }, () => items[Math.floor(random() * items.length)]);

  const provinces = readCentres('roads/provinces.csv');
  const { pairs, sameLength, sameToll } = compareWithRoads(reference, provinces);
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
  const nearOfficial = pairs
    .filter(({ from, to }) => isInEurope(from.position) === isInEurope(to.position))
    .map(({ from, to, routes }) => {
      const tollFree = routes.find(({ lines }) => !tollsIn(lines).length);
      return (
        !!tollFree && isWithin5Percent(tollFree.facts.km, Number(official.get(from.cityCode)?.[to.cityCode]))
      );
    });
  reportShare('Province pairs on one side: toll-free route within 5% of KGM’s km', nearOfficial, 0.85);

  const districts = compareWithRoads(reference, sample(readCentres('roads/districts.csv'), DISTRICT_SAMPLES));
  const shareOf = (results: boolean[]) => shareText(results.filter(Boolean).length, results.length);
  note('District pairs: fastest route within 5% of the real km', shareOf(districts.sameLength));
  note('Tolled district pairs: the real route’s toll', shareOf(districts.sameToll));
  checkKnownTrips();
}

import type { CheapestProvince, PassedPlace, PlaceGroup } from '../../types/along';
import type { FuelType, UnitPrice } from '../../types/fuel';
import type { Plan } from '../../types/plan';
import type { RoadsideKind } from '../../types/roadside';
import { listedPrice, soldFuelOf } from '../fuel/unitPrice';
import { leastBy } from '../lists/lists';

export const stationKindOf = (fuelType: FuelType): RoadsideKind =>
  fuelType === 'electric' ? 'charging' : 'fuel';

/** Its province's published price for the vehicle's fuel. No average stands in for a missing one. */
export function priceAt({ kind, cityCode, position }: PassedPlace, plan: Plan): UnitPrice | undefined {
  if (kind !== 'fuel') return undefined;
  const { vehicle, prices } = plan.pricing;
  const place = { cityCode, lng: position[0], lat: position[1] };
  const price = listedPrice(
    soldFuelOf(vehicle.fuelType),
    place,
    prices.fuel,
    plan.geometry.gazetteer.provinceNames,
  );
  return price.source === 'province' ? price : undefined;
}

/** Of the provinces that have one of these stations. Nothing where they all cost the same. */
export function cheapestProvince(stations: PassedPlace[], plan: Plan): CheapestProvince | undefined {
  const priced = stations.flatMap(station => {
    const price = priceAt(station, plan);
    return price ? { price, km: station.km, leg: station.leg } : [];
  });
  const [cheapest, dearest] = [1, -1].map(sign => leastBy(priced, ({ price }) => sign * price.kurus));
  if (!cheapest || !dearest || cheapest.price.kurus === dearest.price.kurus) return undefined;
  const { province, side } = cheapest.price;
  const isWayBack = (leg: number) => plan.legs[leg].isWayBack;
  const there = priced.filter(
    ({ price, leg }) =>
      price.province === province && price.side === side && isWayBack(leg) === isWayBack(cheapest.leg),
  );
  return {
    price: cheapest.price,
    dearest: dearest.price,
    km: [cheapest.km, there[there.length - 1].km],
    saving: dearest.price.kurus - cheapest.price.kurus,
  };
}

/** The kilometres between which no station is listed for longest, counting from the start and to the end. */
export function longestGap(stations: Pick<PassedPlace, 'km'>[], routeKm: number): [from: number, to: number] {
  const marks = [0, ...stations.map(({ km }) => km), routeKm];
  const gaps = marks.slice(1).map((to, index): [number, number] => [marks[index], to]);
  return leastBy(gaps, ([from, to]) => from - to) as [number, number];
}

/** In the order that they are first met. A place with no name is in none. */
export function groupsOf(places: PassedPlace[], nameOf: (place: PassedPlace) => string): PlaceGroup[] {
  const counts = new Map<string, number>();
  for (const name of places.map(nameOf)) if (name) counts.set(name, (counts.get(name) ?? 0) + 1);
  return Array.from(counts, ([name, count]) => ({ name, count }));
}

/** The commonest first. */
export const brandsOf = (stations: PassedPlace[]): PlaceGroup[] =>
  groupsOf(stations, ({ brand }) => brand).sort((a, b) => b.count - a.count);

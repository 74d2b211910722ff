import moment from 'moment';
import type { Estimate, RouteCost } from '../../types/estimate';
import type { OwnPrices, UnitPrice } from '../../types/fuel';
import type { Place } from '../../types/places';
import type { RouteSet } from '../../types/routes';
import type { Tables } from '../../types/tables';
import type { TripOptions } from '../../types/trip';
import type { Vehicle } from '../../types/vehicles';
import { listedPrice, soldFuelOf } from '../fuel/unitPrice';
import { compareRoutes } from './compareRoutes';
import { costRoute } from './costRoute';

export const DEFAULT_OPTIONS: TripOptions = { passengers: 1, ac: false, roofBox: false, avoidFerries: false };

const FRESH_DAYS = 7;

export interface EstimateInput {
  origin: Place;
  vehicle: Vehicle;
  options: TripOptions;
  ownPrices: OwnPrices;
  /** As YYYY-MM-DD. */
  today: string;
}

export const dayOf = (time: Date): string => moment(time).format('YYYY-MM-DD');

const yearOf = (date: string) => Number(date.slice(0, 4));

function oldTariffYearOf({ lines }: RouteCost, today: string): number | undefined {
  const oldest = Math.min(...lines.map(({ validFrom = today }) => yearOf(validFrom)));
  return oldest < yearOf(today) ? oldest : undefined;
}

export function estimateTrip(
  { source, routes: found, overlap, isPartial = false }: RouteSet,
  { origin, vehicle, options, ownPrices, today }: EstimateInput,
  { tollMap, fuelPrices, gazetteer }: Pick<Tables, 'tollMap' | 'fuelPrices' | 'gazetteer'>,
): Estimate {
  const fuel = soldFuelOf(vehicle.fuelType);
  const own = ownPrices[fuel];
  const price: UnitPrice = own
    ? { ...own, source: 'own' }
    : listedPrice(fuel, origin, fuelPrices, gazetteer.provinceNames);

  const costs = found.map(facts => costRoute(facts, vehicle, options, price.kurus, tollMap));
  const routes = compareRoutes(
    costs,
    (a: RouteCost, b: RouteCost) => overlap[costs.indexOf(a)][costs.indexOf(b)],
  );
  return {
    routes: routes.map(route => ({ ...route, oldTariffYear: oldTariffYearOf(route, today) })),
    source,
    isPartial,
    metBarredCrossing: costs.some(({ isBarred }) => isBarred),
    fuelType: vehicle.fuelType,
    price,
    arePricesStale: moment(today).diff(price.date, 'days') > FRESH_DAYS,
  };
}

import type { Tables } from '../../types/tables';
import { findAtlasRoutes } from '../atlas/findAtlasRoutes';
import { DEFAULT_OPTIONS, dayOf, estimateTrip } from '../estimate/estimateTrip';
import { billRows } from '../presenters/bill';
import { TYPICAL_CAR } from '../vehicles/figures';

/** Prices a trip that nobody sees, while the app is idle: a first run of this code and of Intl is several times slower. */
export function rehearseTrip(tables: Tables): void {
  const [origin, end] = tables.gazetteer.towns;
  const { value } = findAtlasRoutes(origin, end, { avoidFerries: false, barred: [] }, tables);
  if (!value) return;
  const input = {
    origin,
    vehicle: TYPICAL_CAR,
    options: DEFAULT_OPTIONS,
    ownPrices: {},
    today: dayOf(new Date()),
  };
  const estimate = estimateTrip(value, input, tables);
  billRows(estimate.routes[0], estimate);
}

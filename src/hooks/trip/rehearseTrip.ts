import type { Tables } from '../../types/tables';
import { findAtlasRoutes } from '../../utils/atlas/findAtlasRoutes';
import { DEFAULT_OPTIONS, dayOf, estimateTrip } from '../../utils/estimate/estimateTrip';
import { billRows } from '../../utils/i18n/describeBill';
import { TYPICAL_CAR } from '../../utils/vehicles/figures';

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

import type { Entry } from '../../types/history';
import { pricingOf } from '../../utils/estimate/pricing';
import { calculationKey } from '../../utils/history/keeping';
import { redraw } from '../../utils/history/redraw';
import { broughtForward } from '../../utils/history/reprice';
import { radarSettings } from '../../utils/radar/settings';
import { pickVehicle, useGarage } from '../saved/useGarage';
import { changeOptions } from '../saved/usePreferences';
import { useTrip } from '../trip/useTrip';
import { useTablesStore } from '../useTables';

/** Makes an entry the open trip, with its vehicle, options and route. False if its vehicle has been deleted. */
export function openEntry(entry: Entry): boolean {
  const { id, vehicleId, options, skips, legs, bill } = entry;
  if (vehicleId && !useGarage.getState().vehicles.some(vehicle => vehicle.id === vehicleId)) return false;
  const { tables } = useTablesStore.getState();
  const time = new Date();
  const journey = broughtForward(entry.journey, time);
  const terms = { journey, options, time, vehicle: bill.car.vehicle, ownPrices: {} };
  const pick = tables && redraw(entry, pricingOf(terms, tables), tables.geometry);

  if (vehicleId) pickVehicle(vehicleId);
  changeOptions(options);
  useTrip.setState({
    ...{ journey, skips, pick },
    awaitedPick: pick ? undefined : legs.map(leg => leg.id),
    isAtlasChosen: !!pick && !!radarSettings(),
    keptAs: { entryId: id, key: calculationKey({ ...entry, journey }) },
  });
  return true;
}

import type { Entry } from '../../types/history';
import { routeIdOf } from '../../utils/estimate/costRoute';
import { calculationKey } from '../../utils/history/keeping';
import { broughtForward } from '../../utils/history/reprice';
import { pickVehicle, useGarage } from '../saved/useGarage';
import { changeOptions } from '../saved/usePreferences';
import { startTrip, useTrip } from '../trip/useTrip';

/** Makes an entry the open trip, with its vehicle, options and route. False if its vehicle has been deleted. */
export function openEntry(entry: Entry): boolean {
  const { id, vehicleId, options, skips, legs } = entry;
  if (vehicleId && !useGarage.getState().vehicles.some(vehicle => vehicle.id === vehicleId)) return false;
  const journey = broughtForward(entry.journey, new Date());
  if (vehicleId) pickVehicle(vehicleId);
  changeOptions(options);
  startTrip(journey);
  useTrip.setState({
    skips,
    awaitedPick: routeIdOf(legs),
    keptAs: { entryId: id, key: calculationKey({ ...entry, journey }) },
  });
  return true;
}

import type { Consumption } from '../../types/vehicles';

/** Shares of the battery: it starts full, is never run below the reserve, and a fast charger fills it this far. */
export const BATTERY = { reserve: 0.1, fastChargedTo: 0.8 };

export const batteryOf = (vehicle: Consumption): number | undefined =>
  vehicle.fuelType === 'electric' ? vehicle.batteryKwh : undefined;

/** What can be driven on before the first charger. Nothing for a battery of unknown size. */
export const firstChargeKwh = (vehicle: Consumption): number =>
  (batteryOf(vehicle) ?? 0) * (1 - BATTERY.reserve);

export function chargingStops(kwh: number, vehicle: Consumption): number | undefined {
  const battery = batteryOf(vehicle);
  const beyond = Math.max(0, kwh - firstChargeKwh(vehicle));
  return battery && Math.ceil(beyond / (battery * (BATTERY.fastChargedTo - BATTERY.reserve)));
}

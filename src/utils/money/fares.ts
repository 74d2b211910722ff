import type { ChargeLine, Kurus } from '../../types/estimate';
import type { Fares, NightFares, TollClass } from '../../types/tolls';
import { toKurus } from './kurus';

export function fareFor(fares: Fares, tollClass: TollClass): Kurus | null {
  const lira = fares[tollClass];
  return lira === undefined ? null : toKurus(lira);
}

export function nightFareFor(night: NightFares | undefined, tollClass: TollClass): ChargeLine['night'] {
  const amount = night ? fareFor(night.fares, tollClass) : null;
  return night && amount !== null ? { hours: night.hours, amount } : undefined;
}

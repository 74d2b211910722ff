import type { Kurus } from '../../types/estimate';

export const KURUS_PER_LIRA = 100;

export const toKurus = (lira: number): Kurus => Math.round(lira * KURUS_PER_LIRA);

export const toLira = (kurus: Kurus): number => kurus / KURUS_PER_LIRA;

/** Half a lira rounds up. */
export const roundToLira = (kurus: Kurus): Kurus => Math.round(kurus / KURUS_PER_LIRA) * KURUS_PER_LIRA;

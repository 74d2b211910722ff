import type { Kurus } from '../../types/estimate';

export const KURUS_PER_LIRA = 100;

/** Half a kuruş rounds up, also where floating point makes 1.005 × 100 a hair less than 100.5. */
export const toKurus = (lira: number): Kurus => Math.round(lira * KURUS_PER_LIRA + 1e-6);

export const toLira = (kurus: Kurus): number => kurus / KURUS_PER_LIRA;

/** Half a lira rounds up. */
export const roundToLira = (kurus: Kurus): Kurus => Math.round(kurus / KURUS_PER_LIRA) * KURUS_PER_LIRA;

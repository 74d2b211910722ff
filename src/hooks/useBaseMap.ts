import { useMemo } from 'react';
import type { Outline } from '../types/map';
import type { Town } from '../types/places';
import { OUTLINE_PRECISION, decodeLine } from '../utils/geo/polyline';
import { logoUrl, radarSettings } from '../utils/radar/settings';
import { type LiveStyle, useLiveStyle } from './useLiveStyle';
import { useTables } from './useTables';

export interface BaseMap extends LiveStyle {
  /** Radar's terms ask for its logo on its map. */
  logoUrl?: string;
  outline?: Outline;
  towns?: Town[];
}

/** Radar's map where it can be had, and otherwise the built-in one. */
export function useBaseMap(isDark: boolean, hasRadarRoutes: boolean): BaseMap {
  const tables = useTables();
  const live = useLiveStyle(isDark, hasRadarRoutes);
  const radar = live.styleUrl ? radarSettings() : undefined;

  const outline = useMemo((): Outline | undefined => {
    if (live.styleUrl || !tables) return undefined;
    return {
      land: tables.geometry.land.map(rings => rings.map(ring => decodeLine(ring, OUTLINE_PRECISION))),
      turkey: tables.geometry.gazetteer.shore.rings.map(ring => [ring]),
    };
  }, [live.styleUrl, tables]);

  return { ...live, logoUrl: radar && logoUrl(radar), outline, towns: tables?.geometry.gazetteer.towns };
}

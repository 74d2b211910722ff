import { useMemo } from 'react';
import type { Outline } from '../types/map';
import type { Town } from '../types/places';
import { OUTLINE_PRECISION, decodeLine } from '../utils/geo/polyline';
import { logoUrl, radarSettings } from '../utils/radar/settings';
import { type LiveStyle, useLiveStyle } from './useLiveStyle';
import { useTablesStore } from './useTables';

export interface BaseMap extends LiveStyle {
  /** Radar's terms ask for its logo on its map. */
  logoUrl?: string;
  outline?: Outline;
  towns?: Town[];
}

/** Radar's map where it can be had, and otherwise the built-in one. */
export function useBaseMap(isDark: boolean, hasRadarRoutes: boolean): BaseMap {
  // Not the whole tables, or each new price would draw the map again.
  const geometry = useTablesStore(({ tables }) => tables?.geometry);
  const live = useLiveStyle(isDark, hasRadarRoutes);
  const radar = live.styleUrl ? radarSettings() : undefined;

  const outline = useMemo((): Outline | undefined => {
    if (live.styleUrl || !geometry) return undefined;
    return {
      land: geometry.land.map(rings => rings.map(ring => decodeLine(ring, OUTLINE_PRECISION))),
      turkey: geometry.gazetteer.shore.rings.map(ring => [ring]),
    };
  }, [live.styleUrl, geometry]);

  return { ...live, logoUrl: radar && logoUrl(radar), outline, towns: geometry?.gazetteer.towns };
}

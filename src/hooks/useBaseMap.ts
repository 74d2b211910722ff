import { useCallback, useEffect, useMemo, useState } from 'react';
import type { Outline } from '../types/map';
import type { Town } from '../types/places';
import { OUTLINE_PRECISION, decodeLine } from '../utils/geo/polyline';
import { mapStyleUrl, radarSettings } from '../utils/radar/settings';
import { useTables } from './useTables';

export interface BaseMap {
  styleUrl?: string;
  outline?: Outline;
  towns?: Town[];
  onStyleFail(): void;
}

/** Radar's map where there is a key. The built-in one stands in otherwise, and from a failure until Radar next answers. */
export function useBaseMap(isDark: boolean, hasRadarRoutes: boolean): BaseMap {
  const tables = useTables();
  const [hasFailed, setHasFailed] = useState(false);
  const radar = hasFailed ? undefined : radarSettings();
  const styleUrl = radar && mapStyleUrl(radar, isDark);

  useEffect(() => {
    if (hasRadarRoutes) setHasFailed(false);
  }, [hasRadarRoutes]);

  const outline = useMemo((): Outline | undefined => {
    if (styleUrl || !tables) return undefined;
    return {
      land: tables.geometry.land.map(rings => rings.map(ring => decodeLine(ring, OUTLINE_PRECISION))),
      turkey: tables.geometry.gazetteer.shore.rings.map(ring => [ring]),
    };
  }, [styleUrl, tables]);

  return {
    styleUrl,
    outline,
    towns: tables?.geometry.gazetteer.towns,
    onStyleFail: useCallback(() => setHasFailed(true), []),
  };
}

import { useCallback, useMemo, useState } from 'react';
import type { Outline } from '../types/map';
import { OUTLINE_PRECISION, decodeLine } from '../utils/geo/polyline';
import { mapStyleUrl, radarSettings } from '../utils/radar/settings';
import { useTables } from './useTables';

/** Radar's map where there is a key, and the built-in one otherwise or once Radar's fails. */
export function useBaseMap(isDark: boolean) {
  const tables = useTables();
  const [hasFailed, setHasFailed] = useState(false);
  const radar = hasFailed ? undefined : radarSettings();
  const styleUrl = radar && mapStyleUrl(radar, isDark);

  const outline = useMemo((): Outline | undefined => {
    if (styleUrl || !tables) return undefined;
    return {
      land: tables.land.map(rings => rings.map(ring => decodeLine(ring, OUTLINE_PRECISION))),
      turkey: tables.gazetteer.outline.map(ring => [ring]),
    };
  }, [styleUrl, tables]);

  return {
    styleUrl,
    outline,
    towns: tables?.gazetteer.towns,
    onStyleFail: useCallback(() => setHasFailed(true), []),
    tryLiveMap: useCallback(() => setHasFailed(false), []),
  };
}

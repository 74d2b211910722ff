import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { size, space } from '../theme/scales';
import type { Bounds, LngLat } from '../types/geo';
import type { Frame } from '../types/map';
import { boundsOf } from '../utils/geo/line';

const MIN_VISIBLE_HEIGHT = size.row;
const LABEL_ROOM = space.xxl;
const CREDIT_ROOM = space.lg;

/** Frames the points in the part of the map that the controls above and the sheet below leave free. */
export function useMapFrame(
  points: LngLat[] | undefined,
  fallback: Bounds,
  top: number,
  bottom: number,
): Frame {
  const { width, height } = useWindowDimensions();
  return useMemo(() => {
    const [above, below] = [top + LABEL_ROOM, bottom + LABEL_ROOM + CREDIT_ROOM];
    const squeeze = Math.min(1, (height - MIN_VISIBLE_HEIGHT) / (above + below));
    const side = Math.min(points ? size.row : space.md, width / 4);
    const padding = { top: above * squeeze, bottom: below * squeeze, left: side, right: side };
    return { bounds: points ? boundsOf(points) : fallback, padding };
  }, [points, fallback, top, bottom, width, height]);
}

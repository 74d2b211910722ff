import type { Bounds, LngLat } from './geo';

/** Polygons: each a shore, then its holes. */
export type Outline = Record<'land' | 'turkey', LngLat[][][]>;

export interface Viewport {
  bounds: Bounds;
  width: number;
  height: number;
}

export interface Frame {
  bounds: Bounds;
  padding: Record<'top' | 'right' | 'bottom' | 'left', number>;
}

export type PanelSnap = 'collapsed' | 'half' | 'full';

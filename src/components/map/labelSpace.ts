import type { Anchor } from '@maplibre/maplibre-react-native';
import { space } from '../../theme/scales';
import type { LngLat } from '../../types/geo';
import type { Viewport } from '../../types/map';
import { type Box, type Pixel, crosses, overlaps, shrunk } from './screenBoxes';

type Extent = [width: number, height: number];

/** How much of a label's width and height lies left of and above its point. */
const SHIFTS: Record<Anchor, [number, number]> = {
  center: [0.5, 0.5],
  left: [0, 0.5],
  right: [1, 0.5],
  top: [0.5, 0],
  bottom: [0.5, 1],
  'top-left': [0, 0],
  'top-right': [1, 0],
  'bottom-left': [0, 1],
  'bottom-right': [1, 1],
};

// A line's bends under this many pixels hide nothing.
const LINE_STEP = space.xs;
// A label's padding is clear, so the line may run through most of it.
const CLEAR_EDGE = space.sm - space.hair;

const mercator = (lat: number) => Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360));

/**
 * Hands out room on screen for labels. They are views and not map symbols, because a phone's map
 * cannot draw text without fetching its glyphs.
 */
export function labelSpace({ bounds: [west, south, east, north], width, height }: Viewport, line: LngLat[]) {
  const taken: Box[] = [];
  const [top, bottom] = [mercator(north), mercator(south)];
  const shows = ([lng, lat]: LngLat) => lng > west && lng < east && lat > south && lat < north;

  const pixelOf = ([lng, lat]: LngLat): Pixel => [
    ((lng - west) / (east - west)) * width,
    ((top - mercator(lat)) / (top - bottom)) * height,
  ];

  /** The line's stretches in view. Only a few hundred of its points are projected, however many it has. */
  function stretchesInView(): [Pixel, Pixel][] {
    const stretches: [Pixel, Pixel][] = [];
    const step = (LINE_STEP * (east - west)) / width;
    for (let index = 1, from = line[0]; index < line.length; index++) {
      const to = line[index];
      if (Math.abs(to[0] - from[0]) + Math.abs(to[1] - from[1]) < step) continue;
      if (shows(from) || shows(to)) stretches.push([pixelOf(from), pixelOf(to)]);
      from = to;
    }
    return stretches;
  }
  const stretches = stretchesInView();

  function boxAt(position: LngLat, [across, down]: Extent, anchor: Anchor): Box {
    const [x, y] = pixelOf(position);
    const [left, upper] = [x - SHIFTS[anchor][0] * across, y - SHIFTS[anchor][1] * down];
    return [left, upper, left + across, upper + down];
  }

  const isFree = (box: Box) => box[0] >= 0 && box[2] <= width && !taken.some(other => overlaps(box, other));

  const hidesLine = (box: Box) => stretches.some(stretch => crosses(stretch, shrunk(box, CLEAR_EDGE)));

  /** Takes the room at the first anchor where the label is whole, and covers no other and not the line. */
  function claim(position: LngLat, extent: Extent, anchors: Anchor[], { mayHideLine = false } = {}) {
    return anchors.find(anchor => {
      const box = boxAt(position, extent, anchor);
      const fits = isFree(box) && (mayHideLine || !hidesLine(box));
      if (fits) taken.push(box);
      return fits;
    });
  }

  const reserve = (position: LngLat, extent: Extent) => taken.push(boxAt(position, extent, 'center'));

  function pixelsBetween(a: LngLat, b: LngLat) {
    const [[ax, ay], [bx, by]] = [pixelOf(a), pixelOf(b)];
    return Math.hypot(ax - bx, ay - by);
  }

  return { shows, claim, reserve, pixelsBetween };
}

import type { LngLat } from '../../types/geo';
import type { Viewport } from '../../types/map';
import type { MapMarker } from './canvasProps';

type Box = [left: number, top: number, right: number, bottom: number];

type Extent = [width: number, height: number];

/** How much of a label's width and height lies left of and above its point. */
const SHIFTS: Record<MapMarker['anchor'], [number, number]> = {
  center: [0.5, 0.5],
  left: [0, 0.5],
  right: [1, 0.5],
  top: [0.5, 0],
  bottom: [0.5, 1],
};

const mercator = (lat: number) => Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360));

const overlaps = (a: Box, b: Box) => a[0] < b[2] && a[2] > b[0] && a[1] < b[3] && a[3] > b[1];

/**
 * Hands out room on screen for labels. They are views and not map symbols, because a phone's map
 * cannot draw text without fetching its glyphs.
 */
export function labelSpace({ bounds: [west, south, east, north], width, height }: Viewport) {
  const taken: Box[] = [];
  const [top, bottom] = [mercator(north), mercator(south)];
  const shows = ([lng, lat]: LngLat) => lng > west && lng < east && lat > south && lat < north;

  function boxAt([lng, lat]: LngLat, [across, down]: Extent, anchor: MapMarker['anchor']): Box {
    const left = ((lng - west) / (east - west)) * width - SHIFTS[anchor][0] * across;
    const upper = ((top - mercator(lat)) / (top - bottom)) * height - SHIFTS[anchor][1] * down;
    return [left, upper, left + across, upper + down];
  }

  /** Takes the room at the first anchor where the label is whole and covers no other. */
  const claim = (position: LngLat, extent: Extent, anchors: MapMarker['anchor'][]) =>
    anchors.find(anchor => {
      const box = boxAt(position, extent, anchor);
      const isFree = box[0] >= 0 && box[2] <= width && !taken.some(other => overlaps(box, other));
      if (isFree) taken.push(box);
      return isFree;
    });

  const reserve = (position: LngLat, extent: Extent) => taken.push(boxAt(position, extent, 'center'));

  return { shows, claim, reserve };
}

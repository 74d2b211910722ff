import type { Feature } from 'geojson';
import { size, space } from '../../theme/scales';
import type { LngLat } from '../../types/geo';
import type { MapCanvasProps } from './canvasProps';
import type { Pixel } from './screenBoxes';

type Found = Pick<Feature, 'properties' | 'geometry'>[];

/** What the phone's map and the browser's can both do. */
interface Canvas extends Pick<MapCanvasProps, 'layers' | 'placeLayers' | 'onRoutesPress' | 'onPlacePress'> {
  featuresIn(box: [topLeft: Pixel, bottomRight: Pixel], layerIds: string[]): Found | Promise<Found>;
  comeCloser(centre: LngLat, zoomStep: number): void;
}

// Nearest first, since routes and places lie close together.
const REACHES = [space.xs, space.md, size.target / 2];
const CLUSTER_ZOOM_STEP = 2;

async function nearestFeatures([x, y]: Pixel, layers: { id: string }[], { featuresIn }: Canvas) {
  const ids = layers.map(({ id }) => id);
  for (const reach of REACHES) {
    const corners: [Pixel, Pixel] = [
      [x - reach, y - reach],
      [x + reach, y + reach],
    ];
    const found = await featuresIn(corners, ids);
    if (found.length) return found;
  }
  return [];
}

/** A tap is for the place or cluster within a thumb's reach, or else for the nearest routes. */
export async function answerTap(tap: Pixel, canvas: Canvas): Promise<void> {
  const [place] = canvas.onPlacePress ? await nearestFeatures(tap, canvas.placeLayers, canvas) : [];
  if (place?.geometry.type !== 'Point') {
    const routes = await nearestFeatures(tap, canvas.layers, canvas);
    canvas.onRoutesPress(routes.map(({ properties }) => String(properties?.id)));
  } else if (place.properties?.point_count) {
    canvas.comeCloser(place.geometry.coordinates as LngLat, CLUSTER_ZOOM_STEP);
  } else canvas.onPlacePress?.(String(place.properties?.key));
}

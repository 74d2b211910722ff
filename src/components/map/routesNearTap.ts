import type { Feature } from 'geojson';
import { size, space } from '../../theme/scales';
import type { Pixel } from './screenBoxes';

type Found = Pick<Feature, 'properties'>[];

// Nearest first, since routes run close together.
const REACHES = [space.xs, space.md, size.target / 2];

/** The ids of the routes nearest to a tap, if any is within a thumb's reach. */
export async function routesNearTap(
  [x, y]: Pixel,
  routesIn: (box: [topLeft: Pixel, bottomRight: Pixel]) => Found | Promise<Found>,
): Promise<string[]> {
  for (const reach of REACHES) {
    const found = await routesIn([
      [x - reach, y - reach],
      [x + reach, y + reach],
    ]);
    if (found.length) return found.map(({ properties }) => String(properties?.id));
  }
  return [];
}

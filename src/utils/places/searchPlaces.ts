import type { LngLat } from '../../types/geo';
import type { Gazetteer, Place, Town } from '../../types/places';
import { MAX_QUERY_LENGTH, fold, wordMatcher } from '../text/fold';
import { placeAt } from './locate';

const PLATE_CODE = /^\d{1,2}$/;
const COORDINATES = [
  /^(-?\d+(?:\.\d+)?)\s*[,;\s]\s*(-?\d+(?:\.\d+)?)$/,
  /^(-?\d+,\d+)\s*[,;\s]\s*(-?\d+,\d+)$/,
];

function readCoordinates(text: string): LngLat | undefined {
  const match = COORDINATES.map(form => form.exec(text)).find(Boolean);
  if (!match) return undefined;
  const [lat, lng] = [match[1], match[2]].map(degrees => Number(degrees.replace(',', '.')));
  return [lng, lat];
}

/** Whole names first, then names that start so, then towns whose name and province hold the words. */
function searchTowns(query: string, towns: Town[]): Town[] {
  if (PLATE_CODE.test(query)) return towns.filter(town => town.cityCode === query.padStart(2, '0'));
  const hasWords = wordMatcher(query);
  const tiers: Town[][] = [[], [], []];
  for (let index = 0; index < towns.length; index++) {
    const town = towns[index];
    if (!hasWords(town.words)) continue;
    tiers[town.names.includes(query) ? 0 : town.names.some(name => name.startsWith(query)) ? 1 : 2].push(
      town,
    );
  }
  return tiers.flat();
}

/** Places for a name, a plate code or "lat,lng", biggest first. */
export function searchPlaces(text: string, gazetteer: Gazetteer): Place[] {
  const typed = text.trim();
  if (typed.length > MAX_QUERY_LENGTH) return [];
  const point = readCoordinates(typed);
  if (point) return [placeAt(point, `${point[1]}, ${point[0]}`, gazetteer)];
  const query = fold(typed);
  return query ? searchTowns(query, gazetteer.towns) : [];
}

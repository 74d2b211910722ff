import type { Gazetteer, Place } from '../src/types/places';
import type { RadarSettings } from '../src/types/radar';
import { t } from '../src/utils/i18n/translate';
import { isAddressLike, searchPlaces } from '../src/utils/places/searchPlaces';
import { placeText } from '../src/utils/presenters/place';
import { searchAddresses } from '../src/utils/radar/searchAddresses';
import { MAX_PASTE_LENGTH, MAX_QUERY_LENGTH } from '../src/utils/text/fold';
import { Refusal } from './flags';

/** The app's first match, or else Radar's. Anything but the very name that was asked for is told. */
export async function findPlace(
  query: string,
  gazetteer: Gazetteer,
  radar: RadarSettings | undefined,
  tell: (note: string) => void,
): Promise<Place> {
  const { places, match, problem } = searchPlaces(query, gazetteer);
  if (problem) throw new Refusal(`${JSON.stringify(query)}: ${t(`search.${problem}`)}`);
  if (places.length && match === 'exact') return places[0];
  if (!isAddressLike(query)) {
    throw new Refusal(
      `A place can have at most ${MAX_QUERY_LENGTH} characters, and a link ${MAX_PASTE_LENGTH}.`,
    );
  }

  const asksRadar = radar && query && match !== 'partial';
  const addresses = asksRadar ? await searchAddresses(radar, { query }, gazetteer) : undefined;
  const place = addresses?.value?.[0] ?? places[0];
  if (!place) {
    const cause = addresses?.failure
      ? `, and address search failed: ${t(`failure.${addresses.failure}`)}`
      : '.';
    throw new Refusal(`No place matches ${JSON.stringify(query)}${cause}`);
  }
  tell(t('search.took', { query, place: placeText(place) }));
  return place;
}

import type { LngLat } from '../../types/geo';
import type { SearchProblem } from '../../types/places';
import type { Outcome } from '../../types/trip';
import { MAX_QUERY_LENGTH } from '../text/fold';
import { readDegrees } from './readDegrees';

const PAIR = String.raw`(-?\d+(?:\.\d+)?)\s*,[\s+]*(-?\d+(?:\.\d+)?)`;
const LINK = /^(https?:\/\/|geo:|www\.|maps\.)/i;
// Yandex puts the longitude first, so only these are read.
const KNOWN_LINK = /^geo:|^(https?:\/\/)?([\w-]+\.)*(google\.[a-z.]+|apple\.com)\//i;
/** The place itself first, and the middle of the map last. */
const IN_LINK = [
  // Google lists a place that was looked at earlier before the one that is open.
  /^.*!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  new RegExp(`[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${PAIR}`),
  new RegExp(`/(?:place|search)/${PAIR}`),
  new RegExp(`^geo:(?!0,0)${PAIR}`, 'i'),
  // The middle of a route or of a search's results is no place that was meant.
  new RegExp(`^(?!.*(?:/dir/|/search/|[?&]daddr=)).*(?:/@|[?&]ll=)${PAIR}`),
];
const LOOKS_LIKE_POSITION = /^[NSEWKGDB]?(?:[\d\s.,;:°º'"′″’”+-]+[NSEWKGDB]?){1,2}$/;
const TURKISH_POINTS: Record<string, string> = { K: 'N', G: 'S', D: 'E', B: 'W' };

function parse(text: string): Outcome<LngLat, SearchProblem> {
  const value = readDegrees(text);
  return value ? { value } : { failure: 'badPosition' };
}

/** A typed or pasted position, or a link to one. Nothing for text that is neither. */
export function parsePosition(typed: string): Outcome<LngLat, SearchProblem> | undefined {
  if (LINK.test(typed)) {
    const link = KNOWN_LINK.test(typed) ? typed.replace(/%2C/gi, ',').replace(/%20/g, ' ') : '';
    const match = IN_LINK.map(form => form.exec(link)).find(Boolean);
    return match ? parse(`${match[1]}, ${match[2]}`) : { failure: 'linkWithoutPosition' };
  }
  const bare = typed.replace(/^[([]\s*|\s*[)\]]$/g, '').toUpperCase();
  const hasTwoNumbers = /\d\D+\d/.test(bare);
  if (!hasTwoNumbers || typed.length > MAX_QUERY_LENGTH || !LOOKS_LIKE_POSITION.test(bare)) return undefined;
  return parse(bare.replace(/[KGDB]/g, point => TURKISH_POINTS[point]));
}

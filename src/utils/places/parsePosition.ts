import { convert } from 'geo-coordinates-parser';
import type { LngLat } from '../../types/geo';
import type { SearchProblem } from '../../types/places';
import type { Outcome } from '../../types/trip';
import { MAX_QUERY_LENGTH } from '../text/fold';

const DECIMALS = 6;
const PAIR = String.raw`(-?\d+(?:\.\d+)?)\s*,[\s+]*(-?\d+(?:\.\d+)?)`;
const LINK = /^(https?:\/\/|geo:|www\.|maps\.)/i;
// Yandex puts the longitude first, so only these are read.
const KNOWN_LINK = /^geo:|^(https?:\/\/)?([\w-]+\.)*(google\.[a-z.]+|apple\.com)\//i;
/** The place itself first, and the middle of the map last. */
const IN_LINK = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  new RegExp(`[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${PAIR}`),
  new RegExp(`/(?:place|search)/${PAIR}`),
  new RegExp(`^geo:(?!0,0)${PAIR}`, 'i'),
  new RegExp(`(?:/@|[?&]ll=)${PAIR}`),
];
const LOOKS_LIKE_POSITION =
  /^[NSEWKGDB]?[\d\s.,;:°º'"′″’”+-]+[NSKG]?[\s,;]*[EWDB]?[\d\s.,;:°º'"′″’”+-]+[EWDB]?$/i;
const TURKISH_POINTS: Record<string, string> = { K: 'N', G: 'S', D: 'E', B: 'W' };
const PLAIN_PAIRS = [
  /^(-?\d+(?:\.\d+)?)\s*[,;\s]\s*(-?\d+(?:\.\d+)?)$/,
  /^(-?\d+,\d+)\s*[,;\s]\s*(-?\d+,\d+)$/,
];

function degreesOf(text: string): LngLat {
  // The library refuses "41.5, 29", and takes "41.15 N" for 41°15′ unless it has more decimals.
  const pair = PLAIN_PAIRS.map(form => form.exec(text)).find(Boolean);
  if (pair) return [pair[2], pair[1]].map(degrees => Number(degrees.replace(',', '.'))) as LngLat;
  const hasMinutes = /['′’]|[.,]\d+\.\d/.test(text);
  const padded = hasMinutes ? text : text.replace(/\d[.,]\d+/g, number => number.padEnd(DECIMALS + 2, '0'));
  const { decimalLongitude, decimalLatitude } = convert(padded, DECIMALS);
  return [decimalLongitude, decimalLatitude];
}

function parse(text: string): Outcome<LngLat, SearchProblem> {
  try {
    const [lng, lat] = degreesOf(text);
    return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { value: [lng, lat] } : { failure: 'badPosition' };
  } catch {
    return { failure: 'badPosition' };
  }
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

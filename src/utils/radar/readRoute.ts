import type { Bounds, LngLat } from '../../types/geo';
import type { FoundRoute, Step } from '../../types/routes';
import type { TollMap } from '../../types/tollMap';
import { metresBetween } from '../geo/distance';
import { decodeLine } from '../geo/polyline';
import { sharesOf } from '../routes/roadKinds';
import { findPassages } from '../tolls/findPassages';
import { pairTickets } from '../tolls/pairTickets';
import { field, listOf, textOf } from '../text/json';
import { positionIn } from './positionIn';

const POLYLINE_PRECISION = 6;
// A character outside the format, or a last one that promises more.
const NOT_POLYLINE = /[^?-~]|[_-~]$/;
// A line that stops further than this from its last step was cut short, and would hide tolls.
const MAX_END_GAP_METRES = 5000;
const REGION: Bounds = [15, 28, 55, 50];
// Five times Edirne to Hakkâri. A line of noise would be far longer, and slow to match.
const MAX_LINE_DEGREES = 150;
// "Feribot Caddesi" is a street, so the word counts only on a step that moves like a boat.
const FERRY_WORD = /\bferry\b|feribot/i;
const STREET_WORD = /\b(cadde|cd|sokak|sokağ|sk|yolu|bulvar|blv|road|street|terminal|iskele)/i;
const MIN_FERRY_METRES = 1000;
const MAX_FERRY_KMH = 60;

function amountOf(part: unknown, name: 'distance' | 'duration'): number | undefined {
  const value = field(field(part, name), 'value');
  return typeof value === 'number' && value >= 0 && Number.isFinite(value) ? value : undefined;
}

function readStep(step: unknown): Step | undefined {
  const [metres, minutes] = [amountOf(step, 'distance'), amountOf(step, 'duration')];
  if (metres === undefined || minutes === undefined) return undefined;
  // The 2025 reference spelt two of these differently.
  const action = textOf(field(step, 'maneuver') ?? field(step, 'manuever'));
  const mode = textOf(field(step, 'mode') ?? field(step, 'travel_mode'));
  const banner = textOf(field(step, 'banner_instructions'));
  const soundsLikeFerry =
    metres >= MIN_FERRY_METRES &&
    metres / 1000 <= (MAX_FERRY_KMH * minutes) / 60 &&
    action !== 'ferry-exit' &&
    FERRY_WORD.test(banner) &&
    !STREET_WORD.test(banner);
  return {
    metres,
    minutes,
    streetName: textOf(field(step, 'street_name')),
    isFerry: action === 'ferry-enter' || mode === 'ferry' || soundsLikeFerry,
    start: positionIn(field(step, 'start_location')),
    end: positionIn(field(step, 'end_location')),
  };
}

function isPlausible(line: LngLat[]): boolean {
  const [west, south, east, north] = REGION;
  // A sample is enough: every point is a step from the last, so noise does not stay in one place.
  const stride = Math.ceil(line.length / 2000);
  let degrees = 0;
  for (let index = 0; index < line.length; index += stride) {
    const point = line[index];
    if (!(point[0] > west && point[0] < east && point[1] > south && point[1] < north)) return false;
    const next = line[index + 1] ?? point;
    degrees += stride * (Math.abs(next[0] - point[0]) + Math.abs(next[1] - point[1]));
  }
  return line.length > 1 && degrees < MAX_LINE_DEGREES;
}

/** A route of Radar's reply with its charges matched, or nothing if it is malformed. */
export function readRoute(route: unknown, map: TollMap): FoundRoute | undefined {
  const [metres, minutes] = [amountOf(route, 'distance'), amountOf(route, 'duration')];
  const polyline = textOf(field(field(route, 'geometry'), 'polyline'));
  const read = listOf(field(route, 'legs')).flatMap(leg => listOf(field(leg, 'steps')).map(readStep));
  const steps = read.filter(step => step !== undefined);
  if (!metres || !minutes || steps.length < read.length || NOT_POLYLINE.test(polyline)) return undefined;
  if (!steps.length) steps.push({ metres, minutes, isFerry: false });

  const line = decodeLine(polyline, POLYLINE_PRECISION);
  const { end } = steps[steps.length - 1];
  if (!isPlausible(line) || (end && metresBetween(end, line[line.length - 1]) > MAX_END_GAP_METRES)) {
    return undefined;
  }
  const { passages, seaShare } = findPassages(line, steps, map);
  const charges = pairTickets(passages, map);
  if (field(route, 'toll') === true && !charges.length) charges.push({ kind: 'unmatchedToll' });
  return { km: metres / 1000, seaKm: (seaShare * metres) / 1000, minutes, ...sharesOf(steps), charges, line };
}

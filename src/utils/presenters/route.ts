import type { ChargeLine, Kurus, PricedRoute } from '../../types/estimate';
import { formatDistance, formatDuration, formatMoney } from '../i18n/format';
import { t } from '../i18n/translate';

// A crossing or road names the route when it is this much of the tolls.
const LANDMARK_SHARE = 0.25;

/** What a route is known by: in a word, and in a phrase. */
function wayOf({ lines, tolls }: PricedRoute, routes: PricedRoute[]): [word: string, phrase: string] {
  // Every route to an island takes its ferry, so that names a route only if nothing else does.
  const telling = lines.filter(
    ({ kind, id }) => kind !== 'ferry' || routes.some(other => other.lines.every(line => line.id !== id)),
  );
  const dearestFirst = [...(telling.length ? telling : lines)].sort(
    (a, b) => (b.amount ?? 0) - (a.amount ?? 0),
  );
  const ferry = dearestFirst.find(line => line.kind === 'ferry');
  if (ferry) {
    return [
      t('cost.ferry'),
      ferry.shortName ? t('route.viaFerry', { terminal: ferry.shortName }) : t('route.viaUnnamedFerry'),
    ];
  }
  const isLandmark = ({ amount }: ChargeLine) => (amount ?? Infinity) >= LANDMARK_SHARE * tolls;
  const crossing = dearestFirst.find(line => line.kind !== 'highway' && isLandmark(line));
  const tickets = dearestFirst.filter(line => line.ends).filter((line, index) => !index || isLandmark(line));
  const names = [...new Set(tickets.flatMap(line => line.name ?? []))];
  const roads = names.filter(name => !names.some(other => other !== name && other.split('/').includes(name)));
  const way = crossing?.shortName ?? roads.slice(0, 2).join(', ');
  const plain = t(lines.length ? 'route.tolled' : 'route.tollFree');
  return way ? [way, t('route.via', { way })] : [plain, plain];
}

export const wayWord = (route: PricedRoute, routes: PricedRoute[]): string => wayOf(route, routes)[0];

/** "via Osmangazi" or "Toll-free", with a town added where two routes would read the same. */
export function routeName(route: PricedRoute, routes: PricedRoute[]): string {
  const [, way] = wayOf(route, routes);
  const isShared = routes.some(other => other !== route && wayOf(other, routes)[1] === way);
  return isShared && route.viaTown ? `${way} · ${route.viaTown}` : way;
}

export const totalText = ({ total, isComplete }: PricedRoute): string =>
  isComplete ? formatMoney(total) : t('route.atLeast', { amount: formatMoney(total) });

export const lengthText = ({ facts }: PricedRoute): string =>
  `${formatDistance(facts.km)} · ${formatDuration(facts.minutes)}`;

/** The sum of a route's tolls or of its ferries, which never reads as a plain number when part is unknown. */
export function subtotalText(route: PricedRoute, part: 'tolls' | 'ferries'): string {
  const isOfPart = (line: ChargeLine) => (line.kind === 'ferry') === (part === 'ferries');
  const amount: Kurus = route[part];
  if (!route.lines.some(line => isOfPart(line) && line.amount === null)) return formatMoney(amount);
  return amount ? t('route.atLeast', { amount: formatMoney(amount) }) : t('cost.unknown');
}

/** "2,310 ₺ less, 1 h 40 longer". Only the time, where unknown charges leave the money open. */
export function tradeText({ trade }: PricedRoute): string | undefined {
  if (!trade) return undefined;
  const time = trade.minutes
    ? t('route.longer', { time: formatDuration(trade.minutes) })
    : t('route.sameTime');
  if (!trade.money) return trade.certainty === 'exact' ? `${t('route.samePrice')}, ${time}` : time;
  if (trade.certainty === 'unknown') return time;
  const gap = t(trade.money < 0 ? 'route.less' : 'route.more', {
    amount: formatMoney(Math.abs(trade.money)),
  });
  return `${trade.certainty === 'exact' ? gap : t('route.atLeast', { amount: gap })}, ${time}`;
}

export const routeWarnings = ({ isBarred, isComplete, doubt }: PricedRoute): string[] =>
  [isBarred && t('route.barred'), !isComplete && t('route.incomplete'), doubt && t(`route.${doubt}`)].filter(
    warning => typeof warning === 'string',
  );

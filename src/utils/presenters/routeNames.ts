import type { ChargeLine, RouteCost } from '../../types/estimate';
import { formatDistance, formatDuration } from '../i18n/format';
import { t } from '../i18n/translate';
import { leastBy } from '../lists/lists';

// Parts of a plaza's name that tell only the tariff's reader something.
const TARIFF_WORDS = / \([^)]* Yönü\)| Alın\b| G-\d| SGS\b/g;

// What a route leaves out names it when that is this many times dearer than anything that it alone takes.
const LEFT_OUT_FACTOR = 3;

const weightOf = (line?: ChargeLine) => (line ? (line.amount ?? Number.MAX_VALUE) : -1);

const dearestOf = (lines: ChargeLine[]) => leastBy(lines, line => -weightOf(line));

const has = ({ lines }: RouteCost, { id }: ChargeLine) => lines.some(line => line.id === id);

/** A crossing's short name or a motorway's number. Link fees and unmatched tolls name nothing. */
const wayOf = ({ kind, shortName, name, ends }: ChargeLine) =>
  kind === 'highway' ? ends && name : kind === 'ferry' ? undefined : shortName;

const takes = ({ lines }: RouteCost, way?: string) => lines.some(line => wayOf(line) === way);

/** "via Osmangazi", or where another route takes the same motorway, "O-5 to Balıkesir Kuzey". */
function nameByCharge(line: ChargeLine, others: RouteCost[]): string {
  const way = wayOf(line);
  const rivals = others.flatMap(({ lines }) => lines.filter(other => other.ends && wayOf(other) === way));
  const end = (['to', 'from'] as const).find(
    side =>
      line.ends?.[side] && rivals.length && rivals.every(rival => rival.ends?.[side] !== line.ends?.[side]),
  );
  return end
    ? t(`route.${end}Plaza`, { way, plaza: line.ends?.[end]?.replace(TARIFF_WORDS, '') })
    : t('route.via', { way });
}

/** What sets a route apart from the others: its ferry, or the dearest thing that it alone takes or leaves out. */
function plainName(route: RouteCost, others: RouteCost[]): string {
  const { lines } = route;
  // Every route to an island takes its ferry, so that names a route only if nothing else does.
  const telling = lines.filter(line => !others.length || !others.every(other => has(other, line)));
  const ferry = (telling.length ? telling : lines).find(({ kind }) => kind === 'ferry');
  if (ferry) {
    return ferry.shortName ? t('route.viaFerry', { terminal: ferry.shortName }) : t('route.viaUnnamedFerry');
  }
  if (!lines.length) return t('route.tollFree');
  if (!telling.length && lines.every(({ kind }) => kind !== 'highway')) return t('route.noMotorway');

  const named = lines.filter(wayOf);
  const own = dearestOf(named.filter(line => others.every(other => !has(other, line))));
  const quicker = others.filter(other => other.minutes < route.minutes);
  const leftOut = dearestOf(
    (quicker[0]?.lines ?? []).filter(
      line => wayOf(line) && !takes(route, wayOf(line)) && quicker.every(other => takes(other, wayOf(line))),
    ),
  );
  if (leftOut && weightOf(leftOut) > LEFT_OUT_FACTOR * weightOf(own)) {
    return t('route.without', { way: wayOf(leftOut) });
  }
  const mark = own ?? dearestOf(telling.filter(wayOf)) ?? dearestOf(named);
  return mark ? nameByCharge(mark, others) : t('route.tolled');
}

const townsOf = ({ legs }: RouteCost) => legs.flatMap(({ facts }) => facts.towns);

const TIE_BREAKERS: ((route: RouteCost, namesakes: RouteCost[]) => string | undefined)[] = [
  (route, namesakes) => {
    const theirs = new Set(namesakes.flatMap(townsOf));
    return leastBy(
      townsOf(route).filter(town => !theirs.has(town)),
      town => town.rank,
    )?.label;
  },
  route => formatDistance(route.km),
  route => formatDuration(route.minutes),
  (route, namesakes) => String(1 + namesakes.filter(other => other.id < route.id).length),
];

/** A name for each route, and no two alike: where they would be, a town is added, or failing that a figure. */
export function routeNames(routes: RouteCost[]): string[] {
  const plain = routes.map(route =>
    plainName(
      route,
      routes.filter(other => other !== route),
    ),
  );
  return TIE_BREAKERS.reduce(
    (names, breakTie) =>
      names.map((name, index) => {
        const namesakes = routes.filter((_, at) => at !== index && names[at] === name);
        const extra = namesakes.length ? breakTie(routes[index], namesakes) : undefined;
        return extra ? `${plain[index]} · ${extra}` : name;
      }),
    plain,
  );
}

export const routeName = (route: RouteCost, routes: RouteCost[]): string =>
  routeNames(routes)[routes.indexOf(route)];

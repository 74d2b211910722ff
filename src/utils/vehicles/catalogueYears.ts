import type { CatalogueIndex, CatalogueItem, CatalogueMatches } from '../../types/catalogue';
import { type Hits, NO_MATCH, narrow } from './catalogueHits';
import { MARKETS, marketOf } from './catalogueMarket';

/** The sources' years are rough, so a car this much further off than the nearest may be the very one. */
const SLACK = 2;
/** A common car stands for its engine over about this many years each way. */
const COMMON_REACH = 5;

export const yearGap = (car: CatalogueItem, year: number): number => Math.abs(car.year - year);

/** How near to the year each market's hits come, by its number in `MARKETS`. */
function leastGaps({ cars }: CatalogueIndex, { places }: Hits, year: number): number[] {
  const gaps = Object.values(MARKETS).map(() => Infinity);
  for (let hit = 0; hit < places.length; hit++) {
    const car = cars[places[hit]];
    gaps[marketOf(car)] = Math.min(gaps[marketOf(car)], yearGap(car, year));
  }
  return gaps;
}

const within = ({ cars }: CatalogueIndex, hits: Hits, year: number, reaches: number[]) =>
  narrow(hits, place => (yearGap(cars[place], year) <= reaches[marketOf(cars[place])] ? 0 : NO_MATCH));

/** Keeps all that `keepNearest` might, whichever of them the rest of the query leaves. */
export function keepAround(index: CatalogueIndex, hits: Hits, year: number): Hits {
  const reach = Math.min(...leastGaps(index, hits, year)) + SLACK;
  return within(index, hits, year, [Math.max(reach, COMMON_REACH), reach, reach]);
}

/** Keeps the year, or those nearest to it. A car of the year never hides a commoner one that is close. */
export function keepNearest(index: CatalogueIndex, hits: Hits, year: number): Hits {
  const [common, europe, america] = leastGaps(index, hits, year);
  const least = Math.min(common, europe, america);
  return within(index, hits, year, [
    common === 0 ? 0 : Math.max(least + SLACK, COMMON_REACH),
    common === 0 || europe === 0 ? 0 : least + SLACK,
    least,
  ]);
}

export function nearestYearsOf(
  { cars }: CatalogueIndex,
  { places }: Hits,
  asked: number,
): CatalogueMatches['nearestYears'] {
  const offered = [...new Set(Array.from(places, place => cars[place].year))]
    .filter(year => year !== asked)
    .sort((a, b) => Math.abs(a - asked) - Math.abs(b - asked) || b - a);
  return offered.length ? { asked, offered } : undefined;
}

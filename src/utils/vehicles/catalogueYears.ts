import type { CatalogueHits, CatalogueIndex, CatalogueMatches } from '../../types/catalogue';
import { NO_MATCH, narrow } from './catalogueHits';
import { MARKETS } from './catalogueMarket';

/** The sources' years are rough, so a car this much further off than the nearest may be the very one. */
const SLACK = 2;
/** A common car stands for its engine over about this many years each way. */
const COMMON_REACH = 5;

/** How near to the year each market's hits come, by its number in `MARKETS`. */
function leastGaps({ yearOf, marketOf }: CatalogueIndex, { places }: CatalogueHits, year: number): number[] {
  const gaps = Object.values(MARKETS).map(() => Infinity);
  for (let hit = 0; hit < places.length; hit++) {
    const market = marketOf[places[hit]];
    gaps[market] = Math.min(gaps[market], Math.abs(yearOf[places[hit]] - year));
  }
  return gaps;
}

const within = ({ yearOf, marketOf }: CatalogueIndex, hits: CatalogueHits, year: number, reaches: number[]) =>
  narrow(hits, place => (Math.abs(yearOf[place] - year) <= reaches[marketOf[place]] ? 0 : NO_MATCH));

/** Keeps the years that are near enough to choose a trim among. */
export function keepAround(index: CatalogueIndex, hits: CatalogueHits, year: number): CatalogueHits {
  const reach = Math.min(...leastGaps(index, hits, year)) + SLACK;
  return within(index, hits, year, [Math.max(reach, COMMON_REACH), reach, reach]);
}

/** Keeps the year, or those nearest to it. A car of the year never hides a commoner one that is close. */
export function keepNearest(index: CatalogueIndex, hits: CatalogueHits, year: number): CatalogueHits {
  const [common, europe, america] = leastGaps(index, hits, year);
  const least = Math.min(common, europe, america);
  return within(index, hits, year, [
    common === 0 ? 0 : Math.max(least + SLACK, COMMON_REACH),
    common === 0 || europe === 0 ? 0 : least + SLACK,
    least,
  ]);
}

export function nearestYearsOf(
  { yearOf }: CatalogueIndex,
  { places }: CatalogueHits,
  asked: number,
): CatalogueMatches['nearestYears'] {
  const years = new Set<number>();
  places.forEach(place => years.add(yearOf[place]));
  years.delete(asked);
  const offered = [...years].sort((a, b) => Math.abs(a - asked) - Math.abs(b - asked) || b - a);
  return offered.length ? { asked, offered } : undefined;
}

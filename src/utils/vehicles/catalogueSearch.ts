import type { CatalogueIndex, CatalogueMatches, PageRange } from '../../types/catalogue';
import { type Hits, allHits, narrowByWord } from './catalogueHits';
import { MARKETS, marketOf } from './catalogueMarket';
import { type Query, readQuery } from './catalogueQuery';
import { keepAround, keepNearest, nearestYearsOf, yearGap } from './catalogueYears';

export const PAGE_SIZE = 50;

interface Match {
  hits: Hits;
  ignoredWords: string[];
  year?: number;
}

/** The name first, then the years around, and then each detail that leaves something. */
function match(index: CatalogueIndex, { words, year }: Query): Match {
  let hits = allHits(index);
  for (const word of words.filter(({ isOptional }) => !isOptional)) hits = narrowByWord(index, hits, word);
  if (year) hits = keepAround(index, hits, year);

  const ignoredWords: string[] = [];
  for (const word of words.filter(({ isOptional }) => isOptional)) {
    const kept = narrowByWord(index, hits, word);
    if (kept.places.length) {
      hits = kept;
      continue;
    }
    ignoredWords.push(word.typed);
    // Most cars on LPG left the factory on petrol, and the vehicle form converts their figures.
    if (word.fuel) hits = narrowByWord(index, hits, { ...word, fuel: 'petrol' });
  }
  return { hits: year ? keepNearest(index, hits, year) : hits, ignoredWords, year };
}

function matchText(index: CatalogueIndex, text: string): Match {
  const first = match(index, readQuery(text, index));
  if (first.year || (first.hits.places.length && !first.ignoredWords.length)) return first;
  const withYear = readQuery(text, index, { isAnyYearAYear: true });
  return withYear.year ? match(index, withYear) : first;
}

/** The least comes first: the best fit, the very year unless American, the commonest in Turkey, the nearest year. */
function rankOf({ cars, models, modelOf }: CatalogueIndex, place: number, cost: number, year?: number) {
  const market = marketOf(cars[place]);
  const gap = year ? yearGap(cars[place], year) : 0;
  const isSecondBest = gap > 0 || market === MARKETS.america;
  const isRare = !models[modelOf[place]].isCommon;
  return (cost << 12) | (Number(isSecondBest) << 11) | (market << 9) | (Number(isRare) << 8) | gap;
}

/** At least the first `count`. Ranks are few, so the hits are dealt into them and never sorted. */
function bestPlaces(index: CatalogueIndex, { hits, year }: Match, count: number): number[] {
  const byRank = new Map<number, number[]>();
  for (let hit = 0; hit < hits.places.length; hit++) {
    const place = hits.places[hit];
    const rank = rankOf(index, place, hits.costs[hit], year);
    const places = byRank.get(rank);
    if (!places) byRank.set(rank, [place]);
    else if (places.length < count) places.push(place);
  }
  return [...byRank].sort(([a], [b]) => a - b).flatMap(([, places]) => places);
}

/** Free text in Turkish or English: names, a year, a fuel, a size, an engine. An empty text matches all. */
export function searchVehicles(
  index: CatalogueIndex,
  text: string,
  { offset = 0, limit = PAGE_SIZE }: PageRange = {},
): CatalogueMatches {
  const found = matchText(index, text);
  const { hits, ignoredWords, year } = found;
  const page = bestPlaces(index, found, offset + limit).slice(offset, offset + limit);
  return {
    total: hits.places.length,
    items: page.map(place => index.cars[place]),
    nearestYears: year ? nearestYearsOf(index, hits, year) : undefined,
    ignoredWords: hits.places.length && ignoredWords.length ? ignoredWords : undefined,
  };
}

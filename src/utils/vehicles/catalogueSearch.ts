import type { CatalogueHits, CatalogueIndex, CatalogueMatches, PageRange } from '../../types/catalogue';
import { allHits, narrowByWord } from './catalogueHits';
import { MARKETS } from './catalogueMarket';
import { type Query, readQuery } from './catalogueQuery';
import { keepAround, keepNearest, nearestYearsOf } from './catalogueYears';

export const PAGE_SIZE = 50;

interface Match {
  hits: CatalogueHits;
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
function rankerOf({ models, modelOf, yearOf, marketOf }: CatalogueIndex, year?: number) {
  const { america } = MARKETS;
  return (place: number, cost: number) => {
    const market = marketOf[place];
    const gap = year ? Math.abs(yearOf[place] - year) : 0;
    const secondBest = gap > 0 || market === america ? 1 : 0;
    const rare = models[modelOf[place]].isCommon ? 0 : 1;
    return (cost << 12) | (secondBest << 11) | (market << 9) | (rare << 8) | gap;
  };
}

/** Ranks are few, so the hits are dealt into them and never sorted. */
function placesOnPage(index: CatalogueIndex, { hits, year }: Match, offset: number, limit: number): number[] {
  const rankOf = rankerOf(index, year);
  const byRank = new Map<number, number[]>();
  // Neighbours mostly share a rank.
  let [lastRank, pile] = [-1, [] as number[]];
  for (let hit = 0; hit < hits.places.length; hit++) {
    const rank = rankOf(hits.places[hit], hits.costs[hit]);
    if (rank !== lastRank) byRank.set((lastRank = rank), (pile = byRank.get(rank) ?? []));
    if (pile.length < offset + limit) pile.push(hits.places[hit]);
  }
  const piles = [...byRank].sort(([a], [b]) => a - b).map(([, places]) => places);
  return ([] as number[]).concat(...piles).slice(offset, offset + limit);
}

/** Free text in Turkish or English: names, a year, a fuel, a size, an engine. An empty text matches all. */
export function searchVehicles(
  index: CatalogueIndex,
  text: string,
  { offset = 0, limit = PAGE_SIZE }: PageRange = {},
): CatalogueMatches {
  const found = matchText(index, text);
  const { hits, ignoredWords, year } = found;
  const page = placesOnPage(index, found, offset, limit);
  return {
    total: hits.places.length,
    items: page.map(place => index.cars[place]),
    nearestYears: year ? nearestYearsOf(index, hits, year) : undefined,
    ignoredWords: hits.places.length && ignoredWords.length ? ignoredWords : undefined,
  };
}

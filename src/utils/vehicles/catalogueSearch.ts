import type { CatalogueIndex, CatalogueMatches, IndexedModel, PageRange } from '../../types/catalogue';
import { MARKETS, marketOf } from './catalogueMarket';
import { type QueryWord, readQuery } from './catalogueQuery';

/** Places in the index, and for each how loosely it fits the words so far. */
interface Hits {
  places: number[];
  costs: number[];
}

export const PAGE_SIZE = 50;

const COST = { wholeName: 1, startOfName: 2, trim: 3 };
const [UNTESTED, NO_MATCH] = [0, -1];
/** Years in the sources are rough, so a car this much further off may be the very one. */
const YEAR_SLACK = 2;
const MAX_YEAR_GAP = 199;

/** Keeps the hits that have a cost. */
function narrow({ places, costs }: Hits, costOf: (place: number) => number): Hits {
  const kept: Hits = { places: [], costs: [] };
  for (let hit = 0; hit < places.length; hit++) {
    const cost = costOf(places[hit]);
    if (cost === NO_MATCH) continue;
    kept.places.push(places[hit]);
    kept.costs.push(costs[hit] + cost);
  }
  return kept;
}

function wordTest(index: CatalogueIndex, { key, fuel }: QueryWord): (place: number) => number {
  const { cars, models, trimWords, modelOf, trimOf } = index;
  if (fuel) return place => (cars[place].fuelType === fuel ? 0 : NO_MATCH);

  const [start, whole] = [` ${key}`, ` ${key} `];
  const mayStartYear = /^(19|20)\d?$/.test(key);
  const modelCosts = new Int8Array(models.length);
  const trimCosts = new Int8Array(trimWords.length);
  function testModel({ nameWords, sizeWords }: IndexedModel) {
    if (nameWords.includes(whole) || sizeWords.includes(whole)) return COST.wholeName;
    return nameWords.includes(start) ? COST.startOfName : NO_MATCH;
  }
  return place => {
    const model = modelOf[place];
    if (modelCosts[model] === UNTESTED) modelCosts[model] = testModel(models[model]);
    if (modelCosts[model] !== NO_MATCH) return modelCosts[model];
    if (mayStartYear && String(cars[place].year).startsWith(key)) return COST.trim;
    const trim = trimOf[place];
    if (trimCosts[trim] === UNTESTED) {
      trimCosts[trim] = trimWords[trim].includes(start) ? COST.trim : NO_MATCH;
    }
    return trimCosts[trim];
  };
}

function matchWords(index: CatalogueIndex, words: QueryWord[]): { hits: Hits; ignoredWords: string[] } {
  let hits: Hits = { places: index.cars.map((_, place) => place), costs: index.cars.map(() => 0) };
  const ignoredWords: string[] = [];
  const turnOf = (word: QueryWord) => (word.isOptional ? 2 : word.fuel ? 1 : 0);
  for (const word of [0, 1, 2].flatMap(turn => words.filter(each => turnOf(each) === turn))) {
    const kept = narrow(hits, wordTest(index, word));
    if (kept.places.length || (!word.isOptional && word.fuel !== 'lpg')) {
      hits = kept;
      continue;
    }
    ignoredWords.push(word.typed);
    // Most cars on LPG left the factory on petrol, and the vehicle form converts their figures.
    if (word.fuel) hits = narrow(hits, wordTest(index, { ...word, fuel: 'petrol' }));
  }
  return { hits, ignoredWords };
}

/** Keeps the year, or those nearest to it. An American car of the year does not hide Europe's next to it. */
function keepNearYear({ cars }: CatalogueIndex, hits: Hits, year: number): Hits {
  const gapOf = (place: number) => Math.abs(cars[place].year - year);
  const isAmerican = (place: number) => marketOf(cars[place]) === MARKETS.america;
  const leastGap = hits.places.reduce((least, place) => Math.min(least, gapOf(place)), Infinity);
  const isSoldHere = hits.places.some(place => gapOf(place) === 0 && !isAmerican(place));
  return narrow(hits, place =>
    gapOf(place) <= leastGap + (isSoldHere || isAmerican(place) ? 0 : YEAR_SLACK) ? 0 : NO_MATCH,
  );
}

function nearestYearsOf({ cars }: CatalogueIndex, { places }: Hits, asked: number) {
  const offered = [...new Set(places.map(place => cars[place].year))]
    .filter(year => year !== asked)
    .sort((a, b) => Math.abs(a - asked) - Math.abs(b - asked) || b - a);
  return offered.length ? { asked, offered } : undefined;
}

/** The best fit first, then the commonest in Turkey, then the nearest year. Ranks are few, so no sort is needed. */
function bestPlaces(index: CatalogueIndex, hits: Hits, year: number | undefined, count: number): number[] {
  const byRank = new Map<number, number[]>();
  hits.places.forEach((place, hit) => {
    const car = index.cars[place];
    const standing = marketOf(car) * 2 + (index.models[index.modelOf[place]].isCommon ? 0 : 1);
    const gap = year ? Math.min(Math.abs(car.year - year), MAX_YEAR_GAP) : 0;
    const rank = (hits.costs[hit] * 6 + standing) * (MAX_YEAR_GAP + 1) + gap;
    const places = byRank.get(rank);
    if (!places) byRank.set(rank, [place]);
    else if (places.length < count) places.push(place);
  });
  return [...byRank].sort(([a], [b]) => a - b).flatMap(([, places]) => places);
}

function matchQuery(index: CatalogueIndex, text: string) {
  const query = readQuery(text, index);
  const asName = { ...matchWords(index, query.words), year: query.year };
  if (query.year || (asName.hits.places.length && !asName.ignoredWords.length)) return asName;
  const { words, year } = readQuery(text, index, { isAnyYearAYear: true });
  return year ? { ...matchWords(index, words), year } : asName;
}

/** Free text in Turkish or English: names, a year, a fuel, a size, an engine. An empty text matches all. */
export function searchVehicles(
  index: CatalogueIndex,
  text: string,
  { offset = 0, limit = PAGE_SIZE }: PageRange = {},
): CatalogueMatches {
  const { hits: anyYear, ignoredWords, year } = matchQuery(index, text);
  const hits = year ? keepNearYear(index, anyYear, year) : anyYear;
  const page = bestPlaces(index, hits, year, offset + limit).slice(offset, offset + limit);
  return {
    total: hits.places.length,
    items: page.map(place => index.cars[place]),
    nearestYears: year ? nearestYearsOf(index, hits, year) : undefined,
    ignoredWords: hits.places.length && ignoredWords.length ? ignoredWords : undefined,
  };
}

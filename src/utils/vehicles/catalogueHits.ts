import type { CatalogueHits, CatalogueIndex, IndexedModel } from '../../types/catalogue';
import type { QueryWord } from './catalogueQuery';

export const NO_MATCH = -1;

const UNTESTED = 0;
const COST = { wholeName: 1, startOfName: 2, trim: 3 };

export function allHits({ scratch: { places, costs } }: CatalogueIndex): CatalogueHits {
  for (let place = 0; place < places.length; place++) places[place] = place;
  return { places, costs: costs.fill(0) };
}

/** Keeps the hits that have a cost, by writing over the old ones. If none has, those are still whole. */
export function narrow({ places, costs }: CatalogueHits, costOf: (place: number) => number): CatalogueHits {
  let count = 0;
  for (let hit = 0; hit < places.length; hit++) {
    const cost = costOf(places[hit]);
    if (cost === NO_MATCH) continue;
    places[count] = places[hit];
    costs[count++] = costs[hit] + cost;
  }
  return { places: places.subarray(0, count), costs: costs.subarray(0, count) };
}

export function narrowByWord(
  index: CatalogueIndex,
  hits: CatalogueHits,
  { key, fuel }: QueryWord,
): CatalogueHits {
  const { models, trimWords, trimFuels, modelOf, trimOf, yearOf } = index;
  if (fuel) return narrow(hits, place => (trimFuels[trimOf[place]] === fuel ? 0 : NO_MATCH));

  const [start, whole] = [` ${key}`, ` ${key} `];
  // "201" may be on its way to a year of that decade.
  const years = /^(19|20)\d?$/.test(key) ? 10 ** (4 - key.length) : 0;
  const firstYear = years && Number(key) * years;
  // The 4 of "Clio 4" is a generation, and not its doors or gears.
  const isLoneDigit = /^\d$/.test(key);
  const modelCosts = new Int8Array(models.length);
  const trimCosts = new Int8Array(trimWords.length).fill(isLoneDigit ? NO_MATCH : UNTESTED);
  function testModel({ nameWords, sizeWords }: IndexedModel) {
    if (nameWords.includes(whole) || sizeWords.includes(whole)) return COST.wholeName;
    return nameWords.includes(start) ? COST.startOfName : NO_MATCH;
  }
  // Spaces are so many that looking for the bare word first is quicker.
  const testTrim = (words: string) => (words.includes(key) && words.includes(start) ? COST.trim : NO_MATCH);

  return narrow(hits, place => {
    const model = modelOf[place];
    if (modelCosts[model] === UNTESTED) modelCosts[model] = testModel(models[model]);
    if (modelCosts[model] !== NO_MATCH) return modelCosts[model];
    if (yearOf[place] >= firstYear && yearOf[place] < firstYear + years) return COST.trim;
    const trim = trimOf[place];
    if (trimCosts[trim] === UNTESTED) trimCosts[trim] = testTrim(trimWords[trim]);
    return trimCosts[trim];
  });
}

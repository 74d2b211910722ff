import type { CatalogueIndex, IndexedModel } from '../../types/catalogue';
import type { QueryWord } from './catalogueQuery';

/** Places in the index, and for each how loosely it fits the words so far. */
export interface Hits {
  places: Int32Array;
  costs: Uint8Array;
}

export const NO_MATCH = -1;

const UNTESTED = 0;
const COST = { wholeName: 1, startOfName: 2, trim: 3 };

export function allHits({ cars }: CatalogueIndex): Hits {
  const places = new Int32Array(cars.length);
  for (let place = 0; place < places.length; place++) places[place] = place;
  return { places, costs: new Uint8Array(cars.length) };
}

/** Keeps the hits that have a cost. */
export function narrow({ places, costs }: Hits, costOf: (place: number) => number): Hits {
  const [keptPlaces, keptCosts] = [new Int32Array(places.length), new Uint8Array(places.length)];
  let count = 0;
  for (let hit = 0; hit < places.length; hit++) {
    const cost = costOf(places[hit]);
    if (cost === NO_MATCH) continue;
    keptPlaces[count] = places[hit];
    keptCosts[count++] = costs[hit] + cost;
  }
  return { places: keptPlaces.subarray(0, count), costs: keptCosts.subarray(0, count) };
}

export function narrowByWord(index: CatalogueIndex, hits: Hits, { key, fuel }: QueryWord): Hits {
  const { cars, models, trimWords, modelOf, trimOf } = index;
  if (fuel) return narrow(hits, place => (cars[place].fuelType === fuel ? 0 : NO_MATCH));

  const [start, whole] = [` ${key}`, ` ${key} `];
  const mayStartYear = /^(19|20)\d?$/.test(key);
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
    if (mayStartYear && String(cars[place].year).startsWith(key)) return COST.trim;
    const trim = trimOf[place];
    if (trimCosts[trim] === UNTESTED) trimCosts[trim] = testTrim(trimWords[trim]);
    return trimCosts[trim];
  });
}

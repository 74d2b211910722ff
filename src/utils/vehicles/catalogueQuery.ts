import type { CatalogueIndex } from '../../types/catalogue';
import type { FuelType } from '../../types/fuel';
import { uniqueBy } from '../lists/lists';
import { MAX_QUERY_LENGTH } from '../text/fold';
import { fuelOfWord, searchKey } from './catalogueWords';

export interface QueryWord {
  typed: string;
  key: string;
  fuel?: FuelType;
  /** LPG, or a detail after the model's name such as a trim level: what the catalogue may well lack. */
  isOptional: boolean;
}

export interface Query {
  words: QueryWord[];
  year?: number;
}

const MAX_WORDS = 12;
const YEAR = /^(19[5-9]|20[0-4])\d$/;
// "2019 model" and "araba" say nothing of the vehicle.
const FILLER = /(\d{4}) +model\b|\b(?:araba|otomobil|car)(?= |$)/gi;
const SEPARATOR = /[\s;/]+|,(?!\d\d?(?!\d))/;

const namesModel = (index: CatalogueIndex, key: string) =>
  [...index.makes.values()].some(make => make.models.get(key)?.isCommon);

/** "2008" is read as the Peugeot, unless `isAnyYearAYear`. */
export function readQuery(text: string, index: CatalogueIndex, { isAnyYearAYear = false } = {}): Query {
  const typedWords = text.slice(0, MAX_QUERY_LENGTH).replace(FILLER, '$1').split(SEPARATOR);
  const all = uniqueBy(
    typedWords.map(typed => ({ typed, key: searchKey(typed) })).filter(word => word.key),
    word => word.key,
  ).slice(0, MAX_WORDS);
  const year = all.find(({ key }) => YEAR.test(key) && (isAnyYearAYear || !namesModel(index, key)));
  const rest = all.filter(word => word !== year).map(word => ({ ...word, fuel: fuelOfWord(word.key) }));
  const isDetail = ({ key, fuel }: (typeof rest)[number]) => !fuel && !index.makeWords.has(key);
  const modelWord = rest.find(isDetail);
  return {
    words: rest.map(word => ({
      ...word,
      isOptional: word.fuel === 'lpg' || (isDetail(word) && word !== modelWord),
    })),
    year: year && Number(year.key),
  };
}

import type { BodySize, CatalogueItem } from '../../types/catalogue';
import type { FuelType } from '../../types/fuel';
import { fold } from '../text/fold';

const FUEL_WORDS: Record<FuelType, string> = {
  petrol: 'petrol gasoline benzin benzinli',
  diesel: 'diesel dizel mazot mazotlu motorin',
  lpg: 'lpg lpgli otogaz tuplu',
  hybrid: 'hybrid hibrit hibrid',
  electric: 'electric elektrik elektrikli ev',
};

const SIZE_WORDS: Record<BodySize, string> = {
  small: 'small supermini kucuk',
  compact: 'compact kompakt',
  large: 'large midsize buyuk',
  suv: 'suv crossover cip',
  van: 'van minivan panelvan ticari minibus kamyonet',
};

const OTHER_NAMES = new Map([
  ['volkswagen', 'vw'],
  ['renault', 'reno'],
  ['peugeot', 'pejo'],
  ['opel', 'vauxhall'],
  ['egea', 'tipo'],
  ['series', 'serisi'],
  ['class', 'serisi sinifi'],
]);

const TRIM_WORDS: [RegExp, string][] = [
  [/ (auto|otomatik|dsg|edc|dct|cvt|multidrive|e?at\d* )|tronic/, 'automatic otomatik'],
  [/ (manu[ae]l|mt\d*) /, 'manual manuel duz'],
  [/ (hb|hatch|hatchback) /, 'hb hatchback'],
  [/ (saloon|sedan) /, 'saloon sedan'],
  [/ (estate|sw|wagon|tourer|avant) /, 'estate sw station wagon'],
  [/ (4x4|4wd|awd) /, '4x4 4wd awd'],
];

const FUEL_OF_WORD = new Map(
  (Object.keys(FUEL_WORDS) as FuelType[]).flatMap(fuel =>
    FUEL_WORDS[fuel].split(' ').map(word => [word, fuel] as const),
  ),
);

const LETTERS_AND_NUMBER = /^([a-z]+)(\d+)|^(\d+)([a-z]+)$/;

// The point becomes a letter, so that "1.6" stays one word and does not find a 1.4 with six gears.
const partsOf = (text: string) => fold(text.replace(/(\d)[.,](?=\d)/g, '$1p')).split(' ');

/** "C-HR", "c hr" and "CHR" have one key. */
export const searchKey = (text: string): string => partsOf(text).join('');

/** Its words, with neighbours joined and numbers split off, so that "C 180" and "C180" find each other. */
function wordsOf(text: string): string[] {
  const parts = partsOf(text);
  const words = [...parts];
  parts.forEach((part, index) => {
    if (index) words.push(parts[index - 1] + part);
    const pieces = LETTERS_AND_NUMBER.exec(part);
    if (pieces) words.push(pieces[1] ?? pieces[3], pieces[2] ?? pieces[4]);
  });
  return words;
}

const spaced = (words: string[]) => ['', ...words, ''].join(' ');

export const fuelOfWord = (word: string): FuelType | undefined => FUEL_OF_WORD.get(word);

export const sizeWordsOf = (size: BodySize | undefined): string => (size ? spaced([SIZE_WORDS[size]]) : '');

export function nameWordsOf(name: string): string[] {
  const words = wordsOf(name);
  return [...words, searchKey(name), ...words.flatMap(word => OTHER_NAMES.get(word)?.split(' ') ?? [])];
}

export const modelWordsOf = (make: string, model: string): string =>
  spaced([...nameWordsOf(make), ...nameWordsOf(model)]);

export function trimWordsOf({ trim, fuelType, tollClass }: CatalogueItem): string {
  const own = spaced(wordsOf(trim));
  const others = TRIM_WORDS.filter(([sign]) => sign.test(own)).map(([, words]) => words);
  if (tollClass === 6) others.push('motorcycle motosiklet');
  return [own, FUEL_WORDS[fuelType], ...others].join(' ');
}

import type { FuelType } from '../../types/fuel';
import type { CatalogueModel, CatalogueRow } from '../../types/vehicles';
import { fold, wordMatcher } from '../text/fold';

const FUEL_WORDS: Record<FuelType, string> = {
  petrol: 'petrol gasoline benzinli',
  diesel: 'diesel dizel mazot motorin',
  lpg: 'lpg otogaz tuplu',
  hybrid: 'hybrid hibrit',
  electric: 'electric elektrikli ev',
};
const MAKE_WORDS: Record<string, string | undefined> = { Volkswagen: 'vw', Renault: 'reno' };

/** Sorted by make and model, the newest first. */
export function buildCatalogue(rows: CatalogueRow[]): CatalogueModel[] {
  const cars = rows.map(row => {
    const { make, model, year, trim, fuelType, tollClass } = row;
    const name = fold(`${make} ${model} ${year} ${trim}`);
    const extras = [
      fold(model).replace(/ /g, ''),
      FUEL_WORDS[fuelType],
      MAKE_WORDS[make],
      tollClass === 6 && 'motorcycle motosiklet',
    ];
    return { ...row, id: name.replace(/ /g, '-'), words: ` ${[name, ...extras].filter(Boolean).join(' ')}` };
  });
  const byName = (a: CatalogueModel, b: CatalogueModel) => (a.id < b.id ? -1 : 1);
  return cars.sort((a, b) =>
    a.make === b.make && a.model === b.model ? b.year - a.year || byName(a, b) : byName(a, b),
  );
}

export function searchCatalogue(text: string, cars: CatalogueModel[]): CatalogueModel[] {
  const hasWords = wordMatcher(fold(text));
  return cars.filter(car => hasWords(car.words));
}

import type { CatalogueEntry, CatalogueItem, CatalogueListing } from '../../types/catalogue';
import { t } from '../i18n/translate';
import { texts } from '../lists/lists';
import { suggestedFigures } from '../vehicles/figures';
import { consumptionText } from './vehicle';

export const isCar = (entry: CatalogueEntry): entry is CatalogueItem => 'sourceId' in entry;

export function describeCar(car: CatalogueItem, withModel: boolean): { title: string; details: string[] } {
  const details = texts([
    withModel && String(car.year),
    t(`fuel.${car.fuelType}`),
    consumptionText(suggestedFigures(car)),
    car.cycle === 'EPA' && t('catalogue.american'),
  ]);
  return {
    title: withModel ? `${car.model} ${car.trim}`.trim() : car.trim || car.model,
    details: [details.join(' · ')],
  };
}

/** A heading wherever it changes: each match's make, or whether a make or model is common. */
export function underHeadings(
  { items }: CatalogueListing,
  by?: 'make' | 'commonness',
): (CatalogueEntry | string)[] {
  const isMixed = items.some(({ isCommon }) => isCommon) && items.some(({ isCommon }) => !isCommon);
  const headingOf = (entry?: CatalogueEntry) => {
    if (entry && by === 'make' && isCar(entry)) return entry.make;
    return entry && by && isMixed ? t(entry.isCommon ? 'catalogue.common' : 'catalogue.others') : undefined;
  };
  return items.flatMap((entry, index) => {
    const heading = headingOf(entry);
    return heading && heading !== headingOf(items[index - 1]) ? [heading, entry] : [entry];
  });
}

/** Where the matches are not quite what was typed. */
export function matchNotes({ items: [first], nearestYears, ignoredWords }: CatalogueListing): string[] {
  const lacksYear = !!first && isCar(first) && first.year !== nearestYears?.asked;
  return texts([
    lacksYear && nearestYears && t('catalogue.nearestYears', { years: nearestYears.offered.join(', ') }),
    ignoredWords && t('catalogue.ignored', { words: ignoredWords.join(', ') }),
  ]);
}

import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { EmptyState } from '../../components/base/EmptyState';
import { Icon } from '../../components/base/Icon';
import { ListHeading } from '../../components/base/ListHeading';
import { ListRow } from '../../components/base/ListRow';
import { SearchField } from '../../components/forms/SearchField';
import { useTables } from '../../hooks/useTables';
import type { CatalogueModel } from '../../types/vehicles';
import { consumptionText } from '../../utils/presenters/vehicle';
import { t } from '../../utils/i18n/translate';
import { searchCatalogue } from '../../utils/vehicles/catalogue';
import { suggestedFigures } from '../../utils/vehicles/figures';
import { SEARCH_LIST } from '../searchList';

interface Props {
  /** A FlashList on a covered screen measures itself for ever in a browser. */
  isShown: boolean;
  /** With no car, adds one from nothing. */
  onAdd(catalogueId?: string): void;
}

const underMakes = (cars: CatalogueModel[]) =>
  cars.flatMap((car, index) => (car.make === cars[index - 1]?.make ? [car] : [car.make, car]));

const ModelRow = ({ car, onAdd }: { car: CatalogueModel } & Pick<Props, 'onAdd'>) => (
  <ListRow
    title={`${car.model} ${car.trim}`}
    details={[`${car.year} · ${t(`fuel.${car.fuelType}`)} · ${consumptionText(suggestedFigures(car))}`]}
    trailing={<Icon name="chevron-right" />}
    onPress={() => onAdd(car.id)}
  />
);

export function CatalogueTab({ isShown, onAdd }: Props) {
  const cars = useTables()?.catalogue;
  const [text, setText] = useState('');
  const query = text.trim();

  const list = useMemo(
    () => (
      <FlashList<CatalogueModel | string>
        {...SEARCH_LIST}
        data={underMakes(searchCatalogue(query, cars ?? []))}
        renderItem={({ item }) =>
          typeof item === 'string' ? <ListHeading>{item}</ListHeading> : <ModelRow car={item} onAdd={onAdd} />
        }
        ListHeaderComponent={
          <ListRow icon="plus" color="accent" title={t('catalogue.notListed')} onPress={() => onAdd()} />
        }
        ListEmptyComponent={
          cars && (
            <EmptyState
              icon="car-search-outline"
              title={t('catalogue.none', { query })}
              hint={t('catalogue.noneHint')}
            />
          )
        }
      />
    ),
    [query, cars, onAdd],
  );

  return (
    <>
      <SearchField
        label={t('catalogue.search')}
        placeholder={t('catalogue.hint')}
        value={text}
        onChangeText={setText}
      />
      {isShown && list}
    </>
  );
}

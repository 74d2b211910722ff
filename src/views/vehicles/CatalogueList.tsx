import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { Stack } from '../../components/base/layout';
import { ListHeading } from '../../components/base/ListHeading';
import { ListRow } from '../../components/base/ListRow';
import { Progress } from '../../components/base/Progress';
import { Text } from '../../components/base/Text';
import { Warning } from '../../components/base/Warning';
import { CarRow, ChoiceRow } from '../../components/vehicles/CatalogueRow';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useListPlace } from '../../hooks/useListPlace';
import type { CatalogueAsk, CatalogueEntry } from '../../types/catalogue';
import { t } from '../../utils/i18n/translate';
import { isCar, matchNotes, underHeadings } from '../../utils/presenters/catalogue';
import type { ScreenProps } from '../screenProps';
import { SEARCH_LIST } from '../searchList';

type Row = CatalogueEntry | string;

interface Props {
  ask: CatalogueAsk;
  navigation: Pick<ScreenProps<'Catalogue'>['navigation'], 'navigate' | 'push'>;
}

/** One step of make → model → year → trim, or the matches of a search. */
export function CatalogueList({ ask, navigation }: Props) {
  const { query, path } = ask;
  const { listing, isUnavailable, isWhole, isLoading, retry, loadMore } = useCatalogue(ask);
  const rows = useMemo(
    () =>
      listing ? underHeadings(listing, query ? 'make' : path.length < 2 ? 'commonness' : undefined) : [],
    [listing, query, path],
  );

  // A FlashList on a covered screen measures itself for ever in a browser, so it is made anew on Back.
  const isShown = useIsFocused();
  const place = useListPlace<Row>(query);

  function open(entry: CatalogueEntry) {
    if (isCar(entry)) navigation.navigate('VehicleForm', { car: entry });
    else navigation.push('Catalogue', { path: [...path, entry.name] });
  }

  function rowOf(row: Row) {
    if (typeof row === 'string') return <ListHeading>{row}</ListHeading>;
    const onPress = () => open(row);
    return isCar(row) ? <CarRow car={row} onPress={onPress} /> : <ChoiceRow choice={row} onPress={onPress} />;
  }

  return (
    <>
      {isUnavailable && (
        <Stack $padX="lg" $padY="xs">
          <Warning
            text={t('catalogue.unavailable')}
            action={<Button look="plain" label={t('action.retry')} onPress={retry} />}
          />
        </Stack>
      )}
      {isShown && (
        <FlashList<Row>
          {...SEARCH_LIST}
          {...place}
          data={rows}
          renderItem={({ item }) => rowOf(item)}
          onEndReached={loadMore}
          ListHeaderComponent={
            <>
              <ListRow
                icon="plus"
                color="accent"
                title={t('catalogue.notListed')}
                onPress={() => navigation.navigate('VehicleForm', {})}
              />
              <Stack $padX="lg" aria-live="polite">
                {listing &&
                  matchNotes(listing).map(note => (
                    <Text key={note} variant="caption" color="quiet">
                      {note}
                    </Text>
                  ))}
              </Stack>
            </>
          }
          ListFooterComponent={
            isLoading ? (
              <Stack $padX="lg" $padY="md">
                <Progress label={t('catalogue.loading')} />
              </Stack>
            ) : null
          }
          ListEmptyComponent={
            listing && query && !isLoading ? (
              <EmptyState
                icon="car-search-outline"
                title={t(isWhole ? 'catalogue.noneAtAll' : 'catalogue.none', { query })}
                hint={t('catalogue.noneHint')}
              />
            ) : null
          }
        />
      )}
    </>
  );
}

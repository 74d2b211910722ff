import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { SearchField } from '../../components/forms/SearchField';
import { MonthHeading } from '../../components/history/MonthHeading';
import { useListPlace } from '../../hooks/useListPlace';
import type { Book, EntrySummary } from '../../types/history';
import { listEntries } from '../../utils/history/listEntries';
import { t } from '../../utils/i18n/translate';
import { SEARCH_LIST } from '../searchList';
import { EntryRow } from './EntryRow';

interface Props {
  book: Book;
  isSavedOnly: boolean;
  /** A FlashList on a covered screen measures itself for ever in a browser. */
  isShown: boolean;
  onOpen(id: string): void;
  onPlan(): void;
}

function Nothing({ query, isSavedOnly, onPlan }: { query: string } & Pick<Props, 'isSavedOnly' | 'onPlan'>) {
  if (query) {
    return <EmptyState icon="magnify" title={t('history.none', { query })} hint={t('history.noneHint')} />;
  }
  return isSavedOnly ? (
    <EmptyState icon="bookmark-outline" title={t('history.noSaved')} hint={t('history.noSavedHint')} />
  ) : (
    <EmptyState icon="history" title={t('history.empty')} hint={t('history.emptyHint')}>
      <Button label={t('history.plan')} onPress={onPlan} />
    </EmptyState>
  );
}

export function TripsTab({ book, isSavedOnly, isShown, onOpen, onPlan }: Props) {
  const [text, setText] = useState('');
  const hasEntries = book.entries.length > 0;
  const query = useDeferredValue(hasEntries ? text.trim() : '');
  const rows = useMemo(() => listEntries(book, query, isSavedOnly), [book, query, isSavedOnly]);
  const place = useListPlace<EntrySummary | string>(`${isSavedOnly} ${query}`);

  const list = useMemo(
    () => (
      <FlashList<EntrySummary | string>
        {...SEARCH_LIST}
        {...place}
        data={rows}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <MonthHeading month={item} />
          ) : (
            <EntryRow entry={item} logs={book.logsOf.get(item.id)} onOpen={onOpen} />
          )
        }
      />
    ),
    [book, rows, place, onOpen],
  );

  return (
    <>
      {hasEntries && (
        <SearchField
          label={t('history.search')}
          placeholder={t('history.searchHint')}
          value={text}
          onChangeText={setText}
        />
      )}
      {rows.length ? (
        isShown && list
      ) : (
        <ScrollView tabIndex={0}>
          <Nothing {...{ query, isSavedOnly, onPlan }} />
        </ScrollView>
      )}
    </>
  );
}

import { useMemo, useState } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '../../components/base/EmptyState';
import { Stack } from '../../components/base/layout';
import { differenceColor } from '../../components/history/differenceColor';
import { TripRow } from '../../components/history/TripRow';
import { useGarage } from '../../hooks/saved/useGarage';
import type { Book, LogSummary } from '../../types/history';
import { monthOf } from '../../utils/history/summaries';
import { sumOfParts } from '../../utils/history/totals';
import { formatDateAs, formatMoney } from '../../utils/i18n/format';
import { t } from '../../utils/i18n/translate';
import { texts } from '../../utils/lists/lists';
import { entryTitle } from '../../utils/presenters/history';
import { differenceText } from '../../utils/presenters/spending';
import { compare } from '../../utils/spending/compare';
import { logsIn, spentByMonth } from '../../utils/spending/months';
import { List } from '../List';
import { CorrectionOffer } from './CorrectionOffer';
import { MonthlySpending } from './MonthlySpending';

interface Props {
  book: Book;
  onOpen(entryId: string): void;
}

function LogRow({ log, book, onOpen }: { log: LogSummary } & Props) {
  const entry = book.entryById.get(log.tripId);
  if (!entry) return null;
  const { total } = compare(entry.totals, log);
  return (
    <TripRow
      title={entryTitle(entry)}
      details={texts([`${formatDateAs(log.day, 'D MMM')} · ${entry.vehicleName}`, log.note])}
      amount={formatMoney(sumOfParts(log))}
      note={differenceText(total)}
      noteColor={differenceColor(total)}
      onPress={() => onOpen(entry.id)}
    />
  );
}

export function SpendingTab({ book, onOpen }: Props) {
  const vehicles = useGarage(garage => garage.vehicles);
  const logs = useMemo(() => logsIn(book), [book]);
  const spent = useMemo(() => spentByMonth(logs), [logs]);
  const [chosen, setChosen] = useState<string>();
  const month = chosen ?? monthOf(logs[0]?.day ?? '');

  if (!logs.length) {
    return (
      <ScrollView tabIndex={0}>
        <EmptyState icon="chart-bar" title={t('spending.empty')} hint={t('spending.emptyHint')} />
      </ScrollView>
    );
  }
  const header = (
    <Stack $gap="md" $padX="lg" $padY="md">
      <MonthlySpending spent={spent} month={month} onChoose={setChosen} />
      {vehicles.map(vehicle => (
        <CorrectionOffer key={vehicle.id} vehicle={vehicle} book={book} />
      ))}
    </Stack>
  );
  return (
    <List
      data={logs.filter(({ day }) => day.startsWith(month))}
      renderItem={({ item }) => <LogRow log={item} book={book} onOpen={onOpen} />}
      ListHeaderComponent={header}
    />
  );
}

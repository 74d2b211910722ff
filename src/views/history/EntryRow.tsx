import { memo } from 'react';
import { SwipeToDelete } from '../../components/history/SwipeToDelete';
import { TripRow } from '../../components/history/TripRow';
import { deleteEntry } from '../../hooks/history/deleteFromHistory';
import type { EntrySummary, LogSummary } from '../../types/history';
import { sumOfParts } from '../../utils/history/totals';
import { formatMoney, formatTime } from '../../utils/i18n/format';
import { t } from '../../utils/i18n/translate';
import { texts } from '../../utils/lists/lists';
import { entryTitle, estimateText, viaText } from '../../utils/presenters/history';

interface Props {
  entry: EntrySummary;
  logs?: LogSummary[];
  onOpen(id: string): void;
}

const paidText = (logs: LogSummary[]) =>
  logs.length > 1
    ? t('history.count.logs', { count: logs.length })
    : t('history.paid', { amount: formatMoney(sumOfParts(logs[0])) });

export const EntryRow = memo(({ entry, logs, onOpen }: Props) => (
  <SwipeToDelete itemId={entry.id} onDelete={() => deleteEntry(entry.id)}>
    <TripRow
      title={entryTitle(entry)}
      details={texts([`${formatTime(entry.madeAt, 'D MMM')} · ${entry.vehicleName}`, viaText(entry)])}
      amount={estimateText(entry.totals)}
      note={logs && paidText(logs)}
      savedLabel={entry.isSaved ? t('history.isSaved') : undefined}
      accessibilityActions={[{ name: 'delete', label: t('history.delete') }]}
      onAccessibilityAction={() => deleteEntry(entry.id)}
      onPress={() => onOpen(entry.id)}
    />
  </SwipeToDelete>
));

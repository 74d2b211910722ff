import { useMemo } from 'react';
import { Icon } from '../../components/base/Icon';
import { Stack } from '../../components/base/layout';
import { ListRow } from '../../components/base/ListRow';
import { Text } from '../../components/base/Text';
import type { Entry } from '../../types/history';
import { recentTrips } from '../../utils/history/recents';
import { summaryOfEntry } from '../../utils/history/summaries';
import { formatTime } from '../../utils/i18n/format';
import { t } from '../../utils/i18n/translate';
import { entryTitle, estimateText } from '../../utils/presenters/history';

const TRIPS_SHOWN = 3;

export function RecentTrips({ entries, onOpen }: { entries: Entry[]; onOpen(entry: Entry): void }) {
  const trips = useMemo(() => recentTrips(entries).slice(0, TRIPS_SHOWN), [entries]);
  return (
    <Stack $gap="xs">
      <Stack $padX="lg">
        <Text variant="title" role="heading" aria-level={1}>
          {t('history.recentTrips')}
        </Text>
      </Stack>
      <Stack>
        {trips.map(entry => (
          <ListRow
            key={entry.id}
            icon={entry.isSaved ? 'bookmark' : 'history'}
            iconColor="accent"
            title={entryTitle(summaryOfEntry(entry))}
            details={[`${formatTime(entry.madeAt, 'D MMM')} · ${estimateText(entry.bill.totals)}`]}
            trailing={<Icon name="chevron-right" />}
            onPress={() => onOpen(entry)}
          />
        ))}
      </Stack>
    </Stack>
  );
}

import { t } from '../../utils/i18n/translate';
import { Icon } from '../base/Icon';
import { Stack } from '../base/layout';
import { ListRow } from '../base/ListRow';
import { Text } from '../base/Text';

const EXAMPLE_TRIPS = [
  ['Beşiktaş', 'Bodrum'],
  ['Kadıköy', 'Bursa'],
  ['Ankara', 'Antalya'],
];

export const Welcome = ({ isReady, onTry }: { isReady: boolean; onTry(from: string, to: string): void }) => (
  <Stack $gap="xs">
    <Stack $gap="xs" $padX="lg">
      <Text variant="title" role="heading" aria-level={1}>
        {t('home.welcome')}
      </Text>
      <Text color="quiet">{t('home.welcomeHint')}</Text>
    </Stack>
    <Stack>
      {EXAMPLE_TRIPS.map(([from, to]) => (
        <ListRow
          key={from}
          icon="road-variant"
          iconColor="accent"
          title={`${from} → ${to}`}
          trailing={<Icon name="chevron-right" />}
          disabled={!isReady}
          onPress={() => onTry(from, to)}
        />
      ))}
    </Stack>
  </Stack>
);

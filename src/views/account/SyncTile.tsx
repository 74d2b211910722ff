import styled from 'styled-components/native';
import { Button } from '../../components/base/Button';
import { Captions } from '../../components/base/Captions';
import { Icon } from '../../components/base/Icon';
import { Row, Stack } from '../../components/base/layout';
import { Text } from '../../components/base/Text';
import { Tile } from '../../components/base/Tile';
import { account, useAccount } from '../../hooks/account/useAccount';
import { radius, space } from '../../theme/scales';
import { t } from '../../utils/i18n/translate';
import { describeSync } from '../../utils/presenters/sync';

const LOOKS = {
  synced: { name: 'cloud-check-outline', color: 'good' },
  syncing: { name: 'cloud-sync-outline', color: 'accent' },
  waiting: { name: 'cloud-upload-outline', color: 'quiet' },
  failed: { name: 'cloud-alert-outline', color: 'warning' },
} as const;

const Bar = styled.View<{ $role: 'hairline' | 'accent' }>`
  height: ${space.xs}px;
  border-radius: ${radius.round}px;
  background-color: ${({ theme, $role }) => theme.colors[$role]};
`;

export function SyncTile() {
  const status = useAccount(store => store.status);
  const lastSyncAt = useAccount(store => store.state?.lastSyncAt);
  const { stage, title, details } = describeSync(status, lastSyncAt);
  const percent = status.progress && Math.round((100 * status.progress.done) / status.progress.total);
  return (
    <Tile $gap="md">
      <Row $gap="md" $top>
        <Icon scale="lg" {...LOOKS[stage]} />
        <Stack $fill>
          <Text variant="label" role="status">
            {title}
          </Text>
          <Captions lines={details} />
        </Stack>
      </Row>
      {percent !== undefined && (
        <Bar
          $role="hairline"
          role="progressbar"
          aria-label={title}
          aria-valuenow={percent}
          aria-valuemin={0}
          aria-valuemax={100}
        >
          <Bar $role="accent" style={{ width: `${percent}%` }} />
        </Bar>
      )}
      <Button look="secondary" label={t('account.syncNow')} onPress={account.syncAfresh} />
    </Tile>
  );
}

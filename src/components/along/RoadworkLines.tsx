import styled from 'styled-components/native';
import type { ColorRole } from '../../theme/colors';
import { radius } from '../../theme/scales';
import type { NoticeRow } from '../../types/along';
import { t } from '../../utils/i18n/translate';
import { Icon } from '../base/Icon';
import { Row, Stack } from '../base/layout';
import { Text } from '../base/Text';
import { Finding } from './Finding';
import { noticeLook } from './placeLooks';

const Ground = styled(Row)<{ $ground: ColorRole }>`
  max-width: 100%;
  border-radius: ${radius.md}px;
  background-color: ${({ theme, $ground }) => theme.colors[$ground]};
`;

const Pill = styled(Ground)`
  align-self: flex-start;
  border-radius: ${radius.sm}px;
`;

export function RoadworkChip({ label, isClosure }: { label: string; isClosure: boolean }) {
  const { icon, color, ground } = noticeLook(isClosure);
  return (
    <Pill $ground={ground} $gap="xs" $padX="sm" $padY="xs">
      <Icon name={icon} color={color} scale="sm" />
      <Text variant="tag" color={color} numberOfLines={2}>
        {label}
      </Text>
    </Pill>
  );
}

/** A route's notices in full, and how far their list can be trusted. */
export const RoadworkLines = ({ rows, coverage }: { rows: NoticeRow[]; coverage?: string }) => (
  <Stack $gap="sm">
    <Stack $gap="sm" role="list" aria-label={t('roadworks.title')}>
      {rows.map(({ key, isClosure, heading, title, details }) => {
        const { ground, ...look } = noticeLook(isClosure);
        return (
          <Ground key={key} role="listitem" $ground={ground} $padX="md" $padY="sm">
            <Stack $fill>
              <Finding {...look} lines={[heading, title, details]} />
            </Stack>
          </Ground>
        );
      })}
    </Stack>
    <Text variant="caption" color="quiet">
      {coverage}
    </Text>
  </Stack>
);

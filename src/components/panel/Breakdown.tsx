import styled from 'styled-components/native';
import type { ColorRole } from '../../theme/colors';
import { radius, size, space } from '../../theme/scales';
import type { BillRow, Estimate, PricedRoute } from '../../types/estimate';
import { billRows } from '../../utils/presenters/bill';
import { totalText } from '../../utils/presenters/route';
import { t } from '../../utils/i18n/translate';
import { COST_LOOKS } from '../base/costLooks';
import { Icon } from '../base/Icon';
import { Hairline, Row, Stack } from '../base/layout';
import { Text } from '../base/Text';

const Tile = styled.View<{ $color: ColorRole }>`
  width: ${size.tile}px;
  height: ${size.tile}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.round}px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

// With large text the amount drops under the name, which keeps a readable width.
const Name = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
  padding-right: ${space.sm}px;
  flex-basis: ${({ theme }) => size.row * 2.5 * theme.textScale}px;
`;

const Line = ({ row }: { row: BillRow }) => (
  <Row $gap="md" $top role="listitem">
    <Tile $color={COST_LOOKS[row.kind].color}>
      <Icon name={COST_LOOKS[row.kind].icon} color="onStrong" />
    </Tile>
    <Stack $fill>
      <Row $gap="xs" $wrap $top>
        <Name>
          <Text variant="label">{row.title}</Text>
        </Name>
        <Text variant="label" color={row.isUnknown ? 'warning' : 'text'}>
          {row.amount}
        </Text>
      </Row>
      {row.details.map(detail => (
        <Text key={detail} variant="caption" color="quiet">
          {detail}
        </Text>
      ))}
    </Stack>
  </Row>
);

export const Breakdown = ({ route, estimate }: { route: PricedRoute; estimate: Estimate }) => (
  <Stack $gap="md">
    <Stack $gap="md" role="list" aria-label={t('panel.breakdown')}>
      {billRows(route, estimate).map((row, index) => (
        <Line key={index} row={row} />
      ))}
    </Stack>
    {!route.lines.length && <Text color="quiet">{t('cost.noCharges')}</Text>}
    <Hairline />
    <Stack>
      <Row $gap="sm" $spread $wrap>
        <Text variant="heading">{t('cost.total')}</Text>
        <Text variant="heading">{totalText(route)}</Text>
      </Row>
      <Text variant="caption" color="quiet">
        {t('disclaimer')}
      </Text>
    </Stack>
  </Stack>
);

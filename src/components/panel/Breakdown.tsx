import type { BillRow, RouteCost } from '../../types/estimate';
import { t } from '../../utils/i18n/translate';
import { totalText } from '../../utils/presenters/route';
import { Hairline, Row, Stack } from '../base/layout';
import { Text } from '../base/Text';
import { BillLine, type TollSwitch } from './BillLine';

export interface BreakdownLine {
  row: BillRow;
  toll?: TollSwitch;
}

export const Breakdown = ({ route, lines }: { route: RouteCost; lines: BreakdownLine[] }) => (
  <Stack $gap="md">
    <Stack $gap="md" role="list" aria-label={t('panel.breakdown')}>
      {lines.map((line, index) => (
        <BillLine key={index} {...line} />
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

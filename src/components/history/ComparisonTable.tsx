import styled from 'styled-components/native';
import type { ColorRole } from '../../theme/colors';
import { size } from '../../theme/scales';
import type { FuelType } from '../../types/fuel';
import type { ComparedLine, Comparison } from '../../types/spending';
import { formatMoney } from '../../utils/i18n/format';
import { t } from '../../utils/i18n/translate';
import { partLabel } from '../../utils/presenters/history';
import { boundedText } from '../../utils/presenters/route';
import { differenceText } from '../../utils/presenters/spending';
import { Hairline, Row, Stack } from '../base/layout';
import { Text } from '../base/Text';

// With large text the two figures drop under the name, and stay side by side.
const Name = styled.View`
  flex: 1 1 ${({ theme }) => size.row * 1.7 * theme.textScale}px;
`;

const Pair = styled(Row)`
  flex: 1 1 ${({ theme }) => size.row * 3 * theme.textScale}px;
`;

const colorOf = ({ difference, isComplete }: ComparedLine): ColorRole =>
  !difference || !isComplete ? 'quiet' : difference > 0 ? 'danger' : 'good';

function Line({ name, line, isTotal }: { name: string; line: ComparedLine; isTotal?: boolean }) {
  const { estimate, isComplete, actual } = line;
  const estimated = isComplete || estimate ? boundedText(estimate, isComplete) : t('cost.unknown');
  const paid = actual === undefined ? undefined : formatMoney(actual);
  const difference = differenceText(line);
  const variant = isTotal ? 'label' : 'text';
  const spoken = [
    name,
    `${t('log.estimate')} ${estimated}`,
    paid && `${t('log.actual')} ${paid}`,
    difference,
  ];
  return (
    <Row $wrap $top role="listitem" accessible aria-label={spoken.filter(Boolean).join(', ')}>
      <Name>
        <Text variant={variant}>{name}</Text>
        {difference && (
          <Text variant="captionStrong" color={colorOf(line)}>
            {difference}
          </Text>
        )}
      </Name>
      <Pair $gap="sm" $top>
        <Stack $fill>
          <Text variant={variant} color="quiet" align="right">
            {estimated}
          </Text>
        </Stack>
        <Stack $fill>
          <Text variant={variant} color={paid ? 'text' : 'quiet'} align="right">
            {paid ?? '–'}
          </Text>
        </Stack>
      </Pair>
    </Row>
  );
}

/** The estimate beside what was paid, line by line. */
export function ComparisonTable({ comparison, fuelType }: { comparison: Comparison; fuelType: FuelType }) {
  const { lines, total, isPartial } = comparison;
  const notes = [isPartial && t('log.partial'), !total.isComplete && t('log.incomplete')].filter(Boolean);
  return (
    <Stack $gap="sm">
      <Row $wrap aria-hidden>
        <Name />
        <Pair $gap="sm">
          {[t('log.estimate'), t('log.actual')].map(heading => (
            <Stack key={heading} $fill>
              <Text variant="caption" color="quiet" align="right">
                {heading}
              </Text>
            </Stack>
          ))}
        </Pair>
      </Row>
      <Stack $gap="sm" role="list">
        {lines.map(line => (
          <Line key={line.part} name={partLabel(line.part, fuelType)} line={line} />
        ))}
        <Hairline aria-hidden />
        <Line name={t('cost.total')} line={total} isTotal />
      </Stack>
      {notes.length > 0 && (
        <Text variant="caption" color="quiet">
          {notes.join(' ')}
        </Text>
      )}
    </Stack>
  );
}

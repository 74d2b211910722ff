import styled from 'styled-components/native';
import { radius, size, space } from '../../theme/scales';
import type { CostPart } from '../../types/totals';
import { Row } from '../base/layout';
import { Text } from '../base/Text';

export const PARTS: CostPart[] = ['fuel', 'tolls', 'ferries'];

export const Swatch = styled.View<{ $part: CostPart }>`
  min-width: ${size.dot}px;
  height: ${size.bar}px;
  border-radius: ${radius.round}px;
  background-color: ${({ theme, $part }) => theme.colors[$part]};
`;

const Legend = styled(Row)`
  column-gap: ${space.md}px;
`;

export const CostLegend = (labels: Record<CostPart, string | false>) => (
  <Legend $wrap>
    {PARTS.map(
      part =>
        labels[part] && (
          <Row key={part} $gap="xs">
            <Swatch $part={part} />
            <Text variant="caption" color="quiet">
              {labels[part]}
            </Text>
          </Row>
        ),
    )}
  </Legend>
);

import styled from 'styled-components/native';
import { space } from '../../theme/scales';
import { formatDateAs } from '../../utils/i18n/format';
import { Text } from '../base/Text';

const Inset = styled.View`
  padding: ${space.lg}px ${space.lg}px ${space.sm}px;
`;

export const MonthHeading = ({ month }: { month: string }) => (
  <Inset>
    <Text variant="captionStrong" color="quiet" role="heading" aria-level={2}>
      {formatDateAs(month, 'MMMM YYYY')}
    </Text>
  </Inset>
);

import styled from 'styled-components/native';
import { radius, size } from '../../theme/scales';
import { t } from '../../utils/i18n/translate';
import { MAX_PASSENGERS } from '../../utils/text/readQuantity';
import { Icon } from '../base/Icon';
import { IconButton } from '../base/IconButton';
import { Row, Stack } from '../base/layout';
import { Text } from '../base/Text';

const Steps = styled(Row)`
  min-height: ${size.target}px;
  border-radius: ${radius.md}px;
  background-color: ${({ theme }) => theme.colors.sunken};
`;

export const PassengerStepper = ({ value, onChange }: { value: number; onChange(value: number): void }) => (
  <Row $gap="sm" $padX="lg" $padY="sm" $wrap $spread>
    <Row $gap="md">
      <Icon name="account-multiple-outline" scale="lg" />
      <Stack>
        <Text variant="body">{t('options.passengers')}</Text>
        <Text variant="caption" color="quiet">
          {t('options.passengersHint')}
        </Text>
      </Stack>
    </Row>
    <Steps $gap="xs">
      <IconButton
        repeats
        icon="minus"
        label={t('options.fewer')}
        disabled={value <= 1}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="heading" aria-live="polite">
        {value}
      </Text>
      <IconButton
        repeats
        icon="plus"
        label={t('options.more')}
        disabled={value >= MAX_PASSENGERS}
        onPress={() => onChange(value + 1)}
      />
    </Steps>
  </Row>
);

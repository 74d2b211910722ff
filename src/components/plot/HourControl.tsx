import { t } from '../../utils/i18n/translate';
import { formatMoney } from '../../utils/i18n/format';
import { toKurus } from '../../utils/money/kurus';
import { Row, Stack } from '../base/layout';
import { Text } from '../base/Text';
import { StepSlider } from '../forms/StepSlider';

// prettier-ignore
const STEPS = [
  100, 150, 200, 250, 300, 400, 500, 600, 700, 800, 900, 1000, 1200, 1400, 1600, 1800, 2000, 2500, 3000, 4000, 5000, 7500, 10_000,
];

export function HourControl({
  hourValue,
  onChange,
}: {
  hourValue: number;
  onChange(hourValue: number): void;
}) {
  return (
    <Stack>
      <Row $gap="sm" $spread $wrap>
        <Text variant="label">{t('hour.label')}</Text>
        <Text variant="heading" color="accent">
          {formatMoney(toKurus(hourValue))}
        </Text>
      </Row>
      <StepSlider
        label={t('hour.label')}
        unit={t('hour.unit')}
        steps={STEPS}
        step={Math.max(0, STEPS.filter(step => step <= hourValue).length - 1)}
        onChange={onChange}
      />
      <Text variant="caption" color="quiet">
        {t('hour.hint')}
      </Text>
    </Stack>
  );
}

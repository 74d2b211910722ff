import type { Stop } from '../../types/journey';
import { t } from '../../utils/i18n/translate';
import { stayText } from '../../utils/presenters/journey';
import { Row, Stack } from '../base/layout';
import { Text } from '../base/Text';
import { StepSlider } from '../forms/StepSlider';

const HOURS = [0, 0.25, 0.5, 1, 1.5, 2, 3, 4, 6, 8, 10, 12, 14, 16, 18, 20, 24, 36, 48, 72, 96, 120, 168];
const STEPS = HOURS.map(hours => 60 * hours);

export function StayControl({ stop, onChange }: { stop: Stop; onChange(minutes: number): void }) {
  const label = t('journey.stay', { name: stop.place.label });
  return (
    <Stack>
      <Row $gap="sm" $spread $wrap>
        <Text variant="label">{label}</Text>
        <Text variant="label" color="accent">
          {stayText(stop.stayMinutes)}
        </Text>
      </Row>
      <StepSlider
        label={label}
        unit={t('journey.minutes')}
        steps={STEPS}
        step={STEPS.filter(step => step <= stop.stayMinutes).length - 1}
        onChange={onChange}
      />
    </Stack>
  );
}

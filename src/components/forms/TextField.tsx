import type { InputProblem } from '../../types/input';
import { t } from '../../utils/i18n/translate';
import { Stack } from '../base/layout';
import { Text } from '../base/Text';
import { InputBox, type InputBoxProps } from './InputBox';

interface Props extends InputBoxProps {
  label: string;
  /** Makes it a number field. */
  unit?: string;
  hint?: string;
  /** An InputProblem, which form libraries hand over as a plain string. */
  problem?: string;
}

export const TextField = ({ label, unit, hint, problem, ...props }: Props) => (
  <Stack $gap="xs">
    <Text variant="label">{label}</Text>
    <InputBox
      aria-label={unit ? `${label}, ${unit}` : label}
      inputMode={unit ? 'decimal' : 'text'}
      isInvalid={!!problem}
      trailing={unit && <Text color="quiet">{unit}</Text>}
      {...props}
    />
    {problem && (
      <Text variant="caption" color="danger" role="alert">
        {t(`input.${problem as InputProblem}`)}
      </Text>
    )}
    {hint && (
      <Text variant="caption" color="quiet">
        {hint}
      </Text>
    )}
  </Stack>
);

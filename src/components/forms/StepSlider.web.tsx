import { useTheme } from 'styled-components/native';
import { size } from '../../theme/scales';
import type { StepSliderProps } from './sliderProps';

export function StepSlider({ label, unit, steps, step, onChange }: StepSliderProps) {
  const { colors, isDark } = useTheme();
  const style = {
    height: size.target,
    margin: 0,
    accentColor: colors.accent,
    colorScheme: isDark ? 'dark' : 'light',
  };
  return (
    <input
      type="range"
      style={style}
      aria-label={label}
      aria-valuetext={`${steps[step]} ${unit}`}
      max={steps.length - 1}
      value={step}
      onChange={({ target }) => onChange(steps[target.valueAsNumber])}
    />
  );
}

import { useState } from 'react';
import { useTheme } from 'styled-components/native';
import { radius, size, space } from '../../theme/scales';
import { clockOf, dayOf } from '../../utils/time/days';
import { TIME_RANGE, readTime } from '../../utils/time/readTime';
import { fontOf } from '../base/Text';
import type { TimeInputProps } from './timeInputProps';

export function TimeInput({ label, value, isDayOnly, onChange }: TimeInputProps) {
  const theme = useTheme();
  const { colors, isDark } = theme;
  // A year is typed through 0002 and 0020, which must stay in the field without becoming the time.
  const [unfinished, setUnfinished] = useState<string>();
  const textOf = isDayOnly ? dayOf : clockOf;
  const style = {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    padding: `0 ${space.md}px`,
    borderRadius: radius.md,
    border: `${size.border}px solid ${unfinished === undefined ? colors.hairline : colors.danger}`,
    background: colors.sunken,
    color: colors.text,
    colorScheme: isDark ? 'dark' : 'light',
    font: `${fontOf('place', theme).fontSize}px system-ui, sans-serif`,
  };
  return (
    <input
      type={isDayOnly ? 'date' : 'datetime-local'}
      style={style}
      aria-label={label}
      aria-invalid={unfinished !== undefined}
      min={textOf(TIME_RANGE.earliest)}
      max={textOf(TIME_RANGE.latest)}
      value={unfinished ?? textOf(value)}
      onBlur={() => setUnfinished(undefined)}
      onChange={({ target }) => {
        const time = readTime(target.value + clockOf(value).slice(textOf(value).length));
        setUnfinished(time ? undefined : target.value);
        if (time) onChange(time);
      }}
    />
  );
}

import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { type Theme, themeFor } from '../theme/theme';
import { useTextScales } from './useTextScales';

export function useAppTheme(): Theme {
  const isDark = useColorScheme() === 'dark';
  const { textScale, manualTextScale } = useTextScales();
  return useMemo(
    () => themeFor(isDark, { textScale, manualTextScale }),
    [isDark, textScale, manualTextScale],
  );
}

import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors, type Colors } from '../tokens';

export type Appearance = 'system' | 'light' | 'dark';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  isRtl: boolean;
}

interface ThemeProviderProps {
  appearance: Appearance;
  direction: 'ltr' | 'rtl';
  children: ReactNode;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ appearance, direction, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = useMemo(
    () => ({ colors: isDark ? darkColors : lightColors, isDark, isRtl: direction === 'rtl' }),
    [isDark, direction],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme must be called inside ThemeProvider');
  return theme;
}

import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { darkColors, lightColors, maxFontScales, type Colors } from '../tokens';

export type Appearance = 'system' | 'light' | 'dark';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  isRtl: boolean;
  /** The system's text scale, as far as content follows it. */
  fontScale: number;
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
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScales.content);
  const theme = useMemo(
    () => ({
      colors: isDark ? darkColors : lightColors,
      isDark,
      isRtl: direction === 'rtl',
      fontScale,
    }),
    [isDark, direction, fontScale],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) throw new Error('useTheme must be called inside ThemeProvider');
  return theme;
}

import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren } from 'react';
import { Appearance, View } from 'react-native';

import { usePreferences } from '@/contexts/PreferencesContext';
import { ThemeProvider, useTheme } from '@/design-system';
import { useActiveLocale } from '@/i18n/useActiveLocale';

/** Applies the appearance and the layout direction to the whole window. */
export function AppFrame({ children }: PropsWithChildren) {
  const { appearance } = usePreferences().preferences;
  const { direction } = useActiveLocale();

  useEffect(() => {
    hideSplashScreen();
  }, []);

  // Native dialogs, menus and sheets follow this setting and not the theme.
  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  return (
    <ThemeProvider appearance={appearance} direction={direction}>
      <ThemedWindow>{children}</ThemedWindow>
    </ThemeProvider>
  );
}

function ThemedWindow({ children }: PropsWithChildren) {
  const { colors, isDark, isRtl } = useTheme();

  // The native root view shows behind the keyboard and during transitions.
  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors.page]);

  // I18nManager needs a restart to change the direction; the `direction` style does not.
  return (
    <View
      testID="window"
      style={{ flex: 1, backgroundColor: colors.page, direction: isRtl ? 'rtl' : 'ltr' }}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </View>
  );
}

import { useEffect, useSyncExternalStore, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { i18n } from '@/i18n/i18n';
import { getLocale } from '@/i18n/localeTable';
import { resolveLocaleTag } from '@/i18n/resolveLocale';

import { addTextStyles, defineMissingFunctions, mirrorTextAlignment } from './nativeBehavior';
import { applyFontScale } from './textScale';

const INSETS = { top: 54, bottom: 34, left: 0, right: 0 };
const MAX_WIDTH = 430;

addTextStyles();
applyFontScale();
defineMissingFunctions();

function subscribeToLanguage(listener: () => void) {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** Gives the browser preview a phone's width, safe areas and layout direction. */
export function PreviewFrame({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  const language = useSyncExternalStore(subscribeToLanguage, () => i18n.language);
  const { tag, direction } = getLocale(resolveLocaleTag(language ? [language] : []));
  const htmlAttributes = { dir: direction, lang: tag };

  useEffect(() => (direction === 'rtl' ? mirrorTextAlignment() : undefined), [direction]);

  return (
    <View style={styles.desktop}>
      <View {...htmlAttributes} style={styles.phone}>
        <SafeAreaFrameContext value={{ x: 0, y: 0, width: Math.min(width, MAX_WIDTH), height }}>
          <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
        </SafeAreaFrameContext>
        <View style={[styles.hardware, styles.cameraCutout]} />
        <View style={[styles.hardware, styles.homeIndicator]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  desktop: { flex: 1, alignItems: 'center', backgroundColor: '#DEE1E6' },
  phone: { flex: 1, width: '100%', maxWidth: MAX_WIDTH, overflow: 'hidden' },
  hardware: { position: 'absolute', alignSelf: 'center', borderRadius: 20, pointerEvents: 'none' },
  cameraCutout: { top: 11, width: 112, height: 32, backgroundColor: '#000000' },
  homeIndicator: { bottom: 8, width: 134, height: 5, backgroundColor: '#8A8A8A' },
});

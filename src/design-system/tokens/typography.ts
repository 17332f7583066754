import { StyleSheet, type TextStyle } from 'react-native';

import type { FontName } from './fonts';

interface VariantStyle extends TextStyle {
  fontFamily: FontName;
  fontSize: number;
  lineHeight: number;
}

export const typography = StyleSheet.create({
  wordmark: { fontFamily: 'CrimsonPro_700Bold', fontSize: 64, lineHeight: 68, letterSpacing: -3 },
  display: { fontFamily: 'Inter_700Bold', fontSize: 26, lineHeight: 32, letterSpacing: -0.8 },
  headline: { fontFamily: 'Inter_600SemiBold', fontSize: 22, lineHeight: 28, letterSpacing: -0.6 },
  title: { fontFamily: 'Inter_600SemiBold', fontSize: 19, lineHeight: 25, letterSpacing: -0.5 },
  strong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 20, letterSpacing: -0.2 },
  name: { fontFamily: 'Inter_500Medium', fontSize: 15, lineHeight: 20, letterSpacing: -0.2 },
  label: { fontFamily: 'Inter_500Medium', fontSize: 14, lineHeight: 20, letterSpacing: -0.15 },
  labelStrong: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: -0.25,
  },
  labelRegular: {
    fontFamily: 'Inter_400Regular',
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: -0.2,
  },
  tab: { fontFamily: 'Inter_500Medium', fontSize: 13, lineHeight: 18, letterSpacing: -0.2 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  chip: { fontFamily: 'Inter_600SemiBold', fontSize: 11, lineHeight: 16, letterSpacing: -0.1 },
  overline: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  body: { fontFamily: 'Nunito_400Regular', fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: 'Nunito_600SemiBold', fontSize: 16, lineHeight: 24 },
  smallBody: { fontFamily: 'Nunito_400Regular', fontSize: 14, lineHeight: 21 },
  button: { fontFamily: 'Nunito_700Bold', fontSize: 15, lineHeight: 20 },
} as const satisfies Record<string, VariantStyle>);

export type TextVariant = keyof typeof typography;

/** Limits on the system's text scale: for content, for headers, and for labels of a fixed width. */
export const maxFontScales = { content: 2, header: 1.4, fixedWidth: 1.2 } as const;

const FONT_WEIGHTS: Record<FontName, TextStyle['fontWeight']> = {
  CrimsonPro_700Bold: '700',
  Inter_400Regular: '400',
  Inter_500Medium: '500',
  Inter_600SemiBold: '600',
  Inter_700Bold: '700',
  Nunito_400Regular: '400',
  Nunito_600SemiBold: '600',
  Nunito_700Bold: '700',
};

// Armenian, Hebrew, Arabic, the Indic and Southeast Asian scripts, CJK, and their presentation forms.
const UNBUNDLED_SCRIPTS = /[\u0531-\u1CFF\u2E80-\uD7FF\uF900-\uFDFF\uFE70-\uFEFC\uFF01-\uFFEF]/;
const GREEK = /[\u0370-\u03FF\u1F00-\u1FFF]/;
// Arabic to Myanmar, and Khmer: stacked marks exceed a Latin line height.
const TALL_SCRIPTS = /[\u0600-\u109F\u1780-\u17FF]/;
const TALL_LINE_HEIGHT_RATIO = 1.6;

function hasGlyphs(fontFamily: FontName, text: string): boolean {
  return !UNBUNDLED_SCRIPTS.test(text) && !(fontFamily.startsWith('Nunito') && GREEK.test(text));
}

/** Returns the style of `variant`, in the untracked system font if its own lacks glyphs for `text`. */
export function resolveTypography(variant: TextVariant, text: string): TextStyle {
  const style: VariantStyle = typography[variant];
  if (hasGlyphs(style.fontFamily, text)) return style;

  const { fontFamily, fontSize, lineHeight, textTransform } = style;
  return {
    fontSize,
    fontWeight: FONT_WEIGHTS[fontFamily],
    lineHeight: TALL_SCRIPTS.test(text) ? Math.ceil(fontSize * TALL_LINE_HEIGHT_RATIO) : lineHeight,
    textTransform,
  };
}

import { Children, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from '../../hooks';
import {
  getToneColor,
  maxFontScales,
  resolveTypography,
  type TextVariant,
  type Tone,
} from '../../tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'start' | 'center' | 'end';
}

export function Text({
  variant = 'body',
  tone = 'default',
  align = 'start',
  style,
  children,
  ...textProps
}: TextProps) {
  const { colors, fontScale } = useTheme();
  // Selected text would be copied with the break in it.
  const wrapsAddresses = fontScale > 1 && !textProps.selectable && typeof children === 'string';

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales.content}
      {...textProps}
      style={[
        resolveTypography(variant, joinStrings(children)),
        styles[align],
        { color: getToneColor(colors, tone) },
        style,
      ]}
    >
      {wrapsAddresses ? addAddressBreaks(children) : children}
    </NativeText>
  );
}

/** Lets an email address that is wider than its line wrap before the @, and not inside a word. */
function addAddressBreaks(text: string): string {
  return text.replace(/(\S)@/g, '$1\u200B@');
}

function joinStrings(children: ReactNode): string {
  if (typeof children === 'string') return children;
  return Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('');
}

// React Native swaps `left` and `right` under a right-to-left layout direction.
const styles = StyleSheet.create({
  start: { textAlign: 'left' },
  center: { textAlign: 'center' },
  end: { textAlign: 'right' },
});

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
  ...textProps
}: TextProps) {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales.content}
      {...textProps}
      style={[
        resolveTypography(variant, joinStrings(textProps.children)),
        styles[align],
        { color: getToneColor(colors, tone) },
        style,
      ]}
    />
  );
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

import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import {
  Card,
  maxFontScales,
  radii,
  spacing,
  Text,
  useTheme,
  type CardVariant,
} from '@/design-system';

interface SketchRowProps extends PropsWithChildren {
  leading: ReactNode;
  title: string;
  /** The width of the bar that stands for the line of text below the title. */
  lineWidth: DimensionValue;
  variant?: CardVariant;
}

/** A drawing of a list row. `children` is its trailing content. */
export function SketchRow({ leading, title, lineWidth, variant, children }: SketchRowProps) {
  const { colors } = useTheme();
  return (
    <Card variant={variant} style={styles.row}>
      {leading}
      <View style={styles.lines}>
        <Text
          variant="labelStrong"
          tone={variant === 'ai' ? 'accent' : 'default'}
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScales.fixedWidth}
        >
          {title}
        </Text>
        <View style={[styles.line, { width: lineWidth, backgroundColor: colors.selectedFill }]} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  lines: { flex: 1, gap: spacing.xs, paddingStart: spacing.xs },
  line: { height: 7, borderRadius: radii.pill },
});

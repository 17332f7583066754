import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { Card, radii, spacing, useTheme, type CardVariant } from '@/design-system';

interface SketchRowProps extends PropsWithChildren {
  leading: ReactNode;
  /** The widths of the bars that stand for lines of text. */
  lineWidths: DimensionValue[];
  variant?: CardVariant;
}

/** A drawing of a list row. `children` is its trailing content. */
export function SketchRow({ leading, lineWidths, variant, children }: SketchRowProps) {
  const { colors } = useTheme();
  return (
    <Card variant={variant} style={styles.row}>
      {leading}
      <View style={styles.lines}>
        {lineWidths.map((width, index) => {
          const backgroundColor = index === 0 ? colors.selectedBorder : colors.selectedFill;
          return <View key={index} style={[styles.line, { width, backgroundColor }]} />;
        })}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 7, borderRadius: radii.pill },
});

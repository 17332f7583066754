import { StyleSheet, View } from 'react-native';

import { useThemedStyles, type Theme } from '../../hooks';
import { radii, sizes } from '../../tokens';

interface PriorityDotProps {
  priority: 'high' | 'normal' | 'low';
}

/** The levels differ in shape as well as colour: large, small and hollow. */
export function PriorityDot({ priority }: PriorityDotProps) {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.dot, styles[priority]]} />;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    dot: { width: 8, height: 8, borderRadius: radii.pill },
    high: { backgroundColor: colors.priorityHigh },
    normal: { width: 6, height: 6, margin: 1, backgroundColor: colors.priorityNormal },
    low: { borderWidth: sizes.border, borderColor: colors.controlOutline },
  });

import { StyleSheet, View } from 'react-native';

import { useThemedStyles, type Theme } from '../../hooks';
import { radii } from '../../tokens';

interface ProgressBarProps {
  /** The completed fraction, from 0 to 1. */
  progress: number;
  /** The accessibility label. */
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps) {
  const styles = useThemedStyles(createStyles);
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: { height: 4, borderRadius: radii.pill, backgroundColor: colors.selectedFill },
    fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
  });

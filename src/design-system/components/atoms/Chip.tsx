import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks';
import { radii, sizes, spacing, type Tint } from '../../tokens';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface ChipProps {
  label: string;
  /** Without a tint, the chip is outlined. */
  tint?: Tint;
  leading?: ReactNode;
  endIcon?: IconName;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function Chip({ label, tint, leading, endIcon, onPress, accessibilityLabel }: ChipProps) {
  const { colors } = useTheme();
  const tone = tint ?? 'secondary';
  const surface = tint
    ? { backgroundColor: colors.tints[tint].fill }
    : { borderColor: colors.border };

  const chip = (
    <View style={[styles.chip, surface, onPress && styles.pressableChip]}>
      {leading}
      <Text variant="chip" tone={tone} numberOfLines={onPress ? 2 : 1} style={styles.label}>
        {label}
      </Text>
      {endIcon && <Icon name={endIcon} size={12} tone={tone} />}
    </View>
  );
  if (!onPress) return chip;

  return (
    <PressableScale aria-label={accessibilityLabel} onPress={onPress} style={styles.target}>
      {chip}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: 6 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: 'transparent',
  },
  pressableChip: { paddingHorizontal: spacing.sm, paddingVertical: 3 },
  label: { flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks';
import { maxFontScales, sizes, spacing, type Tone } from '../../tokens';
import { BUTTON_TONES, createButtonVariantStyles, type ButtonVariant } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface ButtonProps extends Omit<PressableScaleProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  tone?: Tone;
  icon?: IconName;
  endIcon?: IconName;
  /** Draws a 36 pt button inside the 44 pt target. */
  compact?: boolean;
  loading?: boolean;
  numberOfLines?: number;
  maxFontSizeMultiplier?: number;
}

/** A button that another component renders on behalf of its caller. */
export interface ButtonAction {
  label: string;
  icon?: IconName;
  disabled?: boolean;
  loading?: boolean;
  onPress: () => void;
}

export function Button({
  label,
  variant = 'primary',
  tone = BUTTON_TONES[variant],
  icon,
  endIcon,
  compact = false,
  loading = false,
  numberOfLines,
  maxFontSizeMultiplier = maxFontScales.content,
  disabled,
  style,
  ...pressableProps
}: ButtonProps) {
  const variantStyles = useThemedStyles(createButtonVariantStyles);

  return (
    <PressableScale
      aria-busy={loading}
      disabled={disabled || loading}
      style={[compact && styles.compactTarget, style]}
      {...pressableProps}
    >
      <View style={[styles.surface, variantStyles[variant], compact && styles.compactSurface]}>
        {loading ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={16} tone={tone} />}
        <Text
          variant="button"
          tone={tone}
          align="center"
          numberOfLines={numberOfLines}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.label}
        >
          {label}
        </Text>
        {endIcon && !loading && <Icon name={endIcon} size={16} tone={tone} />}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  compactTarget: { paddingVertical: (sizes.touchTarget - sizes.compactControl) / 2 },
  compactSurface: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});

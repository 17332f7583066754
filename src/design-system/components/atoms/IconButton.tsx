import { StyleSheet, View } from 'react-native';

import { useThemedStyles, type Theme } from '../../hooks';
import { radii, sizes, spacing, type Tone } from '../../tokens';
import { BUTTON_TONES, createButtonVariantStyles, type ButtonVariant } from './buttonVariants';
import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface IconButtonProps extends Omit<PressableScaleProps, 'children'> {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  variant?: ButtonVariant;
  tone?: Tone;
  /** Draws a 36 pt button inside the 44 pt target. */
  compact?: boolean;
  loading?: boolean;
  badge?: string;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  tone = variant === 'plain' ? 'default' : BUTTON_TONES[variant],
  compact = false,
  loading = false,
  badge,
  disabled,
  style,
  ...pressableProps
}: IconButtonProps) {
  const styles = useThemedStyles(createStyles);
  const variantStyles = useThemedStyles(createButtonVariantStyles);
  const regularIconSize = variant === 'plain' ? 22 : 18;

  return (
    <PressableScale
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.centered, style]}
      {...pressableProps}
    >
      <View
        style={[styles.centered, variantStyles[variant], compact ? styles.compact : styles.regular]}
      >
        {loading ? (
          <Spinner tone={tone} />
        ) : (
          <Icon name={icon} size={compact ? 16 : regularIconSize} tone={tone} />
        )}
      </View>
      {badge !== undefined && (
        <View style={styles.badge}>
          <Text variant="chip" tone="onAccent" align="center" allowFontScaling={false}>
            {badge}
          </Text>
        </View>
      )}
    </PressableScale>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    centered: { alignItems: 'center', justifyContent: 'center' },
    regular: { width: sizes.touchTarget, height: sizes.touchTarget },
    compact: { width: 40, height: sizes.compactControl },
    badge: {
      position: 'absolute',
      top: spacing.xs,
      end: 2,
      minWidth: spacing.lg,
      paddingHorizontal: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.accent,
    },
  });

import { StyleSheet } from 'react-native';

import type { Theme } from '../../hooks';
import { radii, shadows, sizes, type Tone } from '../../tokens';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

export const BUTTON_TONES: Record<ButtonVariant, Tone> = {
  primary: 'onPrimary',
  secondary: 'default',
  danger: 'danger',
  plain: 'accent',
};

const outline = {
  borderRadius: radii.control,
  borderWidth: sizes.border,
  boxShadow: shadows.control,
};

export const createButtonVariantStyles = ({ colors, isDark }: Theme) =>
  StyleSheet.create({
    primary: { ...outline, backgroundColor: colors.primary, borderColor: colors.primaryBorder },
    // Dark cards and sheets have the `raised` colour, so only a translucent fill stands out on them.
    secondary: isDark
      ? { ...outline, backgroundColor: colors.fill, borderColor: colors.fillBorder }
      : { ...outline, backgroundColor: colors.raised, borderColor: colors.border },
    danger: { ...outline, backgroundColor: colors.dangerFill, borderColor: colors.dangerBorder },
    plain: {},
  });

import { StyleSheet, View, type ViewProps } from 'react-native';

import { useThemedStyles, type Theme } from '../../hooks';
import { pressScales, radii, shadows, sizes, spacing } from '../../tokens';
import { PressableScale } from './PressableScale';

/** `ai` marks model output; `note` marks content that only the user or their team sees. */
export type CardVariant = 'default' | 'ai' | 'note' | 'danger' | 'raised' | 'selected';

interface CardProps extends ViewProps {
  variant?: CardVariant;
  onPress?: () => void;
}

export function Card({ variant = 'default', onPress, style, ...viewProps }: CardProps) {
  const styles = useThemedStyles(createStyles);
  const cardStyle = [styles.card, styles[variant], style];

  if (!onPress) return <View {...viewProps} style={cardStyle} />;
  return (
    <PressableScale
      {...viewProps}
      pressScale={pressScales.row}
      onPress={onPress}
      style={cardStyle}
    />
  );
}

const createStyles = ({ colors, isDark }: Theme) =>
  StyleSheet.create({
    card: { padding: spacing.lg, borderRadius: radii.card, borderWidth: sizes.border },
    default: { backgroundColor: colors.fill, borderColor: colors.fillBorder },
    selected: { backgroundColor: colors.selectedFill, borderColor: colors.selectedBorder },
    ai: { backgroundColor: colors.aiFill, borderColor: colors.aiBorder },
    note: { backgroundColor: colors.noteFill, borderColor: colors.noteBorder },
    danger: { backgroundColor: colors.dangerFill, borderColor: colors.dangerFill },
    raised: isDark
      ? { backgroundColor: colors.raised, borderColor: colors.border }
      : { backgroundColor: colors.raised, borderColor: colors.raised, boxShadow: shadows.card },
  });

import { StyleSheet, View } from 'react-native';

import { useThemedStyles, useToastInset, type Theme } from '../../hooks';
import { radii, shadows, sizes, spacing } from '../../tokens';
import { IconButton, type IconName } from '../atoms';

interface FloatingActionBarProps {
  /** From top to bottom. The last one is the primary action. */
  actions: { icon: IconName; label: string; onPress: () => void }[];
}

const BUTTON_SIZE = 50;

/** The bottom padding that lets a list's last row scroll clear of a bar with two actions. */
export const FLOATING_BAR_CLEARANCE = 2 * BUTTON_SIZE + 2 * spacing.lg;

export function FloatingActionBar({ actions }: FloatingActionBarProps) {
  const styles = useThemedStyles(createStyles);
  useToastInset({ end: BUTTON_SIZE + 2 * spacing.md });

  return (
    <View style={styles.bar}>
      {actions.map((action, index) => {
        const isPrimary = index === actions.length - 1;
        return (
          <View key={action.icon} style={isPrimary ? styles.primary : styles.secondary}>
            <IconButton
              {...action}
              tone={isPrimary ? 'onPrimary' : 'default'}
              style={styles.button}
            />
          </View>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      position: 'absolute',
      end: spacing.md,
      bottom: spacing.lg,
      overflow: 'hidden',
      borderRadius: radii.row,
      borderWidth: sizes.border,
      borderColor: colors.border,
      backgroundColor: colors.raised,
      boxShadow: shadows.floating,
    },
    primary: { backgroundColor: colors.primary },
    secondary: { borderBottomWidth: sizes.border, borderColor: colors.border },
    button: { width: BUTTON_SIZE, height: BUTTON_SIZE },
  });

import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutHeight, useThemedStyles, useToastInset, type Theme } from '../../hooks';
import { radii, sizes, spacing } from '../../tokens';

/** The rounded row of actions at the bottom of a screen. It includes the bottom safe area. */
export function Dock({ children }: PropsWithChildren) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const paddingBottom = isKeyboardVisible ? spacing.md : Math.max(insets.bottom, spacing.lg);
  const [height, measureHeight] = useLayoutHeight();
  useToastInset({ bottom: height });

  return (
    <View onLayout={measureHeight} style={[styles.dock, { paddingBottom }]}>
      {children}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    dock: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter - sizes.border,
      paddingTop: spacing.lg,
      borderTopStartRadius: radii.sheet,
      borderTopEndRadius: radii.sheet,
      borderWidth: sizes.border,
      borderBottomWidth: 0,
      borderColor: colors.fillBorder,
      backgroundColor: colors.surface,
    },
  });

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../hooks';
import { Divider } from '../atoms';
import { ScreenHeader, type ScreenHeaderProps } from '../organisms';

export interface ScreenTemplateProps extends ScreenHeaderProps {
  gradient?: boolean;
  /** Defaults to true when the header has a title. */
  divider?: boolean;
  /** Rendered between the header and the divider. */
  subheader?: ReactNode;
  children: ReactNode;
}

/** The page background, the top safe area and the header. `children` fill the remaining height. */
export function ScreenTemplate({
  gradient = false,
  divider,
  subheader,
  children,
  ...headerProps
}: ScreenTemplateProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasHeader = Object.values(headerProps).some(Boolean);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors.page }]}>
      {gradient && (
        <LinearGradient
          colors={colors.gradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {hasHeader && <ScreenHeader {...headerProps} />}
      {subheader}
      {(divider ?? !!headerProps.title) && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

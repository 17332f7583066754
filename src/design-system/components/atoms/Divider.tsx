import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../hooks';
import { sizes } from '../../tokens';

interface DividerProps {
  style?: StyleProp<ViewStyle>;
}

/** A horizontal rule that fades out at both ends. */
export function Divider({ style }: DividerProps) {
  const { colors } = useTheme();

  return (
    <LinearGradient
      colors={[colors.dividerEdge, colors.dividerCenter, colors.dividerEdge]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={[styles.rule, style]}
    />
  );
}

const styles = StyleSheet.create({
  rule: { height: sizes.border, alignSelf: 'stretch' },
});

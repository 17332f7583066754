import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';

import { useTheme } from '../../hooks';
import { radii } from '../../tokens';
import { Pulse } from './Pulse';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width = '100%',
  height = 12,
  radius = radii.control,
  style,
}: SkeletonProps) {
  const { colors } = useTheme();
  return (
    <Pulse
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.selectedFill }, style]}
    />
  );
}

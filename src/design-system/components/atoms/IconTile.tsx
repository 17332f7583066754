import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks';
import type { Tint } from '../../tokens';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tint: Tint;
  size?: number;
}

export function IconTile({ icon, tint, size = 32 }: IconTileProps) {
  const { colors } = useTheme();
  const backgroundColor = colors.tints[tint].fill;

  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor }]}
    >
      <Icon name={icon} size={size / 2} tone={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

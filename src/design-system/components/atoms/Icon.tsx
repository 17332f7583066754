import Feather from '@expo/vector-icons/Feather';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../hooks';
import { getToneColor, maxFontScales, type Tone } from '../../tokens';

export type IconName = keyof typeof Feather.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

const DIRECTIONAL_ICON_NAME = /left|right|^send$|^log-(in|out)$/;

/** A decorative glyph, hidden from screen readers. Directional glyphs mirror in right-to-left layouts. */
export function Icon({ name, size = 18, tone = 'default' }: IconProps) {
  const { colors, isRtl } = useTheme();

  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      allowFontScaling
      maxFontSizeMultiplier={size < 20 ? maxFontScales.header : maxFontScales.fixedWidth}
      color={getToneColor(colors, tone)}
      style={isRtl && DIRECTIONAL_ICON_NAME.test(name) && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});

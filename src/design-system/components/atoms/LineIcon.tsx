import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks';
import { maxFontScales, typography, type TextVariant } from '../../tokens';
import { Icon, type IconProps } from './Icon';

interface LineIconProps extends IconProps {
  textVariant: TextVariant;
  maxFontSizeMultiplier?: number;
}

/** An icon centred on the first line of the text beside it, at any text size. */
export function LineIcon({
  textVariant,
  maxFontSizeMultiplier = maxFontScales.content,
  ...iconProps
}: LineIconProps) {
  const textScale = Math.min(useTheme().fontScale, maxFontSizeMultiplier);

  return (
    <View style={[styles.line, { height: typography[textVariant].lineHeight * textScale }]}>
      <Icon {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'flex-start', justifyContent: 'center' },
});

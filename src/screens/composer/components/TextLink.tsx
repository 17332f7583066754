import { StyleSheet } from 'react-native';

import { maxFontScales, PressableScale, Text } from '@/design-system';

interface TextLinkProps {
  text: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

export function TextLink({ text, accessibilityLabel, onPress }: TextLinkProps) {
  return (
    <PressableScale aria-label={accessibilityLabel} onPress={onPress} style={styles.link}>
      <Text variant="tab" tone="accent" maxFontSizeMultiplier={maxFontScales.header}>
        {text}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'center', justifyContent: 'center' },
});

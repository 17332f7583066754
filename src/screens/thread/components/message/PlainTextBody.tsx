import { tokenize } from 'linkifyjs';
import { memo } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';

import { ContentText } from '@/components/ContentText';
import { useThemedStyles, type Theme } from '@/design-system';
import { isOpenableLink } from '@/services/device';

import { useOpenLink } from '../../hooks/useOpenLink';

export const PlainTextBody = memo(function PlainTextBody({ text }: { text: string }) {
  const styles = useThemedStyles(createStyles);
  const openLink = useOpenLink();
  const paragraphs = text
    .trim()
    .split(/\r?\n\s*\n/)
    .filter(Boolean);

  function renderTokens(paragraph: string) {
    return tokenize(paragraph).map((token, index) => {
      const url = token.toHref('https');
      if (!token.isLink || !isOpenableLink(url)) return token.toString();
      return (
        <NativeText key={index} role="link" onPress={() => openLink(url)} style={styles.link}>
          {token.toString()}
        </NativeText>
      );
    });
  }

  return (
    <View style={styles.paragraphs}>
      {paragraphs.map((paragraph, index) => (
        <ContentText key={index} selectable text={paragraph}>
          {renderTokens(paragraph)}
        </ContentText>
      ))}
    </View>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    paragraphs: { gap: 10 },
    link: { color: colors.accent, textDecorationLine: 'underline' },
  });

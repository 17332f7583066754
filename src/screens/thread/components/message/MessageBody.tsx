import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Icon, spacing, Text } from '@/design-system';
import type { Message } from '@/services/api/endpoints/api.schemas';

import { HtmlBody } from './HtmlBody';
import { PlainTextBody } from './PlainTextBody';

// Native text is laid out all at once, so longer text scrolls better in a web view.
const MAX_NATIVE_TEXT_LENGTH = 20_000;
const QUOTE_TOGGLE_GLYPH = '•••';

export function MessageBody({ message }: { message: Message }) {
  const { t } = useTranslation();
  const [showsQuote, setShowsQuote] = useState(false);
  const { bodyText, newText = bodyText, hasQuotedHistory, trackerCount } = message;
  const text = showsQuote ? bodyText : newText;

  return (
    <>
      {message.isPlainText && text.length <= MAX_NATIVE_TEXT_LENGTH ? (
        <PlainTextBody text={text} />
      ) : (
        <HtmlBody message={message} showsQuotedHistory={showsQuote || !hasQuotedHistory} />
      )}
      {(hasQuotedHistory || trackerCount > 0) && (
        <View style={styles.footer}>
          {hasQuotedHistory && (
            <Chip
              label={QUOTE_TOGGLE_GLYPH}
              accessibilityLabel={
                showsQuote ? t('thread.message.hideQuote') : t('thread.message.showQuote')
              }
              onPress={() => setShowsQuote(!showsQuote)}
            />
          )}
          {trackerCount > 0 && (
            <View style={styles.trackers}>
              <Icon name="shield" size={12} tone="secondary" />
              <Text variant="caption" tone="secondary" style={styles.trackerLabel}>
                {t('thread.message.trackers', { count: trackerCount })}
              </Text>
            </View>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', marginVertical: -spacing.sm },
  trackers: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  trackerLabel: { flexShrink: 1 },
});

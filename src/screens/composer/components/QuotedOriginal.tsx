import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContentText } from '@/components/ContentText';
import { Icon, PressableScale, spacing, Text, useThemedStyles, type Theme } from '@/design-system';
import { useFormatters } from '@/i18n/useFormatters';
import type { Message } from '@/services/api/endpoints/api.schemas';

interface QuotedOriginalProps {
  message: Message;
  isInitiallyExpanded: boolean;
}

const MAX_PREVIEW_LENGTH = 10_000;

/** A preview of the message that the server quotes below the user's text. */
export const QuotedOriginal = memo(function QuotedOriginal(props: QuotedOriginalProps) {
  const { from, sentAt, newText, bodyText } = props.message;
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const styles = useThemedStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(props.isInitiallyExpanded);

  return (
    <View>
      <PressableScale
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="tab" tone="secondary">
          {t('composer.original')}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} tone="secondary" />
      </PressableScale>
      {isExpanded && (
        <View style={styles.quote}>
          <Text variant="labelStrong">{from.name || from.address}</Text>
          <Text variant="caption" tone="secondary">
            {formatFullDate(sentAt)}
          </Text>
          <ContentText
            selectable
            text={(newText ?? bodyText).trim().slice(0, MAX_PREVIEW_LENGTH)}
            variant="smallBody"
            tone="secondary"
            style={styles.text}
          />
        </View>
      )}
    </View>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    toggle: {
      alignSelf: 'flex-start',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
    },
    quote: { paddingStart: spacing.md, borderStartWidth: 2, borderColor: colors.border },
    text: { marginTop: spacing.sm },
  });

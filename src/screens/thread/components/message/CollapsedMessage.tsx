import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContentText } from '@/components/ContentText';
import {
  Avatar,
  Icon,
  maxFontScales,
  PressableScale,
  pressScales,
  spacing,
  Text,
  useTheme,
} from '@/design-system';
import { useFormatters } from '@/i18n/useFormatters';
import type { Message } from '@/services/api/endpoints/api.schemas';

interface CollapsedMessageProps {
  message: Message;
  senderName: string;
  onExpand: (messageId: string) => void;
}

export const CollapsedMessage = memo(function CollapsedMessage({
  message,
  senderName,
  onExpand,
}: CollapsedMessageProps) {
  const { formatListTime } = useFormatters();
  const isStacked = useTheme().fontScale > maxFontScales.fixedWidth;
  const snippet = (
    <ContentText variant="smallBody" tone="secondary" numberOfLines={1} text={message.snippet} />
  );

  return (
    <PressableScale
      aria-expanded={false}
      pressScale={pressScales.row}
      onPress={() => onExpand(message.id)}
      style={styles.row}
    >
      <Avatar {...message.from} size={32} />
      <View style={styles.flexible}>
        <View style={styles.line}>
          <Text
            variant="label"
            numberOfLines={1}
            style={isStacked ? styles.flexible : styles.sender}
          >
            {senderName}
          </Text>
          {!isStacked && <View style={styles.flexible}>{snippet}</View>}
          {message.attachments.length > 0 && <Icon name="paperclip" size={12} tone="secondary" />}
          <Text variant="caption" tone="secondary" maxFontSizeMultiplier={maxFontScales.header}>
            {formatListTime(message.sentAt)}
          </Text>
        </View>
        {isStacked && snippet}
      </View>
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  sender: { maxWidth: '40%' },
  flexible: { flex: 1 },
});

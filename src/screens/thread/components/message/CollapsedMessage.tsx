import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { ContentText } from '@/components/ContentText';
import { Avatar, Icon, PressableScale, pressScales, spacing, Text } from '@/design-system';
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

  return (
    <PressableScale
      aria-expanded={false}
      pressScale={pressScales.row}
      onPress={() => onExpand(message.id)}
      style={styles.row}
    >
      <Avatar {...message.from} size={32} />
      <Text variant="label" numberOfLines={1} style={styles.sender}>
        {senderName}
      </Text>
      <ContentText
        variant="smallBody"
        tone="secondary"
        numberOfLines={1}
        text={message.snippet}
        style={styles.snippet}
      />
      {message.attachments.length > 0 && <Icon name="paperclip" size={12} tone="secondary" />}
      <Text variant="caption" tone="secondary">
        {formatListTime(message.sentAt)}
      </Text>
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  sender: { maxWidth: '35%' },
  snippet: { flex: 1 },
});

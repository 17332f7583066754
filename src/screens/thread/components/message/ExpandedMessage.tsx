import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, spacing } from '@/design-system';
import type { Message } from '@/services/api/endpoints/api.schemas';

import { AttachmentList } from './AttachmentList';
import { MessageBody } from './MessageBody';
import { MessageHeader } from './MessageHeader';

interface ExpandedMessageProps {
  message: Message;
  mailboxId: string;
  onCollapse: (messageId: string) => void;
}

export const ExpandedMessage = memo(function ExpandedMessage({
  message,
  mailboxId,
  onCollapse,
}: ExpandedMessageProps) {
  const { t } = useTranslation();
  const { notice, bouncedRecipients = [] } = message;

  return (
    <View style={styles.message}>
      <MessageHeader
        message={message}
        mailboxId={mailboxId}
        onCollapse={() => onCollapse(message.id)}
      />
      {bouncedRecipients.length > 0 && (
        <Banner
          variant="danger"
          icon="alert-triangle"
          title={t('thread.message.bounced')}
          message={bouncedRecipients.join('\n')}
        />
      )}
      {notice && (
        <Banner
          icon="info"
          title={t(`thread.message.notice.${notice}`)}
          message={t('thread.message.noticeHint')}
        />
      )}
      <MessageBody message={message} />
      <AttachmentList mailboxId={mailboxId} attachments={message.attachments} />
    </View>
  );
});

const styles = StyleSheet.create({
  message: { gap: spacing.sm, paddingTop: 6, paddingBottom: spacing.lg },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button, Divider, spacing } from '@/design-system';
import { useMailbox } from '@/hooks/useMailboxes';
import type { Message } from '@/services/api/endpoints/api.schemas';

import { useMessageLayout } from '../../hooks/useMessageLayout';
import { useScrollToSentDraft } from '../../hooks/useScrollToSentDraft';
import { describeSender } from '../../utils/participants';
import { CollapsedMessage } from './CollapsedMessage';
import { ExpandedMessage } from './ExpandedMessage';

interface MessageListProps {
  threadId: string;
  mailboxId: string;
  messages: Message[] | undefined;
  header: ReactElement;
  footer: ReactElement | null;
}

export function MessageList({ threadId, mailboxId, messages, header, footer }: MessageListProps) {
  const { t } = useTranslation();
  const mailbox = useMailbox(mailboxId);
  const listRef = useScrollToSentDraft(threadId);
  const { rows, hiddenCount, toggleMessage, revealHiddenMessages } = useMessageLayout(messages);

  return (
    <FlatList<(typeof rows)[number]>
      ref={listRef}
      data={rows}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item: { message, isCollapsed }, index }) => (
        <>
          {isCollapsed ? (
            <CollapsedMessage
              message={message}
              senderName={describeSender(t, message, mailbox)}
              onExpand={toggleMessage}
            />
          ) : (
            <ExpandedMessage message={message} mailboxId={mailboxId} onCollapse={toggleMessage} />
          )}
          {index === 0 && hiddenCount > 0 && (
            <>
              <Divider />
              <Button
                variant="plain"
                icon="chevrons-down"
                label={t('thread.message.earlier', { count: hiddenCount })}
                onPress={revealHiddenMessages}
              />
            </>
          )}
        </>
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      // On Android, a web view that is detached and attached again can stay blank.
      removeClippedSubviews={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});

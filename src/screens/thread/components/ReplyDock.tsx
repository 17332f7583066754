import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SuggestionsSheet } from '@/components/SuggestionsSheet';
import { Button, Dock, IconButton, sizes, spacing } from '@/design-system';
import { useIsConnected } from '@/hooks/useConnectionStatus';
import type { Mailbox, Message, Suggestion, Thread } from '@/services/api/endpoints/api.schemas';
import { findLatestWrittenMessage } from '@/services/composition/responseContent';

import { useReplyActions } from '../hooks/useReplyActions';

interface ReplyDockProps {
  thread: Thread;
  messages: Message[];
  mailbox: Mailbox | undefined;
}

/** The width, at the default text size, that two labelled buttons and one icon button need. */
const MIN_LABELLED_WIDTH = 356;

export function ReplyDock({ thread, messages, mailbox }: ReplyDockProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isConnected = useIsConnected();
  const [showsSuggestions, setShowsSuggestions] = useState(false);

  const sourceMessage = findLatestWrittenMessage(messages);
  const { reply, replyAll, forward } = useReplyActions(thread.id, sourceMessage, mailbox);
  const availableWidth = width - (replyAll ? sizes.touchTarget + spacing.sm : 0);
  const ReplyButton = availableWidth / fontScale < MIN_LABELLED_WIDTH ? IconButton : Button;

  function openSuggestion(suggestion: Suggestion) {
    const messageId = sourceMessage?.id;
    navigation.navigate('Composer', { mode: 'reply', threadId: thread.id, messageId, suggestion });
  }

  return (
    <Dock>
      {mailbox?.aiEnabled ? (
        <>
          <Button
            icon={isConnected ? 'zap' : 'zap-off'}
            label={isConnected ? t('suggestions.title.reply') : t('thread.aiUnavailable')}
            numberOfLines={2}
            disabled={!isConnected}
            onPress={() => setShowsSuggestions(true)}
            style={styles.primaryAction}
          />
          <ReplyButton variant="secondary" {...reply} />
        </>
      ) : (
        <Button {...reply} style={styles.primaryAction} />
      )}
      {replyAll && <IconButton variant="secondary" {...replyAll} />}
      <IconButton variant="secondary" {...forward} />
      <SuggestionsSheet
        visible={showsSuggestions}
        target={thread}
        onClose={() => setShowsSuggestions(false)}
        onPick={openSuggestion}
      />
    </Dock>
  );
}

const styles = StyleSheet.create({
  primaryAction: { flex: 1 },
});

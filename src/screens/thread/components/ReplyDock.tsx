import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SuggestionsSheet } from '@/components/SuggestionsSheet';
import { Button, Dock, IconButton, maxFontScales } from '@/design-system';
import { useIsConnected } from '@/hooks/useConnectionStatus';
import type { Mailbox, Message, Suggestion, Thread } from '@/services/api/endpoints/api.schemas';
import { findMessageToAnswer } from '@/services/composition/responseContent';

import { useReplyActions } from '../hooks/useReplyActions';
import { getDockLayout } from '../utils/dockLayout';

interface ReplyDockProps {
  thread: Thread;
  messages: Message[];
  mailbox: Mailbox | undefined;
}

export function ReplyDock({ thread, messages, mailbox }: ReplyDockProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isConnected = useIsConnected();
  const [showsSuggestions, setShowsSuggestions] = useState(false);

  const sourceMessage = findMessageToAnswer({ ...thread, messages });
  const { reply, replyAll, forward } = useReplyActions(thread.id, sourceMessage, mailbox);
  const aiLabel = isConnected ? t('suggestions.title.reply') : t('thread.aiUnavailable');
  const { showsReplyLabel, showsReplyAll } = getDockLayout({
    width,
    fontScale,
    aiLabel: mailbox?.aiEnabled ? aiLabel : undefined,
    replyLabel: reply.label,
    canReplyAll: !!replyAll,
  });
  const ReplyButton = showsReplyLabel ? Button : IconButton;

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
            label={aiLabel}
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScales.header}
            disabled={!isConnected}
            onPress={() => setShowsSuggestions(true)}
            style={styles.primaryAction}
          />
          <ReplyButton variant="secondary" {...reply} />
        </>
      ) : (
        <Button
          {...reply}
          maxFontSizeMultiplier={maxFontScales.header}
          style={styles.primaryAction}
        />
      )}
      {replyAll && showsReplyAll && <IconButton variant="secondary" {...replyAll} />}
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

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SuggestionsSheet } from '@/components/SuggestionsSheet';
import { Button, Dock, IconButton, maxFontScales, sizes, spacing } from '@/design-system';
import { useIsConnected } from '@/hooks/useConnectionStatus';
import type { Mailbox, Message, Suggestion, Thread } from '@/services/api/endpoints/api.schemas';
import { findLatestWrittenMessage } from '@/services/composition/responseContent';

import { useReplyActions } from '../hooks/useReplyActions';

interface ReplyDockProps {
  thread: Thread;
  messages: Message[];
  mailbox: Mailbox | undefined;
}

/** The width of a dock with two labelled buttons and one icon button, without the labels. */
const BASE_WIDTH = 208;
const LABEL_CHARACTER_WIDTH = 8.2;

export function ReplyDock({ thread, messages, mailbox }: ReplyDockProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isConnected = useIsConnected();
  const [showsSuggestions, setShowsSuggestions] = useState(false);

  const sourceMessage = findLatestWrittenMessage(messages);
  const { reply, replyAll, forward } = useReplyActions(thread.id, sourceMessage, mailbox);
  const availableWidth = width - (replyAll ? sizes.touchTarget + spacing.sm : 0);
  const aiLabel = isConnected ? t('suggestions.title.reply') : t('thread.aiUnavailable');
  const labelsWidth = (aiLabel.length + reply.label.length) * LABEL_CHARACTER_WIDTH * fontScale;
  const ReplyButton = BASE_WIDTH + labelsWidth > availableWidth ? IconButton : Button;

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

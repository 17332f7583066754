import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { TypingNotice } from '@/components/TypingNotice';
import { spacing, useThemedStyles, type Theme } from '@/design-system';
import type { ThreadDetail } from '@/services/api/endpoints/api.schemas';
import { findMessageToAnswer } from '@/services/composition/responseContent';

import { OpenQuestionsCard } from './OpenQuestionsCard';
import { TeammateReplyNotice } from './TeammateReplyNotice';

interface ReplyNoticesProps {
  thread: ThreadDetail;
  isShared: boolean;
  lastSeenMessageId: string | undefined;
  /** Defined once a suggestion has been picked. */
  unansweredQuestions: string[] | undefined;
}

/** What to keep in view while replying: the open questions, and a teammate's own reply. */
export const ReplyNotices = memo(function ReplyNotices({
  thread,
  isShared,
  lastSeenMessageId,
  unansweredQuestions = thread.openQuestions,
}: ReplyNoticesProps) {
  const styles = useThemedStyles(createStyles);
  const lastMessage = findMessageToAnswer(thread);

  return (
    <>
      <TypingNotice threadId={thread.id} style={styles.typing} />
      {isShared && <TeammateReplyNotice thread={thread} lastSeenMessageId={lastSeenMessageId} />}
      {lastMessage?.direction === 'in' && (
        <OpenQuestionsCard
          asker={lastMessage.from}
          questions={unansweredQuestions}
          isRemainder={unansweredQuestions.length < thread.openQuestions.length}
        />
      )}
    </>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    typing: {
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.sm,
      backgroundColor: colors.page,
    },
  });

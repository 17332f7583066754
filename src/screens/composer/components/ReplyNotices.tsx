import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { TypingNotice } from '@/components/TypingNotice';
import { spacing, useThemedStyles, type Theme } from '@/design-system';
import type { ThreadDetail } from '@/services/api/endpoints/api.schemas';
import { findLatestWrittenMessage } from '@/services/composition/responseContent';

import { OpenQuestionsCard } from './OpenQuestionsCard';

interface ReplyNoticesProps {
  thread: ThreadDetail;
  /** Defined once a suggestion has been picked. */
  unansweredQuestions: string[] | undefined;
}

/** What to keep in view while replying: the open questions, and a teammate who is also writing. */
export const ReplyNotices = memo(function ReplyNotices({
  thread,
  unansweredQuestions = thread.openQuestions,
}: ReplyNoticesProps) {
  const styles = useThemedStyles(createStyles);
  const lastMessage = findLatestWrittenMessage(thread.messages);

  return (
    <>
      <TypingNotice threadId={thread.id} style={styles.typing} />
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

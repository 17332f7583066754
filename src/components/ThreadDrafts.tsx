import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design-system';
import { useDrafts } from '@/hooks/useDrafts';
import type { ThreadDetail } from '@/services/api/endpoints/api.schemas';

import { DraftCard } from './DraftCard';

/** The thread's unsent, queued, scheduled and failed emails, oldest first, with their actions. */
export function ThreadDrafts({ thread }: { thread: ThreadDetail }) {
  const drafts = useDrafts().filter(
    ({ id, content }) =>
      // The source message also identifies a thread that has been merged into another since.
      (content.threadId === thread.id ||
        thread.messages.some((message) => message.id === content.sourceMessageId)) &&
      !thread.messages.some((message) => message.draftId === id),
  );
  if (drafts.length === 0) return null;

  return (
    <View style={styles.list}>
      {drafts.reverse().map((draft) => (
        <DraftCard key={draft.id} draft={draft} thread={thread} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});

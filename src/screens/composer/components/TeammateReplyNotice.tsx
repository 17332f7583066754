import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUserId } from '@/contexts/SessionContext';
import { Banner, spacing } from '@/design-system';
import { useActivities } from '@/hooks/useActivities';
import type { ThreadDetail } from '@/services/api/endpoints/api.schemas';

interface TeammateReplyNoticeProps {
  thread: ThreadDetail;
  lastSeenMessageId: string | undefined;
}

/** Says so when a teammate answers a team thread while the user is still writing. */
export function TeammateReplyNotice({ thread, lastSeenMessageId }: TeammateReplyNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useUserId();
  const lastReply = useActivities(thread.id).data?.findLast(({ kind }) => kind === 'replied');
  const hasUnseenReply = thread.isLastMessageOutgoing && thread.lastMessageId !== lastSeenMessageId;
  if (!hasUnseenReply || !lastReply || lastReply.actor?.userId === userId) return null;

  return (
    <Banner
      variant="danger"
      icon="users"
      title={t('errors.alreadyAnswered')}
      action={{
        label: t('drafts.review'),
        onPress: () => navigation.navigate('Thread', { threadId: thread.id }, { pop: true }),
      }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
});

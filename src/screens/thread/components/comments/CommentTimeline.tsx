import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryBoundary } from '@/components/QueryBoundary';
import { IconTile, radii, Skeleton, spacing, Text } from '@/design-system';
import type { Membership } from '@/services/api/endpoints/api.schemas';

import { useTimeline } from '../../hooks/useTimeline';
import { ActivityEntry, CommentEntry } from './TimelineEntries';

interface CommentTimelineProps {
  threadId: string;
  members: Membership[];
}

export function CommentTimeline({ threadId, members }: CommentTimelineProps) {
  const { t } = useTranslation();
  const { commentsQuery, entries } = useTimeline(threadId);

  return (
    <QueryBoundary query={commentsQuery} placeholder={<Skeleton height={64} radius={radii.row} />}>
      {(comments) => (
        <View style={styles.timeline}>
          {entries.map((entry) =>
            'kind' in entry ? (
              <ActivityEntry key={entry.id} activity={entry} />
            ) : (
              <CommentEntry key={entry.id} comment={entry} members={members} />
            ),
          )}
          {comments.length === 0 && (
            <View style={styles.empty}>
              <IconTile icon="message-square" tint="orange" size={48} />
              <Text variant="smallBody" tone="secondary" align="center">
                {t('comments.empty')}
              </Text>
            </View>
          )}
        </View>
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: spacing.md, paddingTop: spacing.xs },
  empty: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl },
});

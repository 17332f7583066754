import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContentText } from '@/components/ContentText';
import { Avatar, Card, radii, spacing, Text } from '@/design-system';
import { useFormatters } from '@/i18n/useFormatters';
import type { Activity, Comment, Membership, Teammate } from '@/services/api/endpoints/api.schemas';
import { getFirstName } from '@/utils/memberNames';

import { splitMentions } from '../../utils/mentions';

function describeTeammate(t: TFunction, teammate: Teammate | undefined): string {
  return teammate ? getFirstName(teammate) : t('comments.formerMember');
}

export function ActivityEntry({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const { formatListTime } = useFormatters();
  const { actor, assignee } = activity;
  const isSelfAssigned =
    activity.kind === 'assigned' && !!actor && actor.userId === assignee?.userId;
  const kind = isSelfAssigned ? 'selfAssigned' : activity.kind;

  return (
    <Text variant="caption" tone="secondary" align="center">
      {t(`comments.activity.${kind}`, {
        actor: describeTeammate(t, actor),
        assignee: describeTeammate(t, assignee),
        time: formatListTime(activity.createdAt),
      })}
    </Text>
  );
}

export function CommentEntry({ comment, members }: { comment: Comment; members: Membership[] }) {
  const { t } = useTranslation();
  const { formatListTime } = useFormatters();
  const { author } = comment;

  return (
    <View style={styles.comment}>
      <Avatar address={author?.email ?? ''} name={author?.displayName} size={28} />
      <View style={styles.content}>
        <View style={styles.byline}>
          <Text variant="label" numberOfLines={1} style={styles.author}>
            {describeTeammate(t, author)}
          </Text>
          <Text variant="caption" tone="secondary">
            {formatListTime(comment.createdAt)}
          </Text>
        </View>
        <Card variant="note" style={styles.bubble}>
          <ContentText selectable text={comment.text}>
            {splitMentions(comment.text, members).map(({ text, userId }, index) =>
              userId ? (
                <Text key={index} variant="bodyStrong" tone="accent">
                  {text}
                </Text>
              ) : (
                text
              ),
            )}
          </ContentText>
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  comment: { flexDirection: 'row', gap: 10 },
  content: { flex: 1, gap: spacing.xs },
  byline: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  author: { flexShrink: 1 },
  bubble: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.row },
});

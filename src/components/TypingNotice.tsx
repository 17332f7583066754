import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, Pulse, spacing, Text } from '@/design-system';
import { useTeams } from '@/hooks/useTeams';
import { useTypingUserIds } from '@/hooks/useTypingUserIds';
import { getFirstName } from '@/utils/memberNames';

interface TypingNoticeProps {
  threadId: string | undefined;
  style?: StyleProp<ViewStyle>;
}

/** Names the teammate who is writing a reply in the thread, and renders nothing otherwise. */
export function TypingNotice({ threadId, style }: TypingNoticeProps) {
  const { t } = useTranslation();
  const userIds = useTypingUserIds(threadId);
  const members = useTeams().data?.flatMap((team) => team.members);
  const member = members?.find(({ userId }) => userId && userIds.includes(userId));
  if (!member) return null;

  return (
    <View role="status" aria-live="polite" style={[styles.notice, style]}>
      <Pulse>
        <Icon name="edit-3" size={13} tone="accent" />
      </Pulse>
      <Text variant="caption" tone="accent" style={styles.label}>
        {userIds.length === 1
          ? t('comments.typing', { name: getFirstName(member) })
          : t('comments.severalTyping')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getCorrespondentName } from '@/components/threadList/threadRowText';
import { WaitingChip } from '@/components/WaitingChip';
import {
  Avatar,
  Button,
  Card,
  IconButton,
  PressableScale,
  pressScales,
  radii,
  spacing,
  Text,
} from '@/design-system';
import { useMailbox } from '@/hooks/useMailboxes';
import type { Thread } from '@/services/api/endpoints/api.schemas';
import type { AwaitingState } from '@/services/threads/threadCounts';
import { getWaitingSince } from '@/utils/getWaitingSince';

export interface FollowUpSheet {
  kind: 'draft' | 'snooze';
  thread: Thread;
}

interface FollowUpCardProps {
  thread: Thread;
  state: AwaitingState;
  isConnected: boolean;
  onOpen: (thread: Thread) => void;
  onOpenSheet: (sheet: FollowUpSheet) => void;
  onComplete: (thread: Thread) => void;
}

const AVATAR_SIZE = 36;
// On a narrower screen, the buttons also use the space below the avatar.
const MIN_INDENTED_WIDTH = 390;

export const FollowUpCard = memo(function FollowUpCard({
  thread,
  state,
  isConnected,
  onOpen,
  onOpenSheet,
  onComplete,
}: FollowUpCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const subject = thread.subject || t('common.noSubject');
  const isAiEnabled = useMailbox(thread.mailboxId)?.aiEnabled !== false;
  const replyAction = isAiEnabled
    ? ({
        icon: isConnected ? 'zap' : 'zap-off',
        label: t(`followUps.draft.${state}`),
        disabled: !isConnected,
        onPress: () => onOpenSheet({ kind: 'draft', thread }),
      } as const)
    : ({
        icon: 'corner-up-left',
        label: t('thread.reply'),
        onPress: () => navigation.navigate('Composer', { mode: 'reply', threadId: thread.id }),
      } as const);

  return (
    <Card role="group" aria-label={subject} style={styles.card}>
      <PressableScale
        pressScale={pressScales.row}
        onPress={() => onOpen(thread)}
        style={styles.summary}
      >
        <Avatar {...thread.correspondent} size={AVATAR_SIZE} />
        <View style={styles.flexible}>
          <View style={styles.nameLine}>
            <Text variant="strong" numberOfLines={1} style={styles.flexible}>
              {getCorrespondentName(t, thread)}
            </Text>
            <WaitingChip since={getWaitingSince(thread)} />
          </View>
          <Text variant="labelRegular" numberOfLines={1}>
            {subject}
          </Text>
          {thread.openQuestions.length > 0 && (
            <Text variant="smallBody" tone="secondary" numberOfLines={2}>
              {thread.openQuestions[0]}
            </Text>
          )}
        </View>
      </PressableScale>
      <View style={[styles.actions, width / fontScale >= MIN_INDENTED_WIDTH && styles.indented]}>
        <Button compact variant="secondary" {...replyAction} style={styles.draftButton} />
        <IconButton
          compact
          variant="secondary"
          icon="clock"
          label={t('inbox.moveTo.snoozed')}
          onPress={() => onOpenSheet({ kind: 'snooze', thread })}
        />
        <IconButton
          compact
          variant="secondary"
          icon="check"
          label={t('followUps.markDone')}
          onPress={() => onComplete(thread)}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radii.row,
  },
  summary: { flexDirection: 'row', gap: spacing.md },
  flexible: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginEnd: -2 },
  indented: { marginStart: AVATAR_SIZE + spacing.md },
  draftButton: { flexShrink: 1, marginEnd: 'auto' },
});

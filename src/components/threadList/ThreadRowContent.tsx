import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Chip,
  Icon,
  maxFontScales,
  PriorityDot,
  Pulse,
  radii,
  spacing,
  Text,
  useTheme,
} from '@/design-system';
import { useFormatters } from '@/i18n/useFormatters';

import { CategoryChip } from '../CategoryChip';
import { DraftStatusChip } from '../DraftCard/DraftStatusChip';
import {
  getCorrespondentName,
  getPreviewText,
  getStatusLabel,
  isClassified,
  isSummarizing,
  type ThreadRowData,
} from './threadRowText';

export const ROW_AVATAR_SIZE = 40;

/** Memoized on its own, because selection mode changes the role of every `ThreadRow`. */
export const ThreadRowContent = memo(function ThreadRowContent({
  isSelected,
  ...row
}: ThreadRowData & { isSelected: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { thread } = row;

  return (
    <View style={styles.row}>
      {isSelected ? (
        <View style={[styles.checkMark, { backgroundColor: colors.accent }]}>
          <Icon name="check" size={20} tone="onAccent" />
        </View>
      ) : (
        <Avatar {...thread.correspondent} size={ROW_AVATAR_SIZE} />
      )}
      <View style={styles.lines}>
        <SenderLine {...row} name={getCorrespondentName(t, thread)} />
        <Text variant={thread.isRead ? 'labelRegular' : 'labelStrong'} numberOfLines={1}>
          {thread.subject || t('common.noSubject')}
        </Text>
        <PreviewLine
          text={getPreviewText(t, row)}
          isPending={isSummarizing(row)}
          isOutgoing={!!thread.isLastMessageOutgoing}
        />
        <DetailLine {...row} />
      </View>
    </View>
  );
});

function SenderLine({ thread, timeText, name }: ThreadRowData & { name: string }) {
  const isSnoozeTime = thread.status === 'snoozed' || !!thread.returnedAt;
  const arrivalTone = thread.isRead ? 'secondary' : 'accent';

  return (
    <View style={styles.line}>
      <Text variant={thread.isRead ? 'name' : 'strong'} numberOfLines={1} style={styles.shrinking}>
        {name}
      </Text>
      {thread.messageCount > 1 && <MessageCount count={thread.messageCount} />}
      {isClassified(thread) && <PriorityDot priority={thread.priority} />}
      <View style={styles.time}>
        {isSnoozeTime && <Icon name="clock" size={12} tone="orange" />}
        <Text
          variant={thread.isRead ? 'caption' : 'captionStrong'}
          tone={isSnoozeTime ? 'orange' : arrivalTone}
          maxFontSizeMultiplier={maxFontScales.header}
        >
          {timeText}
        </Text>
      </View>
    </View>
  );
}

function MessageCount({ count }: { count: number }) {
  const { formatNumber } = useFormatters();
  return (
    <Text variant="caption" tone="secondary">
      {formatNumber(count)}
    </Text>
  );
}

interface PreviewLineProps {
  text: string;
  isPending: boolean;
  isOutgoing: boolean;
}

function PreviewLine({ text, isPending, isOutgoing }: PreviewLineProps) {
  return (
    <View style={styles.line}>
      {isPending && (
        <Pulse minOpacity={0.2}>
          <Icon name="zap" size={13} tone="accent" />
        </Pulse>
      )}
      {isOutgoing && !isPending && <Icon name="send" size={12} tone="secondary" />}
      <Text
        variant="smallBody"
        tone={isPending ? 'accent' : 'secondary'}
        numberOfLines={1}
        style={styles.shrinking}
      >
        {text}
      </Text>
    </View>
  );
}

function DetailLine(row: ThreadRowData) {
  const { t } = useTranslation();
  const { thread, assignee, mailboxLabel, draftStatus } = row;
  const statusLabel = getStatusLabel(t, row);

  return (
    <View style={[styles.line, styles.details]}>
      {draftStatus && <DraftStatusChip status={draftStatus} />}
      {isClassified(thread) && <CategoryChip category={thread.category} />}
      {!!statusLabel && <Chip label={statusLabel} />}
      {assignee && <Avatar address={assignee.email} name={assignee.displayName} size={20} />}
      {!!mailboxLabel && (
        <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.shrinking}>
          {mailboxLabel}
        </Text>
      )}
      {thread.hasAttachments && <Icon name="paperclip" size={12} tone="secondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  checkMark: {
    width: ROW_AVATAR_SIZE,
    height: ROW_AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  lines: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinking: { flexShrink: 1 },
  time: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginStart: 'auto' },
  details: { minHeight: spacing.xl, marginTop: spacing.xs },
});

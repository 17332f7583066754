import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContentText } from '@/components/ContentText';
import { Chip, getAddressTint, spacing, Text } from '@/design-system';
import { useUpdateThread } from '@/hooks/useUpdateThread';
import { useFormatters } from '@/i18n/useFormatters';
import type { Mailbox, Membership, Thread } from '@/services/api/endpoints/api.schemas';
import { formatUpcomingTime } from '@/utils/formatUpcomingTime';
import { getFirstName } from '@/utils/memberNames';

import { FollowUpSnoozeChip } from './FollowUpSnoozeChip';
import { CategoryPicker, PriorityPicker } from './SortingPickers';
import { SortingRuleOffer, type SortingCorrection } from './SortingRuleOffer';

interface ThreadHeadingProps {
  thread: Thread;
  mailbox: Mailbox | undefined;
  assignee: Membership | undefined;
}

// A longer subject would fill half the screen as a headline.
const MAX_HEADLINE_LENGTH = 100;

export function ThreadHeading({ thread, mailbox, assignee }: ThreadHeadingProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const updateThread = useUpdateThread();
  const [correction, setCorrection] = useState<SortingCorrection>();
  const { subject, status, snoozeUntil } = thread;
  const snoozeTime = snoozeUntil ? formatUpcomingTime(formatters, new Date(snoozeUntil)) : '';

  function correctSorting(update: SortingCorrection) {
    updateThread(thread, update);
    setCorrection({ ...correction, ...update });
  }

  return (
    <View>
      <ContentText
        selectable
        role="heading"
        variant={subject.length > MAX_HEADLINE_LENGTH ? 'strong' : 'headline'}
        tone={subject ? 'default' : 'secondary'}
        text={subject || t('common.noSubject')}
      />
      <View style={styles.chips}>
        <CategoryPicker thread={thread} onChange={correctSorting} />
        <PriorityPicker thread={thread} onChange={correctSorting} />
        <Text variant="caption" tone="secondary">
          {mailbox?.label}
        </Text>
        {assignee && (
          <Chip
            label={t('inbox.row.assignee', { name: getFirstName(assignee) })}
            tint={getAddressTint(assignee.email)}
          />
        )}
        {status !== 'open' && (
          <Chip tint="gray" label={t(`inbox.moved.${status}`, { time: snoozeTime })} />
        )}
        <FollowUpSnoozeChip thread={thread} />
      </View>
      {correction && !!thread.correspondent.address && (
        <SortingRuleOffer
          thread={thread}
          correction={correction}
          onClose={() => setCorrection(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingBottom: spacing.xs,
  },
});

import { useTranslation } from 'react-i18next';

import { Chip } from '@/design-system';
import { useUpdateThread } from '@/hooks/useUpdateThread';
import { useFormatters } from '@/i18n/useFormatters';
import type { Thread } from '@/services/api/endpoints/api.schemas';
import { formatUpcomingTime } from '@/utils/formatUpcomingTime';

/** Says until when the thread is hidden from Follow-ups. A tap ends that snooze. */
export function FollowUpSnoozeChip({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const updateThread = useUpdateThread();
  if (!thread.followUpSnoozeUntil) return null;

  const time = formatUpcomingTime(formatters, thread.followUpSnoozeUntil);
  const label = `${t('common.tabs.followUps')} · ${t('inbox.moved.snoozed', { time })}`;
  return (
    <Chip
      tint="orange"
      label={label}
      endIcon="x"
      accessibilityLabel={t('common.removeItem', { name: label })}
      onPress={() => updateThread(thread, { followUpSnoozeUntil: null })}
    />
  );
}

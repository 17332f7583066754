import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useUndoableUpdate } from '@/hooks/useUndoableUpdate';
import { useFormatters } from '@/i18n/useFormatters';
import type { Thread } from '@/services/api/endpoints/api.schemas';
import { formatUpcomingTime } from '@/utils/formatUpcomingTime';

export function useFollowUpActions() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const applyUndoableUpdate = useUndoableUpdate();

  const completeFollowUp = useCallback(
    (thread: Thread) => {
      applyUndoableUpdate({
        threads: [thread],
        update: { followUpState: 'done' },
        getInverseUpdate: ({ followUpState }) => ({ followUpState }),
        message: t('followUps.markedDone'),
      });
    },
    [applyUndoableUpdate, t],
  );

  function snoozeFollowUp(thread: Thread, time: Date) {
    applyUndoableUpdate({
      threads: [thread],
      update: { followUpSnoozeUntil: time.toISOString() },
      getInverseUpdate: () => ({ followUpSnoozeUntil: null }),
      message: t('inbox.moved.snoozed', { time: formatUpcomingTime(formatters, time) }),
    });
  }

  return { completeFollowUp, snoozeFollowUp };
}

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/useFormatters';
import type { Thread, ThreadStatus } from '@/services/api/endpoints/api.schemas';
import { formatUpcomingTime } from '@/utils/formatUpcomingTime';

import { useUndoableUpdate } from './useUndoableUpdate';

/** Returns the function that sets the status of threads, with Undo. `snoozed` needs `snoozeUntil`. */
export function useMoveThreads() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const applyUndoableUpdate = useUndoableUpdate();

  return useCallback(
    (threads: Thread[], status: ThreadStatus, snoozeUntil?: Date) => {
      const time = snoozeUntil ? formatUpcomingTime(formatters, snoozeUntil) : '';
      const count = threads.length;

      applyUndoableUpdate({
        threads,
        update: { status, snoozeUntil: snoozeUntil?.toISOString() },
        getInverseUpdate: (thread) => ({ status: thread.status, snoozeUntil: thread.snoozeUntil }),
        message:
          count === 1
            ? t(`inbox.moved.${status}`, { time })
            : t(`inbox.movedSeveral.${status}`, { count }),
      });
    },
    [applyUndoableUpdate, formatters, t],
  );
}

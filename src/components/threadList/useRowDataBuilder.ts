import { useCallback } from 'react';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useMailboxes } from '@/hooks/useMailboxes';
import { useTeams } from '@/hooks/useTeams';
import { useFormatters } from '@/i18n/useFormatters';
import type { Thread } from '@/services/api/endpoints/api.schemas';
import { formatUpcomingTime } from '@/utils/formatUpcomingTime';
import { getListedTime } from '@/utils/getListedTime';

import type { ThreadRowData } from './threadRowText';
import { useDraftStatuses } from './useDraftStatuses';

/** Subscribes to the shared queries once for a list, so that its rows need not. */
export function useRowDataBuilder(showsStatus: boolean): (thread: Thread) => ThreadRowData {
  const formatters = useFormatters();
  const now = useCurrentTime();
  const summariesEnabled = useCurrentUser().data?.summariesEnabled ?? true;
  const mailboxes = useMailboxes().data;
  const teams = useTeams().data;
  const draftStatuses = useDraftStatuses();

  return useCallback(
    (thread) => {
      const { status, snoozeUntil, assigneeUserId } = thread;
      const members = teams?.flatMap((team) => team.members) ?? [];
      const mailbox = mailboxes?.find(({ id }) => id === thread.mailboxId);
      return {
        thread,
        summariesEnabled,
        showsStatus,
        timeText:
          status === 'snoozed' && snoozeUntil
            ? formatUpcomingTime(formatters, snoozeUntil)
            : formatters.formatListTime(getListedTime(thread), now),
        draftStatus: draftStatuses.get(thread.id),
        mailboxLabel: mailboxes?.length === 1 ? undefined : mailbox?.label,
        assignee: assigneeUserId
          ? members.find(({ userId }) => userId === assigneeUserId)
          : undefined,
      };
    },
    [draftStatuses, formatters, mailboxes, now, showsStatus, summariesEnabled, teams],
  );
}

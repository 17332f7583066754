import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useDevice } from '@/contexts/DeviceContext';
import { useOutbox } from '@/contexts/OutboxContext';
import { evictMailboxes } from '@/services/query/evictMailboxes';
import { retainThreadFiles } from '@/services/threads/threadFiles';

import { mailboxesQueryOptions } from './useMailboxes';

/** Deletes a mailbox's mail from the device when it is removed or its team is no longer the user's. */
export function useMailboxEviction(): void {
  const { fileStore } = useDevice();
  const outbox = useOutbox();
  const queryClient = useQueryClient();
  const { data: mailboxIds } = useQuery({
    ...mailboxesQueryOptions,
    select: (mailboxes) => mailboxes.map((mailbox) => mailbox.id),
  });
  const previousIds = useRef<string[]>([]);

  useEffect(() => {
    if (!mailboxIds) return;
    const removedIds = previousIds.current.filter((id) => !mailboxIds.includes(id));
    previousIds.current = mailboxIds;
    if (removedIds.length > 0) {
      evictMailboxes(queryClient, removedIds);
      // The server drops a removed mailbox's scheduled emails without a `draftChanged` event.
      void outbox.refreshDrafts();
    }
    void retainThreadFiles(fileStore, mailboxIds);
  }, [mailboxIds, queryClient, fileStore, outbox]);
}

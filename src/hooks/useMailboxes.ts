import { queryOptions, useQuery } from '@tanstack/react-query';

import type { Mailbox } from '@/services/api/endpoints/api.schemas';
import { listMailboxes } from '@/services/api/endpoints/mailboxes';
import { queryKeys } from '@/services/query/queryKeys';

// No event announces that a mailbox has stopped syncing.
const REFETCH_INTERVAL_MS = 10 * 60_000;

export const mailboxesQueryOptions = queryOptions({
  queryKey: queryKeys.mailboxes,
  queryFn: async () => (await listMailboxes()).items,
  refetchInterval: REFETCH_INTERVAL_MS,
});

/** The user's own and shared mailboxes, oldest first. */
export function useMailboxes() {
  return useQuery(mailboxesQueryOptions);
}

export function useMailbox(mailboxId: string | undefined): Mailbox | undefined {
  return useMailboxes().data?.find((mailbox) => mailbox.id === mailboxId);
}

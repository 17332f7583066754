import type { QueryClient } from '@tanstack/react-query';

import type { Mailbox } from '../api/endpoints/api.schemas';
import { queryKeys } from './queryKeys';

/** Shows a created or changed mailbox at once. */
export function cacheMailbox(queryClient: QueryClient, mailbox: Mailbox): void {
  queryClient.setQueryData<Mailbox[]>(queryKeys.mailboxes, (mailboxes = []) =>
    mailboxes.some(({ id }) => id === mailbox.id)
      ? mailboxes.map((cached) => (cached.id === mailbox.id ? mailbox : cached))
      : [...mailboxes, mailbox],
  );
  // An event about a later sync state may have arrived before this response.
  void queryClient.invalidateQueries({ queryKey: queryKeys.mailboxes });
}

export function uncacheMailbox(queryClient: QueryClient, mailboxId: string): void {
  queryClient.setQueryData<Mailbox[]>(queryKeys.mailboxes, (mailboxes) =>
    mailboxes?.filter(({ id }) => id !== mailboxId),
  );
}

import type { Mailbox } from '@/services/api/endpoints/api.schemas';
import { findDefaultMailbox } from '@/services/composition/newContent';

import { useCurrentUser } from './useCurrentUser';
import { useMailboxes } from './useMailboxes';

/** The mailbox that a new email is sent from. Undefined while loading, or when there is none. */
export function useDefaultMailbox(preferredId?: string): Mailbox | undefined {
  const { data: mailboxes = [] } = useMailboxes();
  const userQuery = useCurrentUser();
  if (userQuery.isLoading) return undefined;
  return findDefaultMailbox(mailboxes, preferredId ?? userQuery.data?.defaultMailboxId);
}

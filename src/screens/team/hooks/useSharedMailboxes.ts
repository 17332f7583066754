import { useMailboxes } from '@/hooks/useMailboxes';
import type { Mailbox } from '@/services/api/endpoints/api.schemas';

export function useSharedMailboxes(teamId: string): Mailbox[] | undefined {
  return useMailboxes().data?.filter((mailbox) => mailbox.teamId === teamId);
}

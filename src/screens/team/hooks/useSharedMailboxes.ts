import { useMailboxes } from '@/hooks/useMailboxes';
import type { Mailbox } from '@/services/api/endpoints/api.schemas';
import { filterByOwner } from '@/utils/mailboxRules';

export function useSharedMailboxes(teamId: string): Mailbox[] | undefined {
  const mailboxes = useMailboxes().data;
  return mailboxes && filterByOwner(mailboxes, teamId);
}

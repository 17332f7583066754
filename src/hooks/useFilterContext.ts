import { useMemo } from 'react';

import type { FilterContext } from '@/services/threads/threadFilter';

import { useCurrentUser } from './useCurrentUser';
import { useMailboxes } from './useMailboxes';

export function useFilterContext(): FilterContext {
  const userId = useCurrentUser().data?.id;
  const mailboxes = useMailboxes().data;
  return useMemo(() => ({ userId, mailboxes }), [userId, mailboxes]);
}

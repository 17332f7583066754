import type { InitialState } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { mailboxesQueryOptions } from '@/hooks/useMailboxes';

const INBOX_STATE: InitialState = { routes: [{ name: 'Tabs' }] };
const ACCOUNTS_STATE: InitialState = { routes: [{ name: 'Tabs' }, { name: 'Accounts' }] };

/**
 * A session starts on Accounts when no mailbox is connected, and on the Inbox otherwise. Returns
 * undefined while the server is asked, which happens only when no mailbox is cached.
 */
export function useInitialState(): InitialState | undefined {
  const queryClient = useQueryClient();
  const [state, setState] = useState(() =>
    queryClient.getQueryData(mailboxesQueryOptions.queryKey)?.length ? INBOX_STATE : undefined,
  );

  useEffect(() => {
    if (state) return;
    queryClient.fetchQuery({ ...mailboxesQueryOptions, networkMode: 'always', retry: false }).then(
      (mailboxes) => setState(mailboxes.length > 0 ? INBOX_STATE : ACCOUNTS_STATE),
      // The Inbox explains the failure and offers Retry.
      () => setState(INBOX_STATE),
    );
  }, [state, queryClient]);

  return state;
}

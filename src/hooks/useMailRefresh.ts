import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { requestSync } from '@/services/api/endpoints/mailboxes';
import { queryKeys } from '@/services/query/queryKeys';

const REFRESHED_QUERY_KEYS = [
  queryKeys.currentUser,
  queryKeys.mailboxes,
  queryKeys.teams,
  queryKeys.threadLists,
  queryKeys.allThreadCounts,
];

/** Requests a sync of each mailbox and refetches the lists. `ConnectionBanner` reports a failure. */
export function useMailRefresh() {
  const queryClient = useQueryClient();
  // RefreshControl closes unless `refreshing` is set during onRefresh; isPending follows a tick later.
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { mutate } = useMutation({
    mutationFn: () =>
      Promise.all([
        requestSync(),
        ...REFRESHED_QUERY_KEYS.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
      ]),
    onSettled: () => setIsRefreshing(false),
  });

  function refreshMail() {
    setIsRefreshing(true);
    mutate();
  }

  return { isRefreshing, refreshMail };
}

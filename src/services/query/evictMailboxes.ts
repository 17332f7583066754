import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Thread, ThreadList } from '../api/endpoints/api.schemas';
import { queryKeys } from './queryKeys';

// These queries do not name their mailboxes, so all of them are refetched.
const DERIVED_QUERY_KEYS = [
  queryKeys.allThreadCounts,
  queryKeys.allComments,
  queryKeys.allActivities,
  queryKeys.allRecipients,
  queryKeys.contacts,
  queryKeys.teamWorkloads,
  queryKeys.toneSamples,
];

/** Removes the mail of `mailboxIds` from the query cache, and so from its persisted copy. */
export function evictMailboxes(queryClient: QueryClient, mailboxIds: string[]): void {
  const isEvicted = (thread?: Thread) => !!thread && mailboxIds.includes(thread.mailboxId);

  queryClient.setQueriesData<InfiniteData<ThreadList>>(
    { queryKey: queryKeys.threadLists },
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          items: page.items.filter((thread) => !isEvicted(thread)),
        })),
      },
  );
  void queryClient.invalidateQueries({ queryKey: queryKeys.threadLists });
  void queryClient.resetQueries({
    queryKey: queryKeys.threads,
    predicate: (query) => isEvicted(query.state.data as Thread | undefined),
  });
  for (const queryKey of DERIVED_QUERY_KEYS) {
    void queryClient.resetQueries({ queryKey });
  }
}

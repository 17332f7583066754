import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { ListThreadsParams, Thread, ThreadList } from '@/services/api/endpoints/api.schemas';
import { dropOlderPages, getThreadListOptions } from '@/services/threads/threadListQuery';
import { applyThreadUpdate } from '@/services/threads/threadMutation';
import { findThread, flattenPages, reconcileThread } from '@/services/threads/threadPages';

import { useFilterContext } from './useFilterContext';
import { usePendingThreadChanges } from './usePendingThreadChanges';

/** Returns the threads of `pages` with the pending changes applied. `filter` must be memoized. */
export function useOptimisticThreads(
  pages: ThreadList[] | undefined,
  filter: ListThreadsParams,
): Thread[] | undefined {
  const changes = usePendingThreadChanges();
  const context = useFilterContext();

  const changedPages = useMemo(() => {
    if (!pages) return undefined;
    return changes.reduce((current, { thread, update }) => {
      const changedThread = applyThreadUpdate(findThread(current, thread.id) ?? thread, update);
      return reconcileThread(current, changedThread, filter, context);
    }, pages);
  }, [pages, changes, filter, context]);

  // Memoized separately, so that a change to a thread of another list keeps the array's identity.
  return useMemo(() => changedPages && flattenPages(changedPages), [changedPages]);
}

type ThreadListOptions = Pick<
  ReturnType<typeof getThreadListOptions>,
  'enabled' | 'gcTime' | 'placeholderData' | 'subscribed'
>;

export type ThreadListResult = ReturnType<typeof useThreadList>;

/** `threads` is undefined until the first page is available. `filter` must be memoized. */
export function useThreadList(filter: ListThreadsParams, options?: ThreadListOptions) {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({ ...getThreadListOptions(filter), ...options });
  const threads = useOptimisticThreads(query.data?.pages, filter);

  useEffect(() => () => dropOlderPages(queryClient, filter), [queryClient, filter]);

  async function loadNextPage() {
    if (!query.isEnabled || !query.hasNextPage || query.isFetchingNextPage) return;
    // A query runs one fetch at a time, and the next page must not cancel a refetch.
    if (query.isFetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    filter,
    query,
    threads,
    loadNextPage,
    dropOlderPages: () => dropOlderPages(queryClient, filter),
  };
}

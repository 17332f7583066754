import { useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useThread } from '@/hooks/useThread';
import type { Thread, ThreadList } from '@/services/api/endpoints/api.schemas';
import { queryKeys } from '@/services/query/queryKeys';
import { findThread } from '@/services/threads/threadPages';

function findListedThread(queryClient: QueryClient, threadId: string): Thread | undefined {
  const pages = queryClient
    .getQueriesData<InfiniteData<ThreadList>>({ queryKey: queryKeys.threadLists, type: 'active' })
    .flatMap(([, list]) => list?.pages ?? []);
  return findThread(pages, threadId);
}

/**
 * Until the server answers, `thread` is the list row that the user tapped: it is available at once,
 * and newer than a stale or stored copy.
 */
export function useDisplayedThread(threadId: string) {
  const queryClient = useQueryClient();
  const query = useThread(threadId);
  const [initialState] = useState(() => ({
    dataUpdatedAt: query.dataUpdatedAt,
    listedThread: query.isStale ? findListedThread(queryClient, threadId) : undefined,
  }));
  const detail = query.data;
  const listedThread =
    query.dataUpdatedAt === initialState.dataUpdatedAt ? initialState.listedThread : undefined;

  const thread = useMemo((): Thread | undefined => {
    if (!listedThread || !detail) return listedThread ?? detail;
    // Updates send lastMessageId as the last message seen, so it must name a displayed one.
    return { ...listedThread, lastMessageId: detail.lastMessageId };
  }, [listedThread, detail]);

  return { query, thread };
}

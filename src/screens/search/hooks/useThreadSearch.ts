import {
  keepPreviousData,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { useIsConnected } from '@/hooks/useConnectionStatus';
import { useOptimisticThreads, useThreadList, type ThreadListResult } from '@/hooks/useThreadList';
import type { Thread, ThreadList } from '@/services/api/endpoints/api.schemas';
import { queryKeys } from '@/services/query/queryKeys';
import { compareNewestFirst, flattenPages } from '@/services/threads/threadPages';

import { searchCachedThreads } from '../searchCachedThreads';

const DEBOUNCE_DELAY_MS = 120;

function listCachedThreads(queryClient: QueryClient): Thread[] {
  const pages = queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKeys.threadLists })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as InfiniteData<ThreadList> | undefined)?.pages ?? []);
  return flattenPages(pages).sort(compareNewestFirst);
}

/** Searches the server as `text` changes, or the cached lists while the server is out of reach. */
export function useThreadSearch(text: string): ThreadListResult {
  const queryClient = useQueryClient();
  const isConnected = useIsConnected();
  const [query, setQuery] = useState('');
  const filter = useMemo(() => ({ query }), [query]);

  useEffect(() => {
    const timeoutId = setTimeout(() => setQuery(text.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);

  const usesServer = isConnected && query !== '';
  const serverList = useThreadList(filter, {
    enabled: usesServer,
    // Other lists are cached indefinitely, but each keystroke makes a new search result.
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
  const cachedPages = useMemo(
    () =>
      usesServer
        ? undefined
        : [{ items: searchCachedThreads(listCachedThreads(queryClient), query) }],
    [usesServer, queryClient, query],
  );
  const cachedThreads = useOptimisticThreads(cachedPages, filter);

  return usesServer ? serverList : { ...serverList, threads: cachedThreads };
}

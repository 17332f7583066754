import {
  infiniteQueryOptions,
  replaceEqualDeep,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import type { ListThreadsParams, ThreadList } from '../api/endpoints/api.schemas';
import { listThreads } from '../api/endpoints/threads';
import { queryKeys } from '../query/queryKeys';
import { shareUnchangedThreads } from './threadPages';

type ThreadListData = InfiniteData<ThreadList>;

const RETAINED_PAGE_COUNT = 2;

export function getThreadListOptions(filter: ListThreadsParams) {
  return infiniteQueryOptions({
    queryKey: queryKeys.threadList(filter),
    // The first page's parameter is null because JSON, which persists the cache, has no undefined.
    initialPageParam: null as string | null,
    queryFn: ({ pageParam, signal }) =>
      listThreads({ ...filter, cursor: pageParam ?? undefined }, { signal }),
    getNextPageParam: (page) => page.nextCursor,
    structuralSharing: (previousData, data) => {
      if (replaceEqualDeep(previousData, data) === previousData) return previousData;
      const { pages, pageParams } = data as ThreadListData;
      const previousPages = (previousData as ThreadListData | undefined)?.pages ?? [];
      return { pageParams, pages: shareUnchangedThreads(previousPages, pages) };
    },
  });
}

/** A refetch requests every loaded page in turn, so pages far below the viewport are dropped. */
export function dropOlderPages(queryClient: QueryClient, filter: ListThreadsParams): void {
  const { queryKey } = getThreadListOptions(filter);
  const list = queryClient.getQueryData(queryKey);
  if (!list || list.pages.length <= RETAINED_PAGE_COUNT) return;

  queryClient.setQueryData(queryKey, {
    pages: list.pages.slice(0, RETAINED_PAGE_COUNT),
    pageParams: list.pageParams.slice(0, RETAINED_PAGE_COUNT),
  });
  // A refetch in flight would restore the dropped pages.
  void queryClient.invalidateQueries({ queryKey, exact: true });
}

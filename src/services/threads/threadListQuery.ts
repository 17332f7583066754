import { infiniteQueryOptions, type InfiniteData } from '@tanstack/react-query';

import type { ListThreadsParams, ThreadList } from '../api/endpoints/api.schemas';
import { listThreads } from '../api/endpoints/threads';
import { queryKeys } from '../query/queryKeys';
import { shareUnchangedThreads } from './threadPages';

type ThreadListData = InfiniteData<ThreadList>;

export function getThreadListOptions(filter: ListThreadsParams) {
  return infiniteQueryOptions({
    queryKey: queryKeys.threadList(filter),
    // The first page's parameter is null because JSON, which persists the cache, has no undefined.
    initialPageParam: null as string | null,
    queryFn: ({ pageParam, signal }) =>
      listThreads({ ...filter, cursor: pageParam ?? undefined }, { signal }),
    getNextPageParam: (page) => page.nextCursor,
    structuralSharing: (previousData, data) => {
      const { pages, pageParams } = data as ThreadListData;
      const previousPages = (previousData as ThreadListData | undefined)?.pages ?? [];
      return { pageParams, pages: shareUnchangedThreads(previousPages, pages) };
    },
  });
}

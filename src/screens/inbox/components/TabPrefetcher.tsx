import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { memo, useEffect, useRef } from 'react';

import { useDevice } from '@/contexts/DeviceContext';
import { useIsConnected } from '@/hooks/useConnectionStatus';
import type { Thread, ThreadTab } from '@/services/api/endpoints/api.schemas';
import { getThreadListOptions } from '@/services/threads/threadListQuery';
import { prefetchThread } from '@/services/threads/threadQuery';

const PREFETCHED_THREAD_COUNT = 25;
// A burst of list updates, as during a first sync, postpones the downloads.
const PREFETCH_DELAY_MS = 500;

/** Keeps the list of `tab` current and stores its newest threads, so that both open offline. */
export const TabPrefetcher = memo(function TabPrefetcher({ tab }: { tab: ThreadTab }) {
  const queryClient = useQueryClient();
  const { fileStore } = useDevice();
  const isConnected = useIsConnected();
  const firstPage = useInfiniteQuery(getThreadListOptions({ tab })).data?.pages[0];
  // An unchanged thread keeps its identity, so a list update does not check its file again.
  const handledThreads = useRef(new WeakSet<Thread>());

  useEffect(() => {
    if (!isConnected || !firstPage) return;
    let isCancelled = false;

    async function prefetchThreads(threads: Thread[]) {
      for (const thread of threads) {
        if (handledThreads.current.has(thread)) continue;
        await prefetchThread(queryClient, fileStore, thread);
        if (isCancelled) return;
        handledThreads.current.add(thread);
      }
    }

    const newestThreads = firstPage.items.slice(0, PREFETCHED_THREAD_COUNT);
    const timeoutId = setTimeout(() => void prefetchThreads(newestThreads), PREFETCH_DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timeoutId);
    };
  }, [isConnected, firstPage, queryClient, fileStore]);

  return null;
});

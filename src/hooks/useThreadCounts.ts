import { useQuery } from '@tanstack/react-query';

import type { GetThreadCountsParams, ThreadCounts } from '@/services/api/endpoints/api.schemas';
import { getThreadCounts } from '@/services/api/endpoints/threads';
import { queryKeys } from '@/services/query/queryKeys';
import { adjustCounts } from '@/services/threads/threadCounts';
import { applyThreadUpdate } from '@/services/threads/threadMutation';

import { useFilterContext } from './useFilterContext';
import { usePendingThreadChanges } from './usePendingThreadChanges';

/** Unread threads per tab and open follow-ups, with the pending changes applied. */
export function useThreadCounts(filter: GetThreadCountsParams = {}): ThreadCounts | undefined {
  const changes = usePendingThreadChanges();
  const context = useFilterContext();
  const { data: counts } = useQuery({
    queryKey: queryKeys.threadCounts(filter),
    queryFn: () => getThreadCounts(filter),
    // Counts fetched during a change may or may not include it, so they could not be adjusted.
    enabled: changes.length === 0,
  });
  if (!counts) return undefined;

  return changes.reduce((current, { thread, update }) => {
    const transition = { before: thread, after: applyThreadUpdate(thread, update) };
    return adjustCounts(current, transition, filter, context);
  }, counts);
}

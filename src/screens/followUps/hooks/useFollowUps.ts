import { useEffect, useMemo } from 'react';

import { useThreadList } from '@/hooks/useThreadList';
import type { Thread } from '@/services/api/endpoints/api.schemas';
import type { AwaitingState } from '@/services/threads/threadCounts';

export function getWaitingSince(thread: Thread): string {
  return thread.followUpSince ?? thread.lastMessageAt;
}

function compareLongestWaitFirst(first: Thread, second: Thread): number {
  return Date.parse(getWaitingSince(first)) - Date.parse(getWaitingSince(second));
}

function useFollowUpSection(state: AwaitingState) {
  const { query, threads } = useThreadList(useMemo(() => ({ followUpState: state }), [state]));
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = query;

  // The server lists the newest first, so the longest wait is on the last page.
  useEffect(() => {
    if (data && hasNextPage && fetchStatus === 'idle' && !isError) void fetchNextPage();
  }, [data, hasNextPage, fetchStatus, isError, fetchNextPage]);

  return { key: state, query, data: [...(threads ?? [])].sort(compareLongestWaitFirst) };
}

/** Until both groups have data, `sections` is empty and `query` is the query of one that has none. */
export function useFollowUps() {
  const awaitingMe = useFollowUpSection('awaitingMe');
  const awaitingThem = useFollowUpSection('awaitingThem');
  const { query } = awaitingMe.query.data ? awaitingThem : awaitingMe;
  const sections = query.data ? [awaitingMe, awaitingThem] : [];

  return { query, sections: sections.filter(({ data }) => data.length > 0) };
}

import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { useThreadList } from '@/hooks/useThreadList';
import type { Thread } from '@/services/api/endpoints/api.schemas';
import type { AwaitingState } from '@/services/threads/threadCounts';
import { getWaitingSince } from '@/utils/getWaitingSince';

export type FollowUpItem = { key: string } & (
  | { kind: 'header'; state: AwaitingState; threadCount: number }
  | { kind: 'card'; state: AwaitingState; thread: Thread }
  | { kind: 'expander'; hiddenCount: number }
);

// With more cards in the first group, the second one would start below the screen.
const COLLAPSED_CARD_COUNT = 3;

function compareLongestWaitFirst(first: Thread, second: Thread): number {
  return Date.parse(getWaitingSince(first)) - Date.parse(getWaitingSince(second));
}

function useFollowUpGroup(state: AwaitingState) {
  const isFocused = useIsFocused();
  const filter = useMemo(() => ({ followUpState: state, excludeTeammates: true }), [state]);
  // A refetch requests every page, so behind another screen it waits until this one returns.
  const { query, threads } = useThreadList(filter, { subscribed: isFocused });
  const sortedThreads = useMemo(
    () => [...(threads ?? [])].sort(compareLongestWaitFirst),
    [threads],
  );
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = query;

  // The server lists the newest first, so the longest wait is on the last page.
  useEffect(() => {
    if (!isFocused) return;
    if (data && hasNextPage && fetchStatus === 'idle' && !isError) void fetchNextPage();
  }, [isFocused, data, hasNextPage, fetchStatus, isError, fetchNextPage]);

  return { state, query, threads: sortedThreads };
}

function buildItems(
  state: AwaitingState,
  threads: Thread[],
  maxCardCount = Infinity,
): FollowUpItem[] {
  if (threads.length === 0) return [];
  const hiddenCount = threads.length - maxCardCount;

  const items: FollowUpItem[] = [
    { kind: 'header', key: state, state, threadCount: threads.length },
  ];
  for (const thread of threads.slice(0, maxCardCount)) {
    items.push({ kind: 'card', key: `${state}/${thread.id}`, state, thread });
  }
  if (hiddenCount > 0) items.push({ kind: 'expander', key: `${state}/expander`, hiddenCount });
  return items;
}

/** Until both groups have data, `items` is empty and `query` is the query of one that has none. */
export function useFollowUps() {
  const first = useFollowUpGroup('awaitingMe');
  const second = useFollowUpGroup('awaitingThem');
  const [isExpanded, setIsExpanded] = useState(false);
  const expandFirstGroup = useCallback(() => setIsExpanded(true), []);
  const { query } = first.query.data ? second : first;
  const isCollapsed = !isExpanded && second.threads.length > 0;

  const items = useMemo(
    () => [
      ...buildItems(first.state, first.threads, isCollapsed ? COLLAPSED_CARD_COUNT : Infinity),
      ...buildItems(second.state, second.threads),
    ],
    [first.state, first.threads, second.state, second.threads, isCollapsed],
  );
  return { query, items: query.data ? items : [], expandFirstGroup };
}

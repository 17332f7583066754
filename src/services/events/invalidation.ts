import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { ServerEventType, type ServerEvent } from '../api/endpoints/api.schemas';
import { queryKeys } from '../query/queryKeys';

/** The minimum interval between two refetches of one query during a burst of events. */
const COALESCING_INTERVAL_MS = 250;

/** An event without IDs makes every query of its kind stale. */
function getStaleQueryKeys(event: ServerEvent): QueryKey[] {
  const threadIds = event.threadIds ?? (event.threadId ? [event.threadId] : undefined);
  const activityKeys = threadIds?.map(queryKeys.activities) ?? [queryKeys.allActivities];

  switch (event.type) {
    case 'ready':
      // Events are not replayed, so any of them may have been missed while disconnected.
      return Object.values(ServerEventType)
        .filter((type) => type !== 'ready')
        .flatMap((type) => getStaleQueryKeys({ type }));
    case 'threadsChanged':
      return [
        queryKeys.threadLists,
        queryKeys.allThreadCounts,
        queryKeys.contacts,
        queryKeys.teamWorkloads,
        ...(threadIds?.map(queryKeys.thread) ?? [queryKeys.threads]),
        ...activityKeys,
      ];
    case 'commentsChanged':
      return [...(threadIds?.map(queryKeys.comments) ?? [queryKeys.allComments]), ...activityKeys];
    case 'teamChanged':
      return [
        queryKeys.teams,
        queryKeys.invitations,
        queryKeys.mailboxes,
        queryKeys.sortingRules,
        queryKeys.teamWorkloads,
        queryKeys.threadLists,
        queryKeys.allThreadCounts,
      ];
    case 'mailboxChanged':
      return [queryKeys.mailboxes];
    case 'contactChanged':
      return [queryKeys.contacts];
    case 'userChanged':
      return [queryKeys.currentUser];
    default:
      // Drafts, notifications and typing are not queries; their listeners use useServerEvent.
      return [];
  }
}

/** Returns a listener that refetches what each event names, with one refetch at a time per key. */
export function createEventInvalidator(queryClient: QueryClient): (event: ServerEvent) => void {
  const staleHashes = new Set<string>();
  const runningHashes = new Set<string>();

  async function invalidateQuery(queryKey: QueryKey) {
    const hash = hashKey(queryKey);
    staleHashes.add(hash);
    if (runningHashes.has(hash)) return;

    runningHashes.add(hash);
    while (staleHashes.has(hash)) {
      // A response in flight may predate the event. Cancelling it would starve the query during a
      // first sync, so this call waits for it instead.
      await queryClient.refetchQueries(
        { queryKey, fetchStatus: 'fetching' },
        { cancelRefetch: false },
      );
      staleHashes.delete(hash);
      await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
      await new Promise((resolve) => setTimeout(resolve, COALESCING_INTERVAL_MS));
    }
    runningHashes.delete(hash);
  }

  return (event) => getStaleQueryKeys(event).forEach((queryKey) => void invalidateQuery(queryKey));
}

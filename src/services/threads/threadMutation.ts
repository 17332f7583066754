import type { FetchStatus, InfiniteData, QueryClient } from '@tanstack/react-query';

import { isConnectionError, isTemporaryError } from '../api/core/apiError';
import type {
  GetThreadCountsParams,
  ListThreadsParams,
  Mailbox,
  Thread,
  ThreadCounts,
  ThreadDetail,
  ThreadList,
  ThreadUpdate,
  User,
} from '../api/endpoints/api.schemas';
import { updateThread } from '../api/endpoints/threads';
import { queryKeys } from '../query/queryKeys';
import { adjustCounts } from './threadCounts';
import type { FilterContext } from './threadFilter';
import { reconcileThread } from './threadPages';

export const UPDATE_THREAD_MUTATION_KEY = ['updateThread'];

/** The variables of the mutation. `thread` is the state that the user saw before `update`. */
export interface ThreadChange {
  thread: Thread;
  update: ThreadUpdate;
}

const MAX_SERVER_ERROR_RETRY_COUNT = 2;

/** Predicts the result of `PATCH /threads/{id}`. */
export function applyThreadUpdate<T extends Thread>(thread: T, update: ThreadUpdate): T {
  const { lastSeenMessageId = thread.lastMessageId, ...fields } = update;
  const { status, snoozeUntil, isRead, followUpState } = thread;
  const hasNewerMessage = lastSeenMessageId !== thread.lastMessageId;
  const merged = {
    ...thread,
    ...fields,
    ...(hasNewerMessage && { status, snoozeUntil, isRead, followUpState }),
  };

  return {
    ...merged,
    snoozeUntil: merged.status === 'snoozed' ? merged.snoozeUntil : undefined,
    assigneeUserId: merged.assigneeUserId ?? undefined,
    followUpSnoozeUntil: merged.followUpSnoozeUntil ?? undefined,
    isCategoryManual: thread.isCategoryManual || update.category !== undefined,
    isPriorityManual: thread.isPriorityManual || update.priority !== undefined,
  };
}

function storeUpdatedThread(queryClient: QueryClient, before: Thread, after: Thread): void {
  const context: FilterContext = {
    userId: queryClient.getQueryData<User>(queryKeys.currentUser)?.id,
    mailboxes: queryClient.getQueryData<Mailbox[]>(queryKeys.mailboxes),
  };

  for (const [queryKey] of queryClient.getQueriesData({ queryKey: queryKeys.threadLists })) {
    const filter = queryKey[1] as ListThreadsParams;
    queryClient.setQueryData<InfiniteData<ThreadList>>(
      queryKey,
      (list) => list && { ...list, pages: reconcileThread(list.pages, after, filter, context) },
    );
  }
  for (const [queryKey] of queryClient.getQueriesData({ queryKey: queryKeys.allThreadCounts })) {
    const filter = queryKey[1] as GetThreadCountsParams;
    queryClient.setQueryData<ThreadCounts>(
      queryKey,
      (counts) => counts && adjustCounts(counts, { before, after }, filter, context),
    );
  }
  queryClient.setQueryData<ThreadDetail>(
    queryKeys.thread(before.id),
    (detail) =>
      detail && {
        ...after,
        // lastMessageId must keep naming a cached message: the next update sends it as seen.
        lastMessageId: detail.lastMessageId,
        messages: detail.messages,
        canUnsubscribe: detail.canUnsubscribe,
      },
  );
  void queryClient.invalidateQueries({ queryKey: queryKeys.thread(before.id) });
}

function invalidateLists(queryClient: QueryClient, fetchStatus?: FetchStatus): void {
  for (const queryKey of [queryKeys.threadLists, queryKeys.allThreadCounts]) {
    void queryClient.invalidateQueries({ queryKey, fetchStatus });
  }
}

async function sendThreadChange(queryClient: QueryClient, change: ThreadChange): Promise<Thread> {
  // Sign-out clears the cache but does not stop a retry, which would use the next user's token.
  const isQueued = queryClient.isMutating({ predicate: ({ state }) => state.variables === change });
  if (!isQueued) throw new Error(`The update of thread ${change.thread.id} outlived its session`);
  return updateThread(change.thread.id, change.update);
}

/**
 * Updates are sent one at a time, in order, and wait while the server is out of reach, also across
 * a restart. The query cache holds confirmed state only. Hooks apply the pending updates on top of
 * it when they read, so a refetch cannot undo one, and a failed one needs no rollback.
 */
export function registerThreadMutationDefaults(queryClient: QueryClient): void {
  queryClient.setMutationDefaults(UPDATE_THREAD_MUTATION_KEY, {
    mutationFn: (change: ThreadChange) => sendThreadChange(queryClient, change),
    networkMode: 'online',
    scope: { id: 'updateThread' },
    retry: (failureCount, error) =>
      isConnectionError(error) ||
      (isTemporaryError(error) && failureCount < MAX_SERVER_ERROR_RETRY_COUNT),
    onSuccess: (updatedThread, { thread }) =>
      storeUpdatedThread(queryClient, thread, updatedThread),
    onSettled: () => {
      // Until the last update, only requests in flight restart: their responses may predate it.
      const isLast = queryClient.isMutating({ mutationKey: UPDATE_THREAD_MUTATION_KEY }) === 1;
      invalidateLists(queryClient, isLast ? undefined : 'fetching');
    },
  });
}

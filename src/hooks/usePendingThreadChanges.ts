import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import type { Thread } from '@/services/api/endpoints/api.schemas';
import { createPendingChangeStore } from '@/services/threads/pendingChangeStore';
import { applyThreadUpdate, type ThreadChange } from '@/services/threads/threadMutation';

/** The changes that the server has not confirmed yet, oldest first. */
export function usePendingThreadChanges(): ThreadChange[] {
  const mutationCache = useQueryClient().getMutationCache();
  const store = useMemo(() => createPendingChangeStore(mutationCache), [mutationCache]);
  return useSyncExternalStore(store.subscribe, store.getChanges);
}

/** Returns `thread` with its pending changes applied. */
export function useOptimisticThread<T extends Thread>(thread: T): T {
  const changes = usePendingThreadChanges();

  return useMemo(
    () =>
      changes
        .filter((change) => change.thread.id === thread.id)
        .reduce((current, { update }) => applyThreadUpdate(current, update), thread),
    [changes, thread],
  );
}

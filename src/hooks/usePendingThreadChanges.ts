import { useMutationState } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Thread } from '@/services/api/endpoints/api.schemas';
import {
  applyThreadUpdate,
  UPDATE_THREAD_MUTATION_KEY,
  type ThreadChange,
} from '@/services/threads/threadMutation';

/** The changes that the server has not confirmed yet, oldest first. */
export function usePendingThreadChanges(): ThreadChange[] {
  return useMutationState({
    filters: { mutationKey: UPDATE_THREAD_MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as ThreadChange,
  });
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

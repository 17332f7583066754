import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Thread, TriageState } from '@/services/api/endpoints/api.schemas';
import { requestTriage } from '@/services/api/endpoints/triage';
import { queryKeys } from '@/services/query/queryKeys';

/** Requests the triage of a deferred thread. `triageState` includes the state of that request. */
export function useTriageRequest(thread: Thread, isOnline: boolean) {
  const queryClient = useQueryClient();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => requestTriage(thread.id),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.thread(thread.id) }),
  });
  const isDeferred = thread.triageState === 'deferred';

  useEffect(() => {
    if (isDeferred && isOnline) mutate();
  }, [isDeferred, isOnline, mutate]);

  function getTriageState(): Exclude<TriageState, 'deferred'> {
    if (isPending) return 'pending';
    if (thread.triageState === 'deferred') return isError ? 'failed' : 'pending';
    return thread.triageState;
  }

  return { triageState: getTriageState(), retryTriage: () => mutate() };
}

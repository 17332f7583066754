import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Thread, ThreadUpdate } from '@/services/api/endpoints/api.schemas';
import { UPDATE_THREAD_MUTATION_KEY, type ThreadChange } from '@/services/threads/threadMutation';

/** Returns the function that changes a thread: at once on screen, and on the server when reachable. */
export function useUpdateThread(): (thread: Thread, update: ThreadUpdate) => void {
  const { mutate } = useMutation<Thread, Error, ThreadChange>({
    mutationKey: UPDATE_THREAD_MUTATION_KEY,
  });

  return useCallback(
    (thread, update) => {
      // Pending changes are persisted, so the bodies of a ThreadDetail are left out.
      const threadWithoutMessages = { ...thread, messages: undefined };
      mutate({
        thread: threadWithoutMessages,
        update: { lastSeenMessageId: thread.lastMessageId, ...update },
      });
    },
    [mutate],
  );
}

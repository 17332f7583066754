import { matchMutation, useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/design-system';
import { describeError } from '@/i18n/describeError';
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

/** Reports each rejected thread update, including one restored after a restart. Mount it once. */
export function useThreadUpdateErrorToast(): void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const mutationCache = useQueryClient().getMutationCache();

  useEffect(
    () =>
      mutationCache.subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'error') return;
        if (!matchMutation({ mutationKey: UPDATE_THREAD_MUTATION_KEY }, event.mutation)) return;
        const cause = describeError(t, event.action.error);
        showToast({ tone: 'error', message: t('inbox.updateFailed', { cause }) });
      }),
    [mutationCache, showToast, t],
  );
}

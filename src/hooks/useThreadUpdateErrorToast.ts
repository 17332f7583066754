import { matchMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/design-system';
import { describeError } from '@/i18n/describeError';
import { UPDATE_THREAD_MUTATION_KEY } from '@/services/threads/threadMutation';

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

import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutbox } from '@/contexts/OutboxContext';
import { useToast } from '@/design-system';
import { navigationRef } from '@/navigation/navigationRef';
import type { SendOutcome } from '@/services/outbox';
import { queryKeys } from '@/services/query/queryKeys';

const FAILURE_TOAST_DURATION_MS = 10_000;

/** An open thread shows the failure on the draft's card, whose buttons a toast would cover. */
function isThreadOpen(threadId: string | undefined): boolean {
  const route = navigationRef.getCurrentRoute();
  return route?.name === 'Thread' && route.params.threadId === threadId;
}

/** Tells the user how each send ended, on whichever screen they are. */
export function useSendOutcomeToasts(): void {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const queryClient = useQueryClient();
  const { showToast } = useToast();

  const reportOutcome = useEffectEvent(({ type, draft: { content, failure } }: SendOutcome) => {
    if (type === 'failed') {
      if (isThreadOpen(content.threadId)) return;
      showToast({
        tone: 'error',
        message: t(
          failure?.code === 'alreadyAnswered' ? 'errors.alreadyAnswered' : 'drafts.failedToast',
        ),
        action: { label: t('drafts.view'), onPress: () => navigationRef.navigate('Drafts') },
        durationMs: FAILURE_TOAST_DURATION_MS,
      });
      return;
    }
    if (content.threadId) {
      void queryClient.invalidateQueries({ queryKey: queryKeys.thread(content.threadId) });
    }
    // This toast must not replace another email's Undo or failure.
    const isAnotherUnsent = outbox
      .getDrafts()
      .some(({ state }) => state === 'queued' || state === 'failed');
    if (!isAnotherUnsent) showToast({ message: t('drafts.sentToast'), durationMs: 2000 });
  });

  useEffect(() => outbox.subscribeToOutcomes((outcome) => reportOutcome(outcome)), [outbox]);
}

import { StackActions } from '@react-navigation/native';

import { useOutbox } from '@/contexts/OutboxContext';
import { navigationRef } from '@/navigation/navigationRef';
import type { DraftContent } from '@/services/outbox';

import { useErrorToast } from './useErrorToast';

/** Pushes a Composer, also above another one, which `navigate` would reuse. */
export function openDraftInComposer(draftId: string): void {
  navigationRef.dispatch(StackActions.push('Composer', { mode: 'draft', draftId }));
}

/** Each action reports its own failure, and still works from a toast after its screen has closed. */
export function useDraftActions() {
  const outbox = useOutbox();
  const showErrorToast = useErrorToast();

  async function reopenInComposer(draftId: string, changes?: Partial<DraftContent>) {
    await outbox.reopenDraft(draftId);
    const draft = outbox.findDraft(draftId);
    if (draft && changes) await outbox.saveDraft(draftId, { ...draft.content, ...changes });
    openDraftInComposer(draftId);
  }

  return {
    editDraft: (draftId: string, changes?: Partial<DraftContent>) =>
      void reopenInComposer(draftId, changes).catch(showErrorToast),
    retryDraft: (draftId: string) => void outbox.retryDraft(draftId).catch(showErrorToast),
    discardDraft: (draftId: string) => void outbox.discardDraft(draftId).catch(showErrorToast),
  };
}

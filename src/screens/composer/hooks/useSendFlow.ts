import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutbox } from '@/contexts/OutboxContext';
import { useToast } from '@/design-system';
import { useIsConnected } from '@/hooks/useConnectionStatus';
import { useDraftActions } from '@/hooks/useDraftActions';
import { useMailboxes } from '@/hooks/useMailboxes';
import { usePendingSendText } from '@/hooks/usePendingSendText';
import { findRecipientProblem } from '@/services/composition/sendChecks';
import { UNDO_SEND_DURATION_MS, type DraftContent } from '@/services/outbox';

import type { ComposerForm } from './useComposerForm';

/** Validates the draft, asks for confirmation when it has warnings, queues it and closes the screen. */
export function useSendFlow(draftId: string, form: ComposerForm, hasWarnings: boolean) {
  const { content, commitRecipientTexts } = form;
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { data: mailboxes } = useMailboxes();
  const queueDraft = useQueueDraft(draftId, content);
  const [unconfirmedSend, setUnconfirmedSend] = useState<{ sendAt?: Date }>();

  function describeProblem(): string | undefined {
    const mailbox = mailboxes?.find(({ id }) => id === content.mailboxId);
    if (mailboxes && !mailbox) return t('composer.chooseMailbox');
    if (mailbox && !mailbox.canSend) return t('errors.smtpDisabled');
    const problem = findRecipientProblem(content);
    return problem && t(`errors.${problem}`);
  }

  /** Shows the first problem, if any, and reports whether the draft can be sent. */
  function validateDraft(): boolean {
    commitRecipientTexts();
    const message = describeProblem();
    if (message) showToast({ tone: 'error', message });
    return !message;
  }

  function requestSend(sendAt?: Date) {
    if (!validateDraft()) return;
    if (hasWarnings) setUnconfirmedSend({ sendAt });
    else void queueDraft(sendAt);
  }

  function confirmSend() {
    setUnconfirmedSend(undefined);
    void queueDraft(unconfirmedSend?.sendAt);
  }

  return {
    validateDraft,
    requestSend,
    isConfirming: !!unconfirmedSend,
    confirmSend,
    cancelSend: () => setUnconfirmedSend(undefined),
  };
}

function useQueueDraft(draftId: string, content: DraftContent) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outbox = useOutbox();
  const { showToast } = useToast();
  const { editDraft } = useDraftActions();
  const describePendingSend = usePendingSendText();
  const needsConnection = !useIsConnected();
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isQueued = useRef(false);

  return async (sendAt?: Date) => {
    if (isQueued.current) return;
    isQueued.current = true;
    try {
      await outbox.saveDraft(draftId, content);
      await outbox.sendDraft(draftId, sendAt);
    } catch {
      isQueued.current = false;
      showToast({ tone: 'error', message: t('composer.notSaved') });
      return;
    }
    if (navigation.isFocused()) navigation.goBack();
    showToast({
      message: describePendingSend({ sendAt, needsConnection }) ?? t('drafts.status.sending'),
      action: { label: t('common.undo'), onPress: () => editDraft(draftId) },
      durationMs: UNDO_SEND_DURATION_MS,
    });
  };
}

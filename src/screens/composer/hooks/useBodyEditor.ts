import { useTranslation } from 'react-i18next';

import { useToast } from '@/design-system';
import { useMailbox } from '@/hooks/useMailboxes';
import type { Suggestion } from '@/services/api/endpoints/api.schemas';
import { getSuggestionFields } from '@/services/composition/newContent';
import { removeSignature } from '@/services/composition/signature';

import type { ComposerForm } from './useComposerForm';
import { useTypingAnnouncer } from './useTypingAnnouncer';

// At 3 bytes a character, this stays below the API's limit of 1 MB for a JSON body.
const MAX_BODY_LENGTH = 300_000;

export function useBodyEditor({ fields, updateFields }: ComposerForm, teamThreadId?: string) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const mailbox = useMailbox(fields.mailboxId);
  const announceTyping = useTypingAnnouncer(fields.kind === 'reply' ? teamThreadId : undefined);

  function changeBody(body: string) {
    if (body.length > Math.max(MAX_BODY_LENGTH, fields.body.length)) {
      showToast({ tone: 'error', message: t('errors.requestTooLarge') });
      return;
    }
    updateFields({ body });
    announceTyping();
  }

  function applySuggestion(suggestion: Suggestion) {
    const { origin, body, unverifiedDetails, unansweredQuestions } = fields;
    updateFields(getSuggestionFields(suggestion, mailbox));
    announceTyping();
    if (!removeSignature(body, mailbox).trim()) return;
    showToast({
      tone: 'info',
      message: t('composer.bodyReplaced'),
      action: {
        label: t('common.undo'),
        onPress: () => updateFields({ origin, body, unverifiedDetails, unansweredQuestions }),
      },
    });
  }

  return { changeBody, applySuggestion };
}

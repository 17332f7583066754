import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOutbox } from '@/contexts/OutboxContext';
import type { IconName } from '@/design-system';
import { useDraftActions } from '@/hooks/useDraftActions';
import type { Mailbox, Message } from '@/services/api/endpoints/api.schemas';
import { listOtherRecipients } from '@/services/composition/replyRecipients';
import { findResponseDraft, type ResponseMode } from '@/services/composition/responseContent';

/** Returns button props. `replyAll` is undefined when it would reach nobody else. */
export function useReplyActions(
  threadId: string,
  message: Message | undefined,
  mailbox: Mailbox | undefined,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outbox = useOutbox();
  const { editDraft } = useDraftActions();
  const canReplyAll = message && mailbox && listOtherRecipients(message, mailbox).length > 0;

  function openComposer(mode: ResponseMode) {
    const draft =
      message && mailbox && findResponseDraft(outbox.getDrafts(), mode, message, mailbox);
    if (draft) editDraft(draft.id);
    else navigation.navigate('Composer', { mode, threadId, messageId: message?.id });
  }

  const buildAction = (mode: ResponseMode, icon: IconName) => ({
    icon,
    label: t(`thread.${mode}`),
    onPress: () => openComposer(mode),
  });

  return {
    reply: buildAction('reply', 'corner-up-left'),
    replyAll: canReplyAll ? buildAction('replyAll', 'users') : undefined,
    // The server refuses to forward a message whose body it has not stored in full.
    forward: { ...buildAction('forward', 'corner-up-right'), disabled: !!message?.notice },
  };
}

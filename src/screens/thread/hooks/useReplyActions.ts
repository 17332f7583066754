import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/design-system';
import type { Mailbox, Message } from '@/services/api/endpoints/api.schemas';
import type { ResponseMode } from '@/services/composition/responseContent';

import { canReplyAll } from '../utils/participants';

/** Returns button props. `replyAll` is undefined when it would reach nobody else. */
export function useReplyActions(
  threadId: string,
  message: Message | undefined,
  mailbox: Mailbox | undefined,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const buildAction = (mode: ResponseMode, icon: IconName) => ({
    icon,
    label: t(`thread.${mode}`),
    onPress: () => navigation.navigate('Composer', { mode, threadId, messageId: message?.id }),
  });

  return {
    reply: buildAction('reply', 'corner-up-left'),
    replyAll:
      message && canReplyAll(message, mailbox) ? buildAction('replyAll', 'users') : undefined,
    // The server refuses to forward a message whose body it has not stored in full.
    forward: { ...buildAction('forward', 'corner-up-right'), disabled: !!message?.notice },
  };
}

import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useIsConnected } from '@/hooks/useConnectionStatus';
import { useMailboxes } from '@/hooks/useMailboxes';
import { usePendingSendText } from '@/hooks/usePendingSendText';
import { describeErrorCode } from '@/i18n/describeError';
import type { LocalDraft, SendFailure } from '@/services/outbox';

/** Says why a draft failed or when it will leave. Undefined when its status says it all. */
export function useDraftNote({ state, sendAt, failure, content }: LocalDraft): string | undefined {
  const { t } = useTranslation();
  const describePendingSend = usePendingSendText();
  const needsConnection = !useIsConnected() && state !== 'submitted';
  const isMailboxRemoved = useMailboxes().data?.every(({ id }) => id !== content.mailboxId);

  if (state === 'editing') return undefined;
  if (state === 'failed' && failure?.code === 'notFound' && isMailboxRemoved)
    return t('composer.cannotSend');
  if (state === 'failed') return failure && describeFailure(t, failure);
  return describePendingSend({ sendAt, needsConnection });
}

function describeFailure(t: TFunction, { code, rejectedRecipients = [] }: SendFailure): string {
  return rejectedRecipients.length > 0
    ? t('drafts.rejectedRecipients', { addresses: rejectedRecipients.join(', ') })
    : describeErrorCode(t, code);
}

import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useConnectionStatus } from '@/hooks/useConnectionStatus';
import { describeErrorCode } from '@/i18n/describeError';
import { useFormatters } from '@/i18n/useFormatters';
import type { LocalDraft, SendFailure } from '@/services/outbox';

/** Says why a draft failed or when it will leave. Undefined when its status says it all. */
export function useDraftNote({ state, sendAt, failure }: LocalDraft): string | undefined {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const isWaiting = useConnectionStatus() !== 'online' && state !== 'submitted';

  if (state === 'editing') return undefined;
  if (state === 'failed') return failure && describeFailure(t, failure);
  if (!sendAt) return isWaiting ? t('drafts.waitingForConnection') : undefined;
  const time = formatFullDate(sendAt);
  return isWaiting
    ? t('drafts.scheduleWaitingForConnection', { time })
    : t('drafts.sendsAt', { time });
}

function describeFailure(t: TFunction, { code, rejectedRecipients = [] }: SendFailure): string {
  return rejectedRecipients.length > 0
    ? t('drafts.rejectedRecipients', { addresses: rejectedRecipients.join(', ') })
    : describeErrorCode(t, code);
}

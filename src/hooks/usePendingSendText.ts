import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/useFormatters';

interface PendingSend {
  sendAt: Date | string | undefined;
  needsConnection: boolean;
}

/** Returns a function that says when an email will be sent, or undefined for an immediate send. */
export function usePendingSendText(): (pendingSend: PendingSend) => string | undefined {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();

  return ({ sendAt, needsConnection }) => {
    if (!sendAt) return needsConnection ? t('drafts.waitingForConnection') : undefined;
    const time = formatFullDate(sendAt);
    return needsConnection
      ? t('drafts.scheduleWaitingForConnection', { time })
      : t('drafts.sendsAt', { time });
  };
}

import { useTranslation } from 'react-i18next';

import { Banner } from '@/design-system';
import { useMailboxes } from '@/hooks/useMailboxes';
import { useReconnectMailbox } from '@/hooks/useReconnectMailbox';
import { describeErrorCode } from '@/i18n/describeError';
import { useFormatters } from '@/i18n/useFormatters';
import type { Mailbox } from '@/services/api/endpoints/api.schemas';
import { getStaleSyncTime } from '@/utils/mailboxRules';

interface MailboxAlertProps {
  mailbox: Mailbox;
  /** Adds the mailbox's name and its stale time, for use away from its card. */
  showLabel?: boolean;
}

/** Says why a mailbox does not sync, with Reconnect where that helps. Nothing for a healthy one. */
export function MailboxAlert({ mailbox, showLabel = false }: MailboxAlertProps) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const reconnectMailbox = useReconnectMailbox();
  // Measured from the list's fetch, so that an old cached list raises no alert at startup.
  const staleTime = getStaleSyncTime(mailbox, new Date(useMailboxes().dataUpdatedAt));
  const staleText = staleTime && t('accounts.lastSynced', { time: formatRelativeTime(staleTime) });
  const message = showLabel ? [mailbox.address, staleText].filter(Boolean).join(' · ') : undefined;

  if (mailbox.syncState === 'authError') {
    const action = { label: t('accounts.reconnect'), onPress: () => reconnectMailbox(mailbox) };
    // A shared mailbox also loses its sign-in when the member who connected it leaves.
    const cause = mailbox.teamId ? t('errors.reconnectRequired') : t('accounts.signInExpired');
    return (
      <Banner
        variant="danger"
        icon="alert-circle"
        title={mailbox.canManage ? cause : t('accounts.askAdmin')}
        message={message}
        action={mailbox.canManage ? action : undefined}
      />
    );
  }
  if (mailbox.syncState === 'error') {
    const cause = describeErrorCode(t, mailbox.syncErrorCode ?? 'internal');
    return <Banner icon="refresh-cw" title={t('accounts.retrying')} message={message ?? cause} />;
  }
  if (showLabel && staleText) {
    return <Banner icon="clock" title={staleText} message={mailbox.address} />;
  }
  return null;
}

import { useTranslation } from 'react-i18next';

import { Banner } from '@/design-system';
import { useMailboxes } from '@/hooks/useMailboxes';

interface DisconnectionWarningsProps {
  userId: string | undefined;
  /** Absent means every team. */
  teamId?: string;
}

/** Names each shared mailbox that loses its credentials when the user leaves. */
export function DisconnectionWarnings({ userId, teamId }: DisconnectionWarningsProps) {
  const { t } = useTranslation();
  const { data: mailboxes = [] } = useMailboxes();

  return mailboxes
    .filter((mailbox) => mailbox.teamId && (!teamId || mailbox.teamId === teamId))
    .filter(({ connectedByUserId }) => userId && connectedByUserId === userId)
    .map(({ id, address }) => (
      <Banner key={id} icon="alert-triangle" title={t('accounts.stopsSyncing', { address })} />
    ));
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ConfirmDialog, ListRow } from '@/design-system';
import { useDrafts } from '@/hooks/useDrafts';
import type { Mailbox } from '@/services/api/endpoints/api.schemas';

import { useRemoveMailbox } from '../hooks/useMailboxMutations';

export function RemoveMailboxRow({ mailbox }: { mailbox: Mailbox }) {
  const { t } = useTranslation();
  const removal = useRemoveMailbox(mailbox.id);
  const hasUnsentMail = useDrafts().some(
    ({ state, content }) => state !== 'editing' && content.mailboxId === mailbox.id,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);

  return (
    <>
      <ListRow
        destructive
        icon="trash-2"
        title={t('accounts.settings.remove')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        icon="trash-2"
        title={t('accounts.settings.removeTitle', { address: mailbox.address })}
        message={
          mailbox.teamId
            ? t('accounts.settings.removeSharedMessage')
            : t('accounts.settings.removeMessage')
        }
        confirmLabel={t('common.remove')}
        loading={removal.isPending}
        onConfirm={() => removal.mutate(undefined, { onError: closeDialog })}
        onClose={closeDialog}
      >
        {hasUnsentMail && <Banner icon="clock" title={t('accounts.settings.removeUnsent')} />}
      </ConfirmDialog>
    </>
  );
}

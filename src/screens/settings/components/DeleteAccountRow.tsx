import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DisconnectionWarnings } from '@/components/DisconnectionWarnings';
import { useUserId } from '@/contexts/SessionContext';
import { ConfirmDialog, ListRow } from '@/design-system';
import { useCountdown } from '@/hooks/useCountdown';

import { useDeleteAccount } from '../hooks/useDeleteAccount';

// Both confirm buttons are in the same position, so a double tap must not press the second.
const CONFIRM_DELAY_MS = 800;

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const userId = useUserId();
  const [confirmation, setConfirmation] = useState<'first' | 'final'>();
  const closeDialog = () => setConfirmation(undefined);

  return (
    <>
      <ListRow
        destructive
        icon="trash-2"
        title={t('settings.deletion.action')}
        trailing={null}
        onPress={() => setConfirmation('first')}
      />
      <ConfirmDialog
        destructive
        visible={confirmation === 'first'}
        icon="trash-2"
        title={t('settings.deletion.title')}
        message={t('settings.privacy.text.deletion')}
        confirmLabel={t('common.continue')}
        onConfirm={() => setConfirmation('final')}
        onClose={closeDialog}
      >
        <DisconnectionWarnings userId={userId} />
      </ConfirmDialog>
      {confirmation === 'final' && <FinalDialog onClose={closeDialog} />}
    </>
  );
}

function FinalDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const deletion = useDeleteAccount();
  const [enableTime] = useState(() => Date.now() + CONFIRM_DELAY_MS);
  const remainingSeconds = useCountdown(enableTime);

  return (
    <ConfirmDialog
      destructive
      visible
      icon="alert-triangle"
      title={t('settings.deletion.finalTitle')}
      message={t('settings.deletion.finalMessage')}
      confirmLabel={t('settings.deletion.confirm')}
      isConfirmDisabled={remainingSeconds > 0}
      loading={deletion.isPending}
      onConfirm={() => deletion.mutate(undefined, { onError: onClose })}
      onClose={onClose}
    />
  );
}

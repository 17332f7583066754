import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListRow } from '@/design-system';

import { useDeleteAccount } from '../hooks/useDeleteAccount';

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const deletion = useDeleteAccount();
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
      />
      <ConfirmDialog
        destructive
        visible={confirmation === 'final'}
        icon="alert-triangle"
        title={t('settings.deletion.finalTitle')}
        message={t('settings.deletion.finalMessage')}
        confirmLabel={t('settings.deletion.confirm')}
        loading={deletion.isPending}
        onConfirm={() => deletion.mutate(undefined, { onError: closeDialog })}
        onClose={closeDialog}
      />
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ConfirmDialog, ListRow } from '@/design-system';
import { useUnsentMail } from '@/hooks/useUnsentMail';

import { useSignOut } from '../hooks/useSignOut';

export function SignOutRow() {
  const { t } = useTranslation();
  const { unsentCount } = useUnsentMail();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="log-out"
        tint="gray"
        title={t('settings.signOut.action')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive={unsentCount > 0}
        icon="log-out"
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.action')}
        loading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onClose={() => setIsConfirming(false)}
      >
        {unsentCount > 0 && (
          <Banner
            variant="danger"
            icon="alert-triangle"
            title={t('settings.signOut.unsent', { count: unsentCount })}
          />
        )}
      </ConfirmDialog>
    </>
  );
}

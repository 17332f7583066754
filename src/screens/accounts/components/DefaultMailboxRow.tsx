import { useTranslation } from 'react-i18next';

import { Icon, ListRow } from '@/design-system';
import { useDefaultMailbox } from '@/hooks/useDefaultMailbox';
import { useUpdateUser } from '@/hooks/useUpdateUser';

export function DefaultMailboxRow({ mailboxId }: { mailboxId: string }) {
  const { t } = useTranslation();
  const isDefault = useDefaultMailbox()?.id === mailboxId;
  const updateUser = useUpdateUser();

  return (
    <ListRow
      icon="send"
      tint="green"
      title={isDefault ? t('accounts.settings.isDefault') : t('accounts.settings.makeDefault')}
      subtitle={t('accounts.settings.defaultHint')}
      trailing={isDefault ? <Icon name="check" tone="accent" /> : null}
      onPress={isDefault ? undefined : () => updateUser({ defaultMailboxId: mailboxId })}
    />
  );
}

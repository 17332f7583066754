import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { MailboxCard } from '@/components/MailboxCard';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Banner, ScrollTemplate } from '@/design-system';
import { useMailbox, useMailboxes } from '@/hooks/useMailboxes';
import type { RootScreenProps } from '@/navigation/routes';

import { DefaultMailboxRow } from './components/DefaultMailboxRow';
import { MailboxEditor } from './components/MailboxEditor';

export function MailboxSettingsScreen({ navigation, route }: RootScreenProps<'MailboxSettings'>) {
  const { t } = useTranslation();
  const mailboxesQuery = useMailboxes();
  const mailbox = useMailbox(route.params.mailboxId);
  const isFocused = useIsFocused();
  const isRemoved = mailboxesQuery.data !== undefined && !mailbox;

  useEffect(() => {
    if (isRemoved && isFocused) navigation.goBack();
  }, [isRemoved, isFocused, navigation]);

  if (mailbox?.canManage) return <MailboxEditor key={mailbox.id} mailbox={mailbox} />;
  return (
    <ScrollTemplate title={mailbox?.label} onBack={navigation.goBack}>
      <QueryBoundary query={mailboxesQuery}>
        {() =>
          mailbox && (
            <>
              <MailboxCard mailbox={mailbox} isPressable={false} />
              <DefaultMailboxRow mailboxId={mailbox.id} />
              <Banner icon="users" title={t('accounts.settings.managedByAdmins')} />
            </>
          )
        }
      </QueryBoundary>
    </ScrollTemplate>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddMailboxRows } from '@/components/AddMailboxRows';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Button, Dock, ScrollTemplate, SectionHeader, Text } from '@/design-system';
import { useConnectionStatus } from '@/hooks/useConnectionStatus';
import { useMailboxes } from '@/hooks/useMailboxes';
import type { RootScreenProps } from '@/navigation/routes';
import { filterByOwner, MAX_MAILBOX_COUNT } from '@/utils/mailboxRules';

import { FirstMailboxIntro } from './components/FirstMailboxIntro';
import { MailboxSection } from './components/MailboxSection';

export function AccountsScreen({ navigation }: RootScreenProps<'Accounts'>) {
  const { t } = useTranslation();
  const connectionStatus = useConnectionStatus();
  const mailboxesQuery = useMailboxes();
  const ownMailboxes = filterByOwner(mailboxesQuery.data ?? []);
  const [wasEmpty] = useState(mailboxesQuery.data?.length === 0);

  return (
    <ScrollTemplate
      title={t('accounts.title')}
      subtitle={
        connectionStatus === 'online' ? undefined : t(`inbox.connection.${connectionStatus}`)
      }
      onBack={navigation.goBack}
      trailing={
        ownMailboxes.length > 0 && (
          <Text variant="caption" tone="secondary">
            {t('common.fraction', { value: ownMailboxes.length, total: MAX_MAILBOX_COUNT })}
          </Text>
        )
      }
      footer={
        wasEmpty &&
        !!mailboxesQuery.data?.length && (
          <Dock>
            <Button
              label={t('inbox.goToInbox')}
              endIcon="arrow-right"
              onPress={() => navigation.popTo('Tabs', { screen: 'Inbox' })}
              style={styles.inboxButton}
            />
          </Dock>
        )
      }
    >
      <QueryBoundary query={mailboxesQuery}>
        {(mailboxes) => (
          <>
            {mailboxes.length === 0 && (
              <FirstMailboxIntro onOpenTeam={() => navigation.popTo('Tabs', { screen: 'Team' })} />
            )}
            <MailboxSection title={t('accounts.ownSection')} mailboxes={ownMailboxes} />
            <MailboxSection
              title={t('accounts.sharedSection')}
              mailboxes={mailboxes.filter((mailbox) => mailbox.teamId)}
            />
            <SectionHeader title={t('accounts.addMailbox')} />
            <AddMailboxRows />
          </>
        )}
      </QueryBoundary>
    </ScrollTemplate>
  );
}

const styles = StyleSheet.create({
  inboxButton: { flex: 1 },
});

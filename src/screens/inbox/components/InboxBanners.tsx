import { StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '@/components/ConnectionBanner';
import { MailboxAlert } from '@/components/MailboxAlert';
import { NotificationPrompt } from '@/components/NotificationPrompt';
import { OutboxBanner } from '@/components/OutboxBanner';
import { spacing } from '@/design-system';
import { useConnectionStatus } from '@/hooks/useConnectionStatus';
import { useMailboxes } from '@/hooks/useMailboxes';

import { isFirstSyncRunning, SyncProgressBanner } from './SyncProgressBanner';

export function InboxBanners() {
  const mailboxes = useMailboxes().data ?? [];
  // Without a connection, the cached sync states are out of date, and every mailbox looks stale.
  const isOnline = useConnectionStatus() === 'online';

  return (
    <View style={styles.banners}>
      <View style={styles.connection}>
        <ConnectionBanner />
      </View>
      <OutboxBanner />
      {isOnline &&
        mailboxes.map((mailbox) =>
          isFirstSyncRunning(mailbox) ? (
            <SyncProgressBanner key={mailbox.id} mailbox={mailbox} />
          ) : (
            <MailboxAlert key={mailbox.id} mailbox={mailbox} showLabel />
          ),
        )}
      {isOnline && <NotificationPrompt />}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  // This view exists even when empty, so the gap also precedes the first visible banner.
  connection: { marginHorizontal: -spacing.gutter },
});

import { StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '@/components/ConnectionBanner';
import { spacing } from '@/design-system';
import { useMailboxes } from '@/hooks/useMailboxes';

import { isFirstSyncRunning, SyncProgressBanner } from './SyncProgressBanner';

export function InboxBanners() {
  const mailboxes = useMailboxes().data ?? [];

  return (
    <View style={styles.banners}>
      <View style={styles.connection}>
        <ConnectionBanner />
      </View>
      {mailboxes.filter(isFirstSyncRunning).map((mailbox) => (
        <SyncProgressBanner key={mailbox.id} mailbox={mailbox} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  // This view exists even when empty, so the gap also precedes the first visible banner.
  connection: { marginHorizontal: -spacing.gutter },
});

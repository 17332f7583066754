import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '@/components/ConnectionBanner';
import { MailboxAlert } from '@/components/MailboxAlert';
import { NotificationPrompt } from '@/components/NotificationPrompt';
import { OutboxBanner } from '@/components/OutboxBanner';
import { spacing } from '@/design-system';
import { useIsConnected } from '@/hooks/useConnectionStatus';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useMailboxes } from '@/hooks/useMailboxes';

import { isFirstSyncRunning, SyncProgressBanner } from './SyncProgressBanner';

const MAX_CACHE_AGE_MINUTES = 30;

export const InboxBanners = memo(function InboxBanners() {
  const { data: mailboxes = [], dataUpdatedAt, isFetching } = useMailboxes();
  const isConnected = useIsConnected();
  const isCacheOld = differenceInMinutes(useCurrentTime(), dataUpdatedAt) > MAX_CACHE_AGE_MINUTES;
  // In an old cache, as after a night in the background, every mailbox looks stale.
  const showsSyncStates = isConnected && !(isCacheOld && isFetching);

  return (
    <View style={styles.banners}>
      <View style={styles.connection}>
        <ConnectionBanner />
      </View>
      <OutboxBanner />
      {showsSyncStates &&
        mailboxes.map((mailbox) =>
          isFirstSyncRunning(mailbox) ? (
            <SyncProgressBanner key={mailbox.id} mailbox={mailbox} />
          ) : (
            <MailboxAlert key={mailbox.id} mailbox={mailbox} showLabel />
          ),
        )}
      {isConnected && <NotificationPrompt />}
    </View>
  );
});

const styles = StyleSheet.create({
  banners: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  // This view exists even when empty, so the gap also precedes the first visible banner.
  connection: { marginHorizontal: -spacing.gutter },
});

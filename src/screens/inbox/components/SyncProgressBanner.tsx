import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, ProgressBar, spacing } from '@/design-system';
import { useFormatters } from '@/i18n/useFormatters';
import type { Mailbox } from '@/services/api/endpoints/api.schemas';

export function isFirstSyncRunning({ syncState }: Mailbox): boolean {
  return syncState === 'connecting' || syncState === 'syncing';
}

export function SyncProgressBanner({ mailbox }: { mailbox: Mailbox }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { syncedCount = 0, totalCount = 0 } = mailbox.syncProgress ?? {};
  const title = t('inbox.sync.title', { mailbox: mailbox.label });
  const counts = { synced: formatNumber(syncedCount), total: formatNumber(totalCount) };

  return (
    <Banner
      icon="download-cloud"
      title={title}
      message={totalCount > 0 ? t('inbox.sync.progress', counts) : undefined}
    >
      <View style={styles.progress}>
        <ProgressBar label={title} progress={totalCount > 0 ? syncedCount / totalCount : 0} />
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  progress: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});

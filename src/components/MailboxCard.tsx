import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  getAddressTint,
  ListRow,
  ProgressBar,
  radii,
  Text,
  useTheme,
  type Tint,
} from '@/design-system';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatters } from '@/i18n/useFormatters';
import type { Mailbox } from '@/services/api/endpoints/api.schemas';
import { getStaleSyncTime, isSyncError, PROVIDER_NAMES } from '@/utils/mailboxRules';

import { MailboxAlert } from './MailboxAlert';

interface MailboxCardProps {
  mailbox: Mailbox;
  /** A pressable card opens the mailbox's settings. */
  isPressable?: boolean;
}

export function MailboxCard({ mailbox, isPressable = true }: MailboxCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: mailboxId, address, syncState, syncProgress } = mailbox;

  function renderFooter() {
    if (isSyncError(syncState)) return <MailboxAlert mailbox={mailbox} />;
    if (syncState === 'syncing' && syncProgress) {
      const progress = syncProgress.syncedCount / syncProgress.totalCount;
      return <ProgressBar progress={progress} label={t('accounts.syncState.syncing')} />;
    }
    return !mailbox.canSend && <Banner icon="slash" title={t('errors.smtpDisabled')} />;
  }

  return (
    <ListRow
      icon="at-sign"
      tint={getAddressTint(address)}
      title={address}
      subtitle={<SyncStatusLine mailbox={mailbox} />}
      footer={renderFooter()}
      onPress={
        isPressable ? () => navigation.navigate('MailboxSettings', { mailboxId }) : undefined
      }
    />
  );
}

function SyncStatusLine({ mailbox }: { mailbox: Mailbox }) {
  const { colors } = useTheme();
  const { text, tint } = useSyncStatus(mailbox);
  return (
    <View style={styles.statusLine}>
      {tint && <View style={[styles.dot, { backgroundColor: colors.tints[tint].text }]} />}
      <Text variant="caption" tone="secondary" style={styles.statusText}>
        {[PROVIDER_NAMES[mailbox.provider], text].join(' · ')}
      </Text>
    </View>
  );
}

function useSyncStatus(mailbox: Mailbox): { text: string; tint?: Tint } {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const staleTime = getStaleSyncTime(mailbox, useCurrentTime());
  const { syncState, syncProgress } = mailbox;

  if (syncState === 'syncing' && syncProgress?.totalCount) {
    return { text: t('accounts.syncProgress', { ...syncProgress }), tint: 'blue' };
  }
  if (staleTime) return { text: t('accounts.lastSynced', { time: formatRelativeTime(staleTime) }) };
  if (isSyncError(syncState)) return { text: t('accounts.notSyncing') };
  return {
    text: t(`accounts.syncState.${syncState}`),
    tint: syncState === 'ok' ? 'green' : 'blue',
  };
}

const styles = StyleSheet.create({
  statusLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  statusText: { flexShrink: 1 },
});

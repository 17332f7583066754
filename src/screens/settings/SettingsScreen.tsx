import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow, ScrollTemplate, SectionHeader, spacing, SwitchRow, Text } from '@/design-system';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useMailboxes } from '@/hooks/useMailboxes';
import { useUpdateUser } from '@/hooks/useUpdateUser';
import { useActiveLocale } from '@/i18n/useActiveLocale';
import { useFormatters } from '@/i18n/useFormatters';
import type { TabScreenProps } from '@/navigation/routes';

import { AppearanceRow } from './components/AppearanceRow';
import { DeleteAccountRow } from './components/DeleteAccountRow';
import { NotificationsRow } from './components/NotificationsRow';
import { ProfileRow } from './components/ProfileRow';
import { SignOutRow } from './components/SignOutRow';
import { useSortingRules } from './hooks/useSortingRules';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { nativeName } = useActiveLocale();
  const { data: user } = useCurrentUser();
  const { data: mailboxes } = useMailboxes();
  const { data: sortingRules } = useSortingRules();
  const updateUser = useUpdateUser();
  const formatCount = (items?: unknown[]) =>
    items?.length ? formatNumber(items.length) : undefined;

  return (
    <ScrollTemplate title={t('common.tabs.settings')} contentStyle={styles.content}>
      <ProfileRow user={user} onPress={() => navigation.navigate('Profile')} />

      <SectionHeader title={t('settings.section.mail')} />
      <ListRow
        icon="at-sign"
        title={t('accounts.title')}
        value={formatCount(mailboxes)}
        onPress={() => navigation.navigate('Accounts')}
      />
      <NotificationsRow />

      <SectionHeader title={t('settings.section.ai')} />
      <SwitchRow
        icon="zap"
        title={t('settings.summaries')}
        disabled={!user}
        value={user?.summariesEnabled ?? true}
        onValueChange={(summariesEnabled) => updateUser({ summariesEnabled })}
      />
      <ListRow
        icon="feather"
        tint="pink"
        title={t('settings.tone.title')}
        value={user && (user.toneProfile ? t('settings.on') : t('settings.tone.notSet'))}
        onPress={() => navigation.navigate('Tone')}
      />
      <ListRow
        icon="sliders"
        tint="green"
        title={t('settings.rules.title')}
        value={formatCount(sortingRules)}
        onPress={() => navigation.navigate('SortingRules')}
      />

      <SectionHeader title={t('settings.section.app')} />
      <ListRow
        icon="globe"
        tint="purple"
        title={t('settings.language.title')}
        value={nativeName}
        onPress={() => navigation.navigate('Language')}
      />
      <AppearanceRow />
      <ListRow
        icon="shield"
        tint="green"
        title={t('settings.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />

      <SectionHeader title={t('settings.section.account')} />
      <SignOutRow />
      <DeleteAccountRow />
      <Text variant="caption" tone="secondary" align="center" style={styles.version}>
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </ScrollTemplate>
  );
}

const styles = StyleSheet.create({
  // The tab bar already covers the bottom safe area.
  content: { paddingBottom: spacing.lg },
  version: { marginTop: spacing.sm },
});

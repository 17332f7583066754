import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryBoundary } from '@/components/QueryBoundary';
import {
  Banner,
  ScrollTemplate,
  SectionHeader,
  spacing,
  SwitchRow,
  type IconName,
  type Tint,
} from '@/design-system';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useUpdateUser } from '@/hooks/useUpdateUser';
import type { RootScreenProps } from '@/navigation/routes';
import type { NotificationKind } from '@/services/api/endpoints/api.schemas';

const KIND_ROWS: { kind: NotificationKind; icon: IconName; tint: Tint }[] = [
  { kind: 'priorityMail', icon: 'flag', tint: 'orange' },
  { kind: 'snoozeEnded', icon: 'clock', tint: 'orange' },
  { kind: 'assigned', icon: 'user-check', tint: 'purple' },
  { kind: 'assignedThreadMessage', icon: 'mail', tint: 'blue' },
  { kind: 'mentioned', icon: 'at-sign', tint: 'green' },
  { kind: 'sendFailed', icon: 'alert-circle', tint: 'pink' },
  { kind: 'reconnectRequired', icon: 'refresh-cw', tint: 'gray' },
];

export function NotificationSettingsScreen({
  navigation,
}: RootScreenProps<'NotificationSettings'>) {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  const userQuery = useCurrentUser();
  const updateUser = useUpdateUser();
  const mutedKinds = userQuery.data?.mutedNotificationKinds ?? [];

  function setKindEnabled(kind: NotificationKind, isEnabled: boolean) {
    const otherKinds = mutedKinds.filter((mutedKind) => mutedKind !== kind);
    updateUser({ mutedNotificationKinds: isEnabled ? otherKinds : [...otherKinds, kind] });
  }

  return (
    <ScrollTemplate title={t('settings.notifications.title')} onBack={navigation.goBack}>
      {permission && permission !== 'granted' && (
        <Banner
          icon="bell-off"
          title={t('settings.notifications.blocked')}
          action={{
            label:
              permission === 'denied'
                ? t('common.openSettings')
                : t('settings.notifications.turnOn'),
            onPress: requestPermission,
          }}
          style={styles.banner}
        />
      )}
      <SectionHeader title={t('settings.notifications.section')} />
      <QueryBoundary query={userQuery}>
        {() =>
          KIND_ROWS.map(({ kind, ...rowProps }) => (
            <SwitchRow
              key={kind}
              {...rowProps}
              title={t(`settings.notifications.kind.${kind}`)}
              value={!mutedKinds.includes(kind)}
              onValueChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
            />
          ))
        }
      </QueryBoundary>
    </ScrollTemplate>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.sm },
});

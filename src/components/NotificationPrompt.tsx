import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePreferences } from '@/contexts/PreferencesContext';
import { Banner, Button } from '@/design-system';
import { useMailboxes } from '@/hooks/useMailboxes';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

/** Explains notifications once there is mail to be notified of, before the system's own prompt. */
export function NotificationPrompt() {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  const { permission, requestPermission } = useNotificationPermission();
  const hasMailbox = !!useMailboxes().data?.length;
  if (permission !== 'undetermined' || !hasMailbox) return null;
  if (preferences.hasDismissedNotificationPrompt) return null;

  return (
    <Banner
      icon="bell"
      title={t('alerts.promptTitle')}
      message={t('alerts.promptMessage')}
      onDismiss={() => updatePreferences({ hasDismissedNotificationPrompt: true })}
    >
      <Button
        compact
        label={t('alerts.turnOn')}
        onPress={() => void requestPermission()}
        style={styles.button}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: 2 },
});

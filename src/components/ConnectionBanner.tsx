import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Banner, spacing } from '@/design-system';
import { useConnectionStatus } from '@/hooks/useConnectionStatus';
import { useMailRefresh } from '@/hooks/useMailRefresh';

interface ConnectionBannerProps {
  /** Replaces "Showing saved mail." */
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** Shown above cached mail while the device is offline or the server does not answer. */
export function ConnectionBanner({ message, style }: ConnectionBannerProps) {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  const { isRefreshing, refreshMail } = useMailRefresh();
  if (status === 'online') return null;
  const isOffline = status === 'offline';

  return (
    <Banner
      icon={isOffline ? 'wifi-off' : 'cloud-off'}
      title={t(`inbox.connection.${status}`)}
      message={message ?? t('inbox.connection.showingSaved')}
      action={
        isOffline
          ? undefined
          : { label: t('common.retry'), loading: isRefreshing, onPress: refreshMail }
      }
      style={[styles.banner, style]}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginTop: spacing.sm },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/design-system';
import { useIsConnected } from '@/hooks/useConnectionStatus';
import { useUnsentMail } from '@/hooks/useUnsentMail';

/** Points to failed emails, or to those that wait for a connection. Otherwise it renders nothing. */
export function OutboxBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { failedCount, queuedCount } = useUnsentMail();
  const isConnected = useIsConnected();
  const action = { label: t('drafts.view'), onPress: () => navigation.navigate('Drafts') };

  if (failedCount > 0) {
    const title = t('drafts.failedBanner', { count: failedCount });
    return <Banner variant="danger" icon="alert-circle" title={title} action={action} />;
  }
  if (queuedCount === 0 || isConnected) return null;
  const title = t('drafts.queuedBanner', { count: queuedCount });
  return <Banner icon="send" title={title} action={action} />;
}

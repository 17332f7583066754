import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/design-system';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { NotificationKind } from '@/services/api/endpoints/api.schemas';

const KIND_COUNT = Object.keys(NotificationKind).length;

export function NotificationsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permission } = useNotificationPermission();
  const enabledCount = KIND_COUNT - (useCurrentUser().data?.mutedNotificationKinds.length ?? 0);

  function describeState() {
    if (permission !== 'granted' || enabledCount === 0) return t('settings.off');
    if (enabledCount === KIND_COUNT) return t('settings.on');
    return t('common.fraction', { value: enabledCount, total: KIND_COUNT });
  }

  return (
    <ListRow
      icon="bell"
      tint="orange"
      title={t('settings.notifications.title')}
      value={permission && describeState()}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}

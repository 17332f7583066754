import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/design-system';

export function FirstMailboxIntro() {
  const { t } = useTranslation();
  return (
    <View>
      <EmptyState
        icon="at-sign"
        title={t('accounts.emptyTitle')}
        message={t('accounts.emptyMessage')}
      />
    </View>
  );
}

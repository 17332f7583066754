import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingActionBar } from '@/design-system';

export const InboxActionBar = memo(function InboxActionBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <FloatingActionBar
      actions={[
        { icon: 'search', label: t('search.title'), onPress: () => navigation.navigate('Search') },
        {
          icon: 'edit-3',
          label: t('inbox.compose'),
          onPress: () => navigation.navigate('Composer', { mode: 'new' }),
        },
      ]}
    />
  );
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '@/design-system';

/** The button that closes every stacked screen and selects the Inbox tab. */
export function useGoToInboxAction(): ButtonAction {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return {
    icon: 'inbox',
    label: t('inbox.goToInbox'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Inbox' }, { pop: true }),
  };
}

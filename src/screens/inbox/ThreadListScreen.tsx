import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/ConnectionBanner';
import { ThreadListTemplate } from '@/components/threadList/ThreadListTemplate';
import { EmptyState } from '@/design-system';
import { useThreadList } from '@/hooks/useThreadList';
import type { RootScreenProps } from '@/navigation/routes';

export function ThreadListScreen({ navigation, route }: RootScreenProps<'ThreadList'>) {
  const { t } = useTranslation();
  const list = useThreadList(route.params.filter);

  return (
    <ThreadListTemplate
      list={list}
      title={route.params.title}
      onBack={() => navigation.goBack()}
      banners={<ConnectionBanner />}
      emptyState={
        <EmptyState
          icon="check"
          title={t('inbox.empty.title')}
          action={{
            icon: 'inbox',
            label: t('inbox.goToInbox'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Inbox' }),
          }}
        />
      }
    />
  );
}

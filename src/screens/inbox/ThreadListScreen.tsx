import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/ConnectionBanner';
import { ThreadListTemplate } from '@/components/threadList/ThreadListTemplate';
import { EmptyState } from '@/design-system';
import { useGoToInboxAction } from '@/hooks/useGoToInboxAction';
import { useThreadList } from '@/hooks/useThreadList';
import type { RootScreenProps } from '@/navigation/routes';

export function ThreadListScreen({ navigation, route }: RootScreenProps<'ThreadList'>) {
  const { t } = useTranslation();
  const goToInboxAction = useGoToInboxAction();
  const list = useThreadList(route.params.filter);

  return (
    <ThreadListTemplate
      list={list}
      title={route.params.title}
      onBack={() => navigation.goBack()}
      banners={<ConnectionBanner />}
      emptyState={
        <EmptyState icon="check" title={t('inbox.empty.title')} action={goToInboxAction} />
      }
    />
  );
}

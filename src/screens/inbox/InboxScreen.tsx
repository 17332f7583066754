import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ThreadListTemplate } from '@/components/threadList/ThreadListTemplate';
import { FloatingActionBar, useBackHandler } from '@/design-system';
import { useThreadList } from '@/hooks/useThreadList';

import { FilterButton } from './components/FilterButton';
import { InboxBanners } from './components/InboxBanners';
import { InboxEmptyState } from './components/InboxEmptyState';
import { InboxTabs } from './components/InboxTabs';
import { TabPrefetcher } from './components/TabPrefetcher';
import { useInboxFilter } from './hooks/useInboxFilter';

export function InboxScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filter = useInboxFilter();
  const list = useThreadList(filter.listParams);
  const isInboxView = filter.view === 'inbox';
  const showInboxView = () => filter.updateFilter({ view: 'inbox' });
  useBackHandler(!isInboxView, showInboxView);

  return (
    <>
      <ThreadListTemplate
        list={list}
        title={t(`inbox.views.${filter.view}`)}
        onBack={isInboxView ? undefined : showInboxView}
        trailing={<FilterButton filter={filter} />}
        subheader={isInboxView && <InboxTabs filter={filter} />}
        gradient={isInboxView && !filter.isNarrowed && list.threads?.length === 0}
        banners={<InboxBanners />}
        emptyState={<InboxEmptyState filter={filter} />}
        floatingBar={
          <FloatingActionBar
            actions={[
              {
                icon: 'search',
                label: t('search.title'),
                onPress: () => navigation.navigate('Search'),
              },
              {
                icon: 'edit-3',
                label: t('inbox.compose'),
                onPress: () => navigation.navigate('Composer', { mode: 'new' }),
              },
            ]}
          />
        }
      />
      {filter.tabs.map((tab) => (
        <TabPrefetcher key={tab} tab={tab} />
      ))}
    </>
  );
}

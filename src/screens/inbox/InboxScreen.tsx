import { useTranslation } from 'react-i18next';

import { ThreadListTemplate } from '@/components/threadList/ThreadListTemplate';
import { useBackHandler } from '@/design-system';
import { useTabReselect } from '@/hooks/useTabReselect';
import { useThreadList } from '@/hooks/useThreadList';

import { FilterButton } from './components/FilterButton';
import { InboxActionBar } from './components/InboxActionBar';
import { InboxBanners } from './components/InboxBanners';
import { InboxEmptyState } from './components/InboxEmptyState';
import { InboxTabs } from './components/InboxTabs';
import { TabPrefetcher } from './components/TabPrefetcher';
import { useInboxFilter } from './hooks/useInboxFilter';

/** Renders for each change to its threads, so the parts around the list are memoized. */
export function InboxScreen() {
  const { t } = useTranslation();
  const filter = useInboxFilter();
  const list = useThreadList(filter.listParams);
  const isInboxView = filter.view === 'inbox';
  const showInboxView = () => filter.updateFilter({ view: 'inbox' });
  useBackHandler(!isInboxView, showInboxView);
  useTabReselect(showInboxView);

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
        floatingBar={<InboxActionBar />}
      />
      {filter.tabs.map((tab) => (
        <TabPrefetcher key={tab} tab={tab} />
      ))}
    </>
  );
}

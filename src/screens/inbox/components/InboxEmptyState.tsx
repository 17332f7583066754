import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { STATUS_ICONS } from '@/components/threadList/threadMoves';
import { EmptyState, type ButtonAction } from '@/design-system';
import { useMailboxes } from '@/hooks/useMailboxes';
import { useThreadCounts } from '@/hooks/useThreadCounts';

import type { InboxFilter } from '../hooks/useInboxFilter';
import { isFirstSyncRunning } from './SyncProgressBanner';

export function InboxEmptyState({ filter }: { filter: InboxFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mailboxes = useMailboxes().data;
  const { view, updateFilter } = filter;

  if (mailboxes?.length === 0) {
    return (
      <EmptyState
        icon="at-sign"
        title={t('inbox.noMailbox.title')}
        message={t('inbox.noMailbox.message')}
        action={{
          icon: 'plus',
          label: t('inbox.noMailbox.action'),
          onPress: () => navigation.navigate('Accounts'),
        }}
      />
    );
  }
  if (filter.isNarrowed) {
    return (
      <EmptyState
        icon="filter"
        title={t('inbox.empty.title')}
        message={t('inbox.empty.filtered')}
        action={{
          icon: 'x',
          label: t('inbox.filter.clear'),
          onPress: () => updateFilter({ mailboxId: undefined, category: undefined }),
        }}
      />
    );
  }
  if (view !== 'inbox') {
    return (
      <EmptyState
        icon={view === 'sent' ? 'send' : STATUS_ICONS[view].icon}
        title={t('inbox.empty.title')}
        message={t(`inbox.empty.${view}`)}
        action={{
          icon: 'inbox',
          label: t('inbox.goToInbox'),
          onPress: () => updateFilter({ view: 'inbox' }),
        }}
      />
    );
  }
  if (mailboxes?.every(isFirstSyncRunning)) {
    return (
      <EmptyState
        icon="download-cloud"
        title={t('inbox.sync.emptyTitle')}
        message={t('inbox.sync.emptyMessage')}
      />
    );
  }
  return <InboxClear filter={filter} />;
}

function InboxClear({ filter }: { filter: InboxFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const followUpCount = useThreadCounts()?.followUps ?? 0;

  const nextAction: ButtonAction =
    followUpCount > 0
      ? {
          icon: 'clock',
          label: t('inbox.clear.seeFollowUps', { count: followUpCount }),
          onPress: () => navigation.navigate('Tabs', { screen: 'FollowUps' }),
        }
      : {
          icon: 'archive',
          label: t('inbox.clear.seeArchive'),
          onPress: () => filter.updateFilter({ view: 'archived' }),
        };

  return (
    <EmptyState
      icon="check"
      title={t('inbox.clear.title')}
      message={t(`inbox.clear.${filter.tab}`)}
      action={nextAction}
    />
  );
}

import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { TabStrip } from '@/design-system';
import { useThreadCounts } from '@/hooks/useThreadCounts';
import { useFormatters } from '@/i18n/useFormatters';

import type { InboxFilter } from '../hooks/useInboxFilter';

export const InboxTabs = memo(function InboxTabs({ filter }: { filter: InboxFilter }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const counts = useThreadCounts({ mailboxId: filter.mailbox?.id, category: filter.category });

  const tabs = filter.tabs.map((value) => {
    const label = t(`inbox.tabs.${value}`);
    const unreadCount = counts?.[value];
    if (!unreadCount) return { value, label };
    const badge = formatNumber(unreadCount);
    return {
      value,
      label,
      badge,
      accessibilityLabel: t('inbox.tabWithUnread', { tab: label, total: badge }),
    };
  });

  return (
    <TabStrip tabs={tabs} value={filter.tab} onChange={(tab) => filter.updateFilter({ tab })} />
  );
});

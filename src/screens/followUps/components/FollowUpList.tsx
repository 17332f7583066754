import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { ConnectionBanner } from '@/components/ConnectionBanner';
import { MailRefreshControl } from '@/components/MailRefreshControl';
import { VIRTUALIZATION_PROPS } from '@/components/threadList/virtualization';
import { Button, ROW_TRANSITION, SectionHeader, spacing } from '@/design-system';
import { useIsConnected } from '@/hooks/useConnectionStatus';
import { useOpenThread } from '@/hooks/useOpenThread';
import { useFormatters } from '@/i18n/useFormatters';
import type { Thread } from '@/services/api/endpoints/api.schemas';

import type { FollowUpItem } from '../hooks/useFollowUps';
import { FollowUpCard, type FollowUpSheet } from './FollowUpCard';

interface FollowUpListProps {
  items: FollowUpItem[];
  emptyState: ReactElement | null;
  onExpand: () => void;
  onOpenSheet: (sheet: FollowUpSheet) => void;
  onComplete: (thread: Thread) => void;
}

/** Memoized, because its screen stays mounted behind the Inbox and renders for each thread update. */
export const FollowUpList = memo(function FollowUpList({
  items,
  emptyState,
  onExpand,
  onOpenSheet,
  onComplete,
}: FollowUpListProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const openThread = useOpenThread();
  const isConnected = useIsConnected();

  function renderItem(item: FollowUpItem) {
    switch (item.kind) {
      case 'header': {
        const values = {
          label: t(`followUps.state.${item.state}`),
          total: formatNumber(item.threadCount),
        };
        return <SectionHeader title={t('common.labelWithCount', values)} />;
      }
      case 'expander':
        return (
          <Button
            variant="plain"
            endIcon="chevron-down"
            label={t('followUps.showMore', { count: item.hiddenCount })}
            onPress={onExpand}
          />
        );
      case 'card':
        return (
          <FollowUpCard
            thread={item.thread}
            state={item.state}
            isConnected={isConnected}
            onOpen={openThread}
            onOpenSheet={onOpenSheet}
            onComplete={onComplete}
          />
        );
    }
  }

  return (
    <Animated.FlatList
      data={items}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      itemLayoutAnimation={ROW_TRANSITION}
      ListHeaderComponent={<ConnectionBanner />}
      ListEmptyComponent={emptyState}
      refreshControl={<MailRefreshControl />}
      {...VIRTUALIZATION_PROPS}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
  item: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});

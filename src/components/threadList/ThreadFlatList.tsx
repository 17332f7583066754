import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';

import { Button, spacing, Spinner } from '@/design-system';
import { useOpenThread } from '@/hooks/useOpenThread';
import type { ThreadListResult } from '@/hooks/useThreadList';
import type { Thread, ThreadStatus } from '@/services/api/endpoints/api.schemas';

import { MailRefreshControl } from '../MailRefreshControl';
import { QueryBoundary } from '../QueryBoundary';
import { SlidingCell } from './SlidingCell';
import { ThreadListSkeleton } from './ThreadListSkeleton';
import { ThreadRow } from './ThreadRow';
import { useRowDataBuilder } from './useRowDataBuilder';
import type { ThreadSelection } from './useThreadSelection';
import { VIRTUALIZATION_PROPS } from './virtualization';

interface ThreadFlatListProps {
  list: ThreadListResult;
  selection: ThreadSelection;
  banners: ReactElement;
  emptyState: ReactElement;
  bottomPadding: number;
  onMove: (threads: Thread[], status: ThreadStatus) => void;
}

export function ThreadFlatList({
  list,
  selection: { isSelecting, selectedIds, toggleThread },
  banners,
  emptyState,
  bottomPadding,
  onMove,
}: ThreadFlatListProps) {
  const openThread = useOpenThread();
  // Search results come from every view.
  const buildRowData = useRowDataBuilder(list.filter.query !== undefined);
  const listRef = useRef<FlatList<Thread>>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  // The mode changes the role and gestures of every row but nothing visible, so it renders last.
  const isSelectionMode = useDeferredValue(isSelecting);
  useScrollToTop(listRef);

  const renderRow = useCallback<ListRenderItem<Thread>>(
    ({ item: thread }) => (
      <ThreadRow
        {...buildRowData(thread)}
        isSelected={selectedIds.has(thread.id)}
        isSelectionMode={isSelectionMode}
        onOpen={openThread}
        onMove={onMove}
        onToggleSelection={toggleThread}
        onSwipingChange={setIsSwiping}
      />
    ),
    [buildRowData, isSelectionMode, onMove, openThread, selectedIds, toggleThread],
  );

  return (
    <FlatList
      ref={listRef}
      testID="thread-list"
      data={list.threads}
      renderItem={renderRow}
      CellRendererComponent={SlidingCell}
      ListHeaderComponent={banners}
      ListEmptyComponent={
        list.threads ? (
          emptyState
        ) : (
          <QueryBoundary query={list.query} placeholder={<ThreadListSkeleton />}>
            {() => null}
          </QueryBoundary>
        )
      }
      ListFooterComponent={<NextPageStatus list={list} />}
      refreshControl={<MailRefreshControl />}
      onStartReached={list.dropOlderPages}
      onEndReached={() => !list.query.isFetchNextPageError && void list.loadNextPage()}
      {...VIRTUALIZATION_PROPS}
      scrollEnabled={!isSwiping}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
    />
  );
}

function NextPageStatus({ list }: Pick<ThreadFlatListProps, 'list'>) {
  const { t } = useTranslation();
  const { isFetchingNextPage, isFetchNextPageError } = list.query;
  if (!isFetchingNextPage && !isFetchNextPageError) return null;

  return (
    <View style={styles.footer}>
      {isFetchingNextPage ? (
        <Spinner label={t('common.loading')} />
      ) : (
        <Button
          variant="secondary"
          icon="refresh-cw"
          label={t('common.retry')}
          onPress={() => void list.loadNextPage()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  footer: { alignItems: 'center', padding: spacing.lg },
});

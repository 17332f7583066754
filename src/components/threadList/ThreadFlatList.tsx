import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList, type ListRenderItem } from 'react-native';
import Animated from 'react-native-reanimated';

import { Button, ROW_TRANSITION, spacing, Spinner } from '@/design-system';
import type { ThreadListResult } from '@/hooks/useThreadList';
import type { Thread, ThreadStatus } from '@/services/api/endpoints/api.schemas';

import { MailRefreshControl } from '../MailRefreshControl';
import { QueryBoundary } from '../QueryBoundary';
import { ThreadListSkeleton } from './ThreadListSkeleton';
import { ThreadRow } from './ThreadRow';
import { useRowDataBuilder } from './useRowDataBuilder';
import type { ThreadSelection } from './useThreadSelection';

interface ThreadFlatListProps {
  list: ThreadListResult;
  selection: ThreadSelection;
  banners: ReactElement;
  emptyState: ReactElement;
  bottomPadding: number;
  onMove: (threads: Thread[], status: ThreadStatus) => void;
}

const VIRTUALIZATION_PROPS = {
  // In rows: about one screen.
  initialNumToRender: 6,
  maxToRenderPerBatch: 6,
  // In screens.
  windowSize: 5,
  onEndReachedThreshold: 2,
  // Cells skip rendering while `renderItem` keeps its identity.
  strictMode: true,
};

export function ThreadFlatList({
  list,
  selection: { isSelecting, selectedIds, toggleThread },
  banners,
  emptyState,
  bottomPadding,
  onMove,
}: ThreadFlatListProps) {
  const navigation = useNavigation();
  const buildRowData = useRowDataBuilder();
  const listRef = useRef<FlatList<Thread>>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  const openThread = useCallback(
    ({ id }: Thread) => navigation.navigate('Thread', { threadId: id }),
    [navigation],
  );
  useScrollToTop(listRef);

  const renderRow = useCallback<ListRenderItem<Thread>>(
    ({ item: thread }) => (
      <ThreadRow
        {...buildRowData(thread)}
        isSelected={isSelecting ? selectedIds.has(thread.id) : undefined}
        onOpen={openThread}
        onMove={onMove}
        onToggleSelection={toggleThread}
        onSwipingChange={setIsSwiping}
      />
    ),
    [buildRowData, isSelecting, onMove, openThread, selectedIds, toggleThread],
  );

  return (
    <Animated.FlatList
      ref={listRef}
      testID="thread-list"
      data={list.threads}
      keyExtractor={(thread) => thread.id}
      renderItem={renderRow}
      itemLayoutAnimation={ROW_TRANSITION}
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

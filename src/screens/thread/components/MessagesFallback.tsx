import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryBoundary } from '@/components/QueryBoundary';
import { EmptyState, radii, Skeleton, SkeletonGroup, spacing } from '@/design-system';

const BODY_LINE_WIDTHS = ['30%', '100%', '92%', '64%'] as const;

/** Replaces the messages while `query` has no data. */
export function MessagesFallback({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation();

  if (query.isPaused) {
    return (
      <EmptyState
        icon="wifi-off"
        title={t('inbox.connection.offline')}
        message={t('thread.notSaved')}
      />
    );
  }
  return (
    <QueryBoundary query={query} placeholder={<MessageSkeleton />}>
      {() => null}
    </QueryBoundary>
  );
}

function MessageSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <View style={styles.sender}>
        <Skeleton width={32} height={32} radius={radii.pill} />
        <Skeleton width="40%" height={14} />
      </View>
      {BODY_LINE_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingTop: spacing.md },
  sender: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

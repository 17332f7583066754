import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryBoundary } from '@/components/QueryBoundary';
import { EmptyState, radii, Skeleton, spacing } from '@/design-system';

const BODY_LINE_WIDTHS = ['30%', '100%', '92%', '64%'] as const;

/** Takes the place of the messages while `query` has no data. */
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
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <View style={styles.sender}>
        <Skeleton width={32} height={32} radius={radii.pill} />
        <Skeleton width="40%" height={14} />
      </View>
      {BODY_LINE_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingTop: spacing.md },
  sender: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});

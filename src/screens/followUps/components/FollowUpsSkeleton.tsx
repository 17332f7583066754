import { StyleSheet, View } from 'react-native';

import { Card, radii, sizes, Skeleton, SkeletonGroup, spacing } from '@/design-system';

const QUESTION_WIDTHS = ['80%', '64%', '88%', '72%'] as const;

export function FollowUpsSkeleton() {
  return (
    <SkeletonGroup style={styles.list}>
      <Skeleton width={160} style={styles.header} />
      {QUESTION_WIDTHS.map((questionWidth) => (
        <Card key={questionWidth} style={styles.card}>
          <Skeleton width={36} height={36} radius={radii.pill} />
          <View style={styles.lines}>
            <Skeleton width="40%" />
            <Skeleton width="55%" />
            <Skeleton width={questionWidth} />
            <Skeleton width={120} height={sizes.compactControl} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, padding: spacing.gutter },
  header: { marginBottom: spacing.xs },
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radii.row },
  lines: { flex: 1, gap: spacing.sm, paddingTop: spacing.xs },
});

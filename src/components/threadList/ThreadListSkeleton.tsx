import { StyleSheet, View } from 'react-native';

import { radii, Skeleton, SkeletonGroup, spacing } from '@/design-system';

import { ROW_AVATAR_SIZE } from './ThreadRowContent';

const SUBJECT_WIDTHS = ['72%', '58%', '80%', '50%', '66%', '76%'] as const;

export function ThreadListSkeleton() {
  return (
    <SkeletonGroup>
      {SUBJECT_WIDTHS.map((subjectWidth) => (
        <View key={subjectWidth} style={styles.row}>
          <Skeleton width={ROW_AVATAR_SIZE} height={ROW_AVATAR_SIZE} radius={radii.pill} />
          <View style={styles.lines}>
            <Skeleton width="38%" />
            <Skeleton width={subjectWidth} />
            <Skeleton width="90%" />
            <Skeleton width={56} height={18} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: 9, paddingTop: spacing.xs },
});

import { StyleSheet, View } from 'react-native';

import { Card, radii, Skeleton, SkeletonGroup, spacing } from '@/design-system';

const ROW_COUNT = 3;
const TILE_SIZE = 32;

/** The placeholder of a list of `ListRow`s. */
export function RowSkeletons() {
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={TILE_SIZE} height={TILE_SIZE} />
          <View style={styles.lines}>
            <Skeleton width="55%" height={11} />
            <Skeleton width="35%" height={9} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.row,
  },
  lines: { flex: 1, gap: spacing.sm },
});

import { StyleSheet } from 'react-native';

import { radii, Skeleton, SkeletonGroup, spacing } from '@/design-system';

const ROW_COUNT = 3;
const ROW_HEIGHT = 56;

/** The placeholder of a list of `ListRow`s. */
export function RowSkeletons() {
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Skeleton key={index} height={ROW_HEIGHT} radius={radii.row} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});

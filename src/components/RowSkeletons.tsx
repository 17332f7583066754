import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, Skeleton, spacing } from '@/design-system';

const ROW_HEIGHT = 56;

/** The placeholder of a list of `ListRow`s. */
export function RowSkeletons({ rowCount = 3 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} height={ROW_HEIGHT} radius={radii.row} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useThemedStyles, type Theme } from '@/design-system';

interface PageIndicatorProps {
  pageIndex: number;
  pageCount: number;
}

export function PageIndicator({ pageIndex, pageCount }: PageIndicatorProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const label = t('common.fraction', { value: pageIndex + 1, total: pageCount });

  return (
    <View accessible role="img" aria-label={label} style={styles.dots}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.activeDot]} />
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
    dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.selectedBorder },
    activeDot: { width: 24, backgroundColor: colors.accent },
  });

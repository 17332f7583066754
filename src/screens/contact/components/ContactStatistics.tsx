import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, spacing, Text } from '@/design-system';
import { useFormatters } from '@/i18n/useFormatters';
import type { ContactOverview } from '@/services/api/endpoints/api.schemas';

const MISSING_VALUE = '–';

export function ContactStatistics({ overview }: { overview: ContactOverview }) {
  const { t } = useTranslation();
  const { formatListTime, formatNumber } = useFormatters();
  const formatOptionalTime = (time?: string) => (time ? formatListTime(time) : MISSING_VALUE);
  const statistics = [
    { label: t('contact.firstContact'), value: formatOptionalTime(overview.contact.firstSeenAt) },
    { label: t('contact.lastContact'), value: formatOptionalTime(overview.contact.lastSeenAt) },
    { label: t('contact.threadCount'), value: formatNumber(overview.threadCount) },
  ];

  return (
    <Card style={styles.card}>
      {statistics.map(({ label, value }) => (
        <View key={label} accessible style={styles.statistic}>
          <Text variant="strong" align="center">
            {value}
          </Text>
          <Text variant="caption" tone="secondary" align="center">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.md },
  statistic: { flexGrow: 1, gap: 2 },
});

import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Card, Icon, Skeleton, SkeletonGroup, spacing, Text } from '@/design-system';
import { describeError } from '@/i18n/describeError';
import type { Suggestion } from '@/services/api/endpoints/api.schemas';

import { ContentText } from '../ContentText';

interface SuggestionResultsProps {
  query: UseQueryResult<Suggestion[]>;
  onPick: (suggestion: Suggestion) => void;
}

const SKELETON_LINE_WIDTHS = ['70%', '85%', '55%'] as const;

export function SuggestionResults({ query, onPick }: SuggestionResultsProps) {
  const { t } = useTranslation();

  if (query.isFetching) return <SuggestionSkeletons />;
  if (query.isError) {
    return (
      <Banner
        icon="zap-off"
        title={describeError(t, query.error)}
        message={t('suggestions.writeYourself')}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }

  return query.data?.map((suggestion, index) => (
    <Card key={index} variant="ai" onPress={() => onPick(suggestion)} style={styles.card}>
      <View style={styles.header}>
        <Text variant="overline" tone="accent" style={styles.label}>
          {suggestion.label}
        </Text>
        <Icon name="arrow-right" size={14} tone="accent" />
      </View>
      <ContentText variant="smallBody" text={suggestion.body.replace(/\s+/g, ' ')} />
    </Card>
  ));
}

function SuggestionSkeletons() {
  return (
    <SkeletonGroup style={styles.skeletons}>
      {SKELETON_LINE_WIDTHS.map((width) => (
        <Card key={width} variant="ai" style={styles.skeletons}>
          <Skeleton width={72} height={10} />
          <Skeleton />
          <Skeleton width={width} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  skeletons: { gap: spacing.sm },
});

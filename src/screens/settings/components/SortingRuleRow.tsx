import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryChip } from '@/components/CategoryChip';
import { Chip, IconButton, ListRow, PriorityDot, spacing, Text } from '@/design-system';
import { useTeam } from '@/hooks/useTeams';
import type { SortingRule } from '@/services/api/endpoints/api.schemas';

interface SortingRuleRowProps {
  rule: SortingRule;
  onRemove: () => void;
}

export function SortingRuleRow({ rule, onRemove }: SortingRuleRowProps) {
  const { t } = useTranslation();
  const { senderAddress, category, priority } = rule;
  const team = useTeam(rule.teamId);

  return (
    <ListRow
      title={senderAddress}
      numberOfLines={3}
      subtitle={
        <View style={styles.chips}>
          {category && <CategoryChip category={category} />}
          {priority && (
            <Chip
              label={t(`common.priority.${priority}`)}
              leading={<PriorityDot priority={priority} />}
            />
          )}
          {team && (
            <Text variant="caption" tone="secondary">
              {t('accounts.sharedWith', { team: team.name })}
            </Text>
          )}
        </View>
      }
      trailing={
        <IconButton
          compact
          icon="trash-2"
          tone="secondary"
          label={t('common.removeItem', { name: senderAddress })}
          onPress={onRemove}
          style={styles.remove}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  remove: { marginStart: -spacing.sm, marginEnd: -spacing.md },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});

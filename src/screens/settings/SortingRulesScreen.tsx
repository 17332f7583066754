import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryBoundary } from '@/components/QueryBoundary';
import { ConfirmDialog, EmptyState, ScrollTemplate, spacing, Text } from '@/design-system';
import { useGoToInboxAction } from '@/hooks/useGoToInboxAction';
import type { RootScreenProps } from '@/navigation/routes';
import type { SortingRule } from '@/services/api/endpoints/api.schemas';

import { SortingRuleRow } from './components/SortingRuleRow';
import { useRemoveSortingRule, useSortingRules } from './hooks/useSortingRules';

export function SortingRulesScreen({ navigation }: RootScreenProps<'SortingRules'>) {
  const { t } = useTranslation();
  const goToInboxAction = useGoToInboxAction();
  const rulesQuery = useSortingRules();
  const removal = useRemoveSortingRule();
  const [selectedRule, setSelectedRule] = useState<SortingRule>();
  const closeDialog = () => setSelectedRule(undefined);

  return (
    <ScrollTemplate title={t('settings.rules.title')} onBack={navigation.goBack}>
      <QueryBoundary query={rulesQuery}>
        {(rules) =>
          rules.length === 0 ? (
            <EmptyState
              icon="sliders"
              title={t('settings.rules.empty')}
              message={t('settings.rules.intro')}
              action={goToInboxAction}
            />
          ) : (
            <>
              <Text variant="smallBody" tone="secondary" style={styles.intro}>
                {t('settings.rules.intro')}
              </Text>
              {rules.map((rule) => (
                <SortingRuleRow key={rule.id} rule={rule} onRemove={() => setSelectedRule(rule)} />
              ))}
            </>
          )
        }
      </QueryBoundary>
      {selectedRule && (
        <ConfirmDialog
          visible
          destructive
          icon="sliders"
          title={t('settings.rules.removeTitle')}
          message={t('settings.rules.removeMessage', { address: selectedRule.senderAddress })}
          confirmLabel={t('common.remove')}
          loading={removal.isPending}
          onConfirm={() => removal.mutate(selectedRule.id, { onSettled: closeDialog })}
          onClose={closeDialog}
        />
      )}
    </ScrollTemplate>
  );
}

const styles = StyleSheet.create({
  intro: { marginVertical: spacing.sm },
});

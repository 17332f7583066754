import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, ListRow, spacing, useToast } from '@/design-system';
import { useErrorToast } from '@/hooks/useErrorToast';
import type { SortingRuleInput, Thread } from '@/services/api/endpoints/api.schemas';
import { saveSortingRule } from '@/services/api/endpoints/triage';
import { queryKeys } from '@/services/query/queryKeys';

export type SortingCorrection = Pick<SortingRuleInput, 'category' | 'priority'>;

interface SortingRuleOfferProps {
  thread: Thread;
  correction: SortingCorrection;
  onClose: () => void;
}

export function SortingRuleOffer({ thread, correction, onClose }: SortingRuleOfferProps) {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const queryClient = useQueryClient();
  const senderAddress = thread.correspondent.address;

  const saveRule = useMutation({
    mutationFn: () =>
      saveSortingRule({ mailboxId: thread.mailboxId, senderAddress, ...correction }),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.sortingRules });
      showToast({ message: t('thread.rule.saved') });
      onClose();
    },
    onError: showErrorToast,
  });

  return (
    <View aria-live="polite" style={styles.offer}>
      <View style={styles.row}>
        <ListRow
          icon="repeat"
          title={t('thread.rule.offer')}
          subtitle={senderAddress}
          disabled={saveRule.isPending}
          onPress={() => saveRule.mutate()}
        />
      </View>
      <IconButton compact icon="x" tone="secondary" label={t('common.dismiss')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: spacing.sm,
    marginEnd: -spacing.md,
  },
  row: { flex: 1 },
});

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useErrorToast } from '@/hooks/useErrorToast';
import type { SortingRule } from '@/services/api/endpoints/api.schemas';
import { deleteSortingRule, listSortingRules } from '@/services/api/endpoints/triage';
import { queryKeys } from '@/services/query/queryKeys';

export function useSortingRules() {
  return useQuery({
    queryKey: queryKeys.sortingRules,
    queryFn: async () => (await listSortingRules()).items,
    // No event announces a teammate's rule.
    staleTime: 0,
  });
}

export function useRemoveSortingRule() {
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();

  return useMutation({
    mutationFn: (ruleId: string) => deleteSortingRule(ruleId),
    onSuccess: (_, ruleId) =>
      queryClient.setQueryData<SortingRule[]>(queryKeys.sortingRules, (rules) =>
        rules?.filter(({ id }) => id !== ruleId),
      ),
    onError: showErrorToast,
  });
}

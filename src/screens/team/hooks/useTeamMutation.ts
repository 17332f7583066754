import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useErrorToast } from '@/hooks/useErrorToast';
import { queryKeys } from '@/services/query/queryKeys';

const AFFECTED_QUERY_KEYS = [queryKeys.teams, queryKeys.invitations, queryKeys.mailboxes];

/** A change to a team or membership. It stays pending until the screens can show its result. */
export function useTeamMutation<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
  onError?: (error: Error) => void,
) {
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();

  return useMutation({
    mutationFn,
    onSuccess: () =>
      Promise.all(
        AFFECTED_QUERY_KEYS.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
      ),
    onError: onError ?? showErrorToast,
  });
}

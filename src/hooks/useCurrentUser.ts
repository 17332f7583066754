import { useMutationState, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { User, UserUpdate } from '@/services/api/endpoints/api.schemas';
import { getCurrentUser } from '@/services/api/endpoints/user';
import { queryKeys } from '@/services/query/queryKeys';
import { UPDATE_USER_MUTATION_KEY } from '@/services/query/userMutation';

/** The signed-in user, with the updates that the server has not yet confirmed applied. */
export function useCurrentUser() {
  const pendingUpdates = useMutationState({
    filters: { mutationKey: UPDATE_USER_MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as UserUpdate,
  });

  return useQuery({
    queryKey: queryKeys.currentUser,
    queryFn: () => getCurrentUser(),
    select: useCallback(
      (user: User): User => Object.assign({}, user, ...pendingUpdates),
      [pendingUpdates],
    ),
  });
}

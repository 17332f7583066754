import type { QueryClient } from '@tanstack/react-query';

import { isTemporaryError } from '../api/core/apiError';
import type { UserUpdate } from '../api/endpoints/api.schemas';
import { updateCurrentUser } from '../api/endpoints/user';
import { queryKeys } from './queryKeys';

export const UPDATE_USER_MUTATION_KEY = ['updateUser'];

const MAX_RETRY_COUNT = 2;

/** Settings changed offline are sent in order after a reconnect, also across a restart. */
export function registerUserMutationDefaults(queryClient: QueryClient): void {
  queryClient.setMutationDefaults(UPDATE_USER_MUTATION_KEY, {
    mutationFn: (update: UserUpdate) => updateCurrentUser(update),
    onSuccess: (user) => queryClient.setQueryData(queryKeys.currentUser, user),
    networkMode: 'online',
    scope: { id: 'updateUser' },
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTemporaryError(error),
  });
}

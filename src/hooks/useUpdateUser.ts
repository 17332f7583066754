import { useMutation } from '@tanstack/react-query';

import type { User, UserUpdate } from '@/services/api/endpoints/api.schemas';
import { UPDATE_USER_MUTATION_KEY } from '@/services/query/userMutation';

import { useErrorToast } from './useErrorToast';

/** Returns a function that changes a setting at once, also offline, and reverts it on failure. */
export function useUpdateUser(): (update: UserUpdate) => void {
  const showErrorToast = useErrorToast();

  return useMutation<User, Error, UserUpdate>({
    mutationKey: UPDATE_USER_MUTATION_KEY,
    onError: showErrorToast,
  }).mutate;
}

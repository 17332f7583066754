import { QueryClient } from '@tanstack/react-query';

import { isTemporaryError } from '../api/core/apiError';
import { registerThreadMutationDefaults } from '../threads/threadMutation';
import { PERSISTED_QUERY_KEYS } from './persistence';
import { registerUserMutationDefaults } from './userMutation';

// Server events invalidate changed data; the stale time only covers a missed event.
const STALE_TIME_MS = 60_000;
const MAX_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTemporaryError(error),
      },
      // Offline, a mutation fails at once. One that queues instead sets networkMode to 'online'.
      mutations: { networkMode: 'always' },
    },
  });
  for (const queryKey of PERSISTED_QUERY_KEYS) {
    // Garbage collection would also remove the query from the offline cache.
    queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
  }
  registerThreadMutationDefaults(queryClient);
  registerUserMutationDefaults(queryClient);
  return queryClient;
}

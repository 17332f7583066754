import type { QueryClient } from '@tanstack/react-query';

import { createQueryClient } from '@/services/query/queryClient';

export function createTestQueryClient(): QueryClient {
  const queryClient = createQueryClient();
  const { queries, mutations } = queryClient.getDefaultOptions();
  // No backoff between retries, and no garbage collection timer that outlives the test.
  const timing = { retryDelay: 0, gcTime: Infinity };
  queryClient.setDefaultOptions({
    queries: { ...queries, ...timing },
    mutations: { ...mutations, ...timing },
  });
  return queryClient;
}

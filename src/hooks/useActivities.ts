import { useQuery } from '@tanstack/react-query';

import { listActivities } from '@/services/api/endpoints/comments';
import { queryKeys } from '@/services/query/queryKeys';

/** The assignments and replies of a team thread, oldest first. */
export function useActivities(threadId: string) {
  return useQuery({
    queryKey: queryKeys.activities(threadId),
    queryFn: async () => (await listActivities(threadId)).items,
  });
}

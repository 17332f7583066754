import { useQuery } from '@tanstack/react-query';

import { listComments } from '@/services/api/endpoints/comments';
import { queryKeys } from '@/services/query/queryKeys';

/** The comments of a team thread, oldest first. Pass undefined for a personal thread. */
export function useComments(threadId = '') {
  return useQuery({
    queryKey: queryKeys.comments(threadId),
    queryFn: async () => (await listComments(threadId)).items,
    enabled: !!threadId,
  });
}

import { useQuery } from '@tanstack/react-query';

import { useComments } from '@/hooks/useComments';
import { listActivities } from '@/services/api/endpoints/comments';
import { queryKeys } from '@/services/query/queryKeys';

/** The comments, assignments and replies of a team thread, oldest first. */
export function useTimeline(threadId: string) {
  const commentsQuery = useComments(threadId);
  const { data: activities = [] } = useQuery({
    queryKey: queryKeys.activities(threadId),
    queryFn: async () => (await listActivities(threadId)).items,
  });

  const entries = [...activities, ...(commentsQuery.data ?? [])].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
  return { commentsQuery, entries };
}

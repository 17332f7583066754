import { useActivities } from '@/hooks/useActivities';
import { useComments } from '@/hooks/useComments';

/** The comments, assignments and replies of a team thread, oldest first. */
export function useTimeline(threadId: string) {
  const commentsQuery = useComments(threadId);
  const { data: activities = [] } = useActivities(threadId);

  const entries = [...activities, ...(commentsQuery.data ?? [])].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
  return { commentsQuery, entries };
}

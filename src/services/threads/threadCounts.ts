import {
  ThreadTab,
  type GetThreadCountsParams,
  type Thread,
  type ThreadCounts,
} from '../api/endpoints/api.schemas';
import { matchesFilter, type FilterContext } from './threadFilter';

const AWAITING_STATES = ['awaitingMe', 'awaitingThem'] as const;

export type AwaitingState = (typeof AWAITING_STATES)[number];

function listCountKeys(
  thread: Thread,
  filter: GetThreadCountsParams,
  context: FilterContext,
): (keyof ThreadCounts)[] {
  const unreadTabs = Object.values(ThreadTab).filter(
    (tab) => !thread.isRead && matchesFilter(thread, { ...filter, tab }, context),
  );
  const isFollowUp = AWAITING_STATES.some((followUpState) =>
    matchesFilter(thread, { ...filter, followUpState, excludeTeammates: true }, context),
  );
  return isFollowUp ? [...unreadTabs, 'followUps'] : unreadTabs;
}

/** Returns `counts` after one thread has changed from `before` to `after`. */
export function adjustCounts(
  counts: ThreadCounts,
  { before, after }: { before: Thread; after: Thread },
  filter: GetThreadCountsParams,
  context: FilterContext,
): ThreadCounts {
  const adjusted = { ...counts };
  for (const key of listCountKeys(after, filter, context)) adjusted[key] += 1;
  for (const key of listCountKeys(before, filter, context))
    adjusted[key] = Math.max(0, adjusted[key] - 1);
  return adjusted;
}

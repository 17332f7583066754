import type { ListThreadsParams, Mailbox, Thread, ThreadTab } from '../api/endpoints/api.schemas';

/** The data outside a thread that the team filters depend on. */
export interface FilterContext {
  userId: string | undefined;
  mailboxes: Mailbox[] | undefined;
}

function getTeamId(thread: Thread, { mailboxes }: FilterContext): string | undefined {
  return mailboxes?.find((mailbox) => mailbox.id === thread.mailboxId)?.teamId;
}

function matchesTab(thread: Thread, tab: ThreadTab, context: FilterContext): boolean {
  if (thread.status !== 'open') return false;
  switch (tab) {
    case 'priority':
      return thread.priority === 'high';
    case 'other':
      return thread.priority !== 'high';
    case 'assigned':
      return !!thread.assigneeUserId && thread.assigneeUserId === context.userId;
    case 'unassigned':
      return !thread.assigneeUserId && !!getTeamId(thread, context);
  }
}

function isFollowUpVisible({ status, followUpSnoozeUntil }: Thread): boolean {
  const isSnoozed = !!followUpSnoozeUntil && Date.parse(followUpSnoozeUntil) > Date.now();
  return !isSnoozed && (status === 'open' || status === 'archived');
}

const EQUALITY_FIELDS = [
  'status',
  'mailboxId',
  'category',
  'followUpState',
  'hasOutgoing',
  'assigneeUserId',
] as const;

/** Predicts whether `GET /threads` returns `thread` for `filter`. It ignores `filter.query`. */
export function matchesFilter(
  thread: Thread,
  filter: ListThreadsParams,
  context: FilterContext,
): boolean {
  return (
    EQUALITY_FIELDS.every(
      (field) => filter[field] === undefined || filter[field] === thread[field],
    ) &&
    (!filter.tab || matchesTab(thread, filter.tab, context)) &&
    (!filter.teamId || filter.teamId === getTeamId(thread, context)) &&
    (!filter.excludeTeammates || (thread.assigneeUserId ?? context.userId) === context.userId) &&
    (!filter.followUpState || isFollowUpVisible(thread))
  );
}

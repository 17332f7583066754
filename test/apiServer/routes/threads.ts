import type * as Api from '@/services/api/endpoints/api.schemas';

import type { ApiData } from '../data';
import { findById, type RouteRequest } from '../route';

const EQUALITY_FILTERS = [
  'status',
  'mailboxId',
  'category',
  'followUpState',
  'hasOutgoing',
  'assigneeUserId',
] as const;

function isInTab(data: ApiData, thread: Api.Thread, tab: Api.ThreadTab): boolean {
  const isShared = data.mailboxes.some(({ id, teamId }) => id === thread.mailboxId && teamId);
  const tabs = {
    priority: thread.priority === 'high',
    other: thread.priority !== 'high',
    assigned: thread.assigneeUserId === data.user.id,
    unassigned: isShared && !thread.assigneeUserId,
  };
  return thread.status === 'open' && tabs[tab];
}

function filterThreads(data: ApiData, params: Api.ListThreadsParams): Api.Thread[] {
  return data.threads.filter(
    (thread) =>
      EQUALITY_FILTERS.every((key) => params[key] === undefined || params[key] === thread[key]) &&
      (!params.tab || isInTab(data, thread, params.tab)) &&
      (!params.excludeTeammates || (thread.assigneeUserId ?? data.user.id) === data.user.id) &&
      thread.subject.toLowerCase().includes(params.query?.toLowerCase() ?? ''),
  );
}

export const threadRoutes = {
  'GET /threads': ({
    data,
    query,
  }: RouteRequest<undefined, Api.ListThreadsParams>): Api.ThreadList => {
    const threads = filterThreads(data, query);
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + (query.limit ?? 50);
    return {
      items: threads.slice(startIndex, endIndex),
      nextCursor: endIndex < threads.length ? String(endIndex) : undefined,
    };
  },
  'GET /thread-counts': ({
    data,
    query,
  }: RouteRequest<undefined, Api.GetThreadCountsParams>): Api.ThreadCounts => {
    const countUnread = (tab: Api.ThreadTab) =>
      filterThreads(data, { ...query, tab }).filter((thread) => !thread.isRead).length;
    return {
      priority: countUnread('priority'),
      other: countUnread('other'),
      assigned: countUnread('assigned'),
      unassigned: countUnread('unassigned'),
      followUps: data.threads.filter((thread) => thread.followUpState.startsWith('awaiting'))
        .length,
    };
  },
  'GET /threads/:id': ({ data, id }: RouteRequest): Api.ThreadDetail => findById(data.threads, id),
  'PATCH /threads/:id': ({ data, id, body }: RouteRequest<Api.ThreadUpdate>): Api.Thread => {
    const changes = Object.entries(body).map(([key, value]) => [key, value ?? undefined]);
    return Object.assign(findById(data.threads, id), Object.fromEntries(changes) as object);
  },
  'POST /threads/:id/triage': (): void => {},
  'POST /threads/:id/unsubscribe': (): Api.UnsubscribeResult => ({ isUnsubscribed: true }),
};

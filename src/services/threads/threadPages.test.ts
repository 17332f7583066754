import { buildMailbox, buildThread, TEAM_ID, TEAMMATE_ID, USER_ID } from '@test/builders';
import type { ListThreadsParams, Thread, ThreadList } from '../api/endpoints/api.schemas';
import { flattenPages, reconcileThread, shareUnchangedThreads } from './threadPages';

const context = {
  userId: USER_ID,
  mailboxes: [buildMailbox(), buildMailbox({ id: 'shared', teamId: TEAM_ID })],
};

function buildThreadOfDay(day: number): Thread {
  return buildThread({ id: `day-${day}`, lastMessageAt: `2025-01-0${day}T09:00:00Z` });
}

function listIds(pages: ThreadList[]): string[] {
  return flattenPages(pages).map(({ id }) => id);
}

describe('reconcileThread', () => {
  test.each<[ListThreadsParams, Partial<Thread>, Partial<Thread>]>([
    [{ tab: 'priority' }, { priority: 'high' }, { priority: 'normal' }],
    [{ tab: 'other' }, { priority: 'low' }, { status: 'archived' }],
    [{ tab: 'assigned' }, { assigneeUserId: USER_ID }, { assigneeUserId: TEAMMATE_ID }],
    [{ tab: 'unassigned' }, { mailboxId: 'shared' }, { assigneeUserId: USER_ID }],
    [{ teamId: TEAM_ID }, { mailboxId: 'shared' }, { mailboxId: 'personal' }],
    [{ category: 'work' }, { category: 'work' }, { category: 'finance' }],
    [{ status: 'snoozed' }, { status: 'snoozed' }, { status: 'open' }],
    [{ followUpState: 'awaitingMe' }, { followUpState: 'awaitingMe' }, { status: 'trashed' }],
    [
      { followUpState: 'awaitingMe' },
      { followUpState: 'awaitingMe' },
      { followUpSnoozeUntil: '2999-01-01T00:00:00Z' },
    ],
  ])('the filter %j lists a thread with %j until it gets %j', (filter, fields, change) => {
    const thread = buildThread(fields);

    const pagesBefore = reconcileThread([{ items: [] }], thread, filter, context);
    const pagesAfter = reconcileThread(pagesBefore, { ...thread, ...change }, filter, context);

    expect([listIds(pagesBefore), listIds(pagesAfter)]).toEqual([[thread.id], []]);
  });

  test('inserts a thread by its date', () => {
    const pages = [
      { items: [buildThreadOfDay(5)], nextCursor: 'next' },
      { items: [buildThreadOfDay(1)] },
    ];

    expect(listIds(reconcileThread(pages, buildThreadOfDay(3), {}, context))).toEqual([
      'day-5',
      'day-3',
      'day-1',
    ]);
  });

  test('leaves out a thread that belongs to an unloaded page', () => {
    const pages = [{ items: [buildThreadOfDay(5)], nextCursor: 'next' }];

    expect(listIds(reconcileThread(pages, buildThreadOfDay(3), {}, context))).toEqual(['day-5']);
  });

  test('does not insert into search results', () => {
    expect(
      listIds(reconcileThread([{ items: [] }], buildThread(), { query: 'scope' }, context)),
    ).toEqual([]);
  });
});

test('flattenPages lists once a thread that is in two pages', () => {
  expect(listIds([{ items: [buildThreadOfDay(2)] }, { items: [buildThreadOfDay(2)] }])).toEqual([
    'day-2',
  ]);
});

test('shareUnchangedThreads keeps the identity of a thread whose index changed', () => {
  const expected = buildThreadOfDay(1);

  const pages = shareUnchangedThreads(
    [{ items: [expected] }],
    [{ items: [buildThreadOfDay(2), buildThreadOfDay(1)] }],
  );

  expect(pages[0]?.items[1]).toBe(expected);
});

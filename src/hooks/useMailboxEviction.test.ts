import { waitFor } from '@testing-library/react-native';

import { queryKeys } from '@/services/query/queryKeys';
import { prefetchThread } from '@/services/threads/threadQuery';
import {
  buildComment,
  buildDraft,
  buildMailbox,
  buildThread,
  buildThreadPages,
  TEAM_ID,
} from '@test/builders';
import { readStoredDrafts } from '@test/drafts';
import { emitServerEvent } from '@test/events';
import { renderAppHook } from '@test/render';

import { useMailboxEviction } from './useMailboxEviction';

const OWN_THREAD = buildThread({ id: 'thread-own', subject: 'Own subject' });
const SHARED_THREAD = buildThread({
  id: 'thread-shared',
  mailboxId: 'mailbox-shared',
  subject: 'Shared subject',
});
const LIST_KEY = queryKeys.threadList({});

/** Caches mail of an own and a shared mailbox, then takes the user out of the team. */
async function loseTeamAccess() {
  const mailboxes = [buildMailbox(), buildMailbox({ id: 'mailbox-shared', teamId: TEAM_ID })];
  const threads = [OWN_THREAD, SHARED_THREAD];
  const context = await renderAppHook(useMailboxEviction, { data: { mailboxes, threads } });
  const { api, device, queryClient } = context;
  await waitFor(() => expect(queryClient.getQueryData(queryKeys.mailboxes)).toHaveLength(2));
  queryClient.setQueryData(LIST_KEY, buildThreadPages(threads));
  queryClient.setQueryData(queryKeys.comments(SHARED_THREAD.id), [buildComment()]);
  for (const thread of threads) await prefetchThread(queryClient, device.fileStore, thread);
  await waitFor(() => expect(device.fileStore.files.size).toBe(threads.length));

  api.data.mailboxes = mailboxes.slice(0, 1);
  await emitServerEvent({ type: 'teamChanged', teamId: TEAM_ID });
  return context;
}

test("removes the team's threads from cached lists", async () => {
  const { queryClient } = await loseTeamAccess();

  await waitFor(() =>
    expect(queryClient.getQueryData(LIST_KEY)).toEqual(buildThreadPages([OWN_THREAD])),
  );
});

test("removes the team's cached comments", async () => {
  const { queryClient } = await loseTeamAccess();

  await waitFor(() =>
    expect(queryClient.getQueryData(queryKeys.comments(SHARED_THREAD.id))).toBeUndefined(),
  );
});

test("deletes the team's thread files and keeps the user's own", async () => {
  const { device } = await loseTeamAccess();

  await waitFor(() =>
    expect([...device.fileStore.files.keys()]).toEqual([expect.stringContaining(OWN_THREAD.id)]),
  );
});

test('marks the scheduled email of a removed mailbox as failed', async () => {
  const drafts = [buildDraft({ sendState: 'queued', sendAt: '2099-06-15T12:00:00Z' })];
  const { api, queryClient } = await renderAppHook(useMailboxEviction, { data: { drafts } });
  await waitFor(() => expect(queryClient.getQueryData(queryKeys.mailboxes)).toHaveLength(1));
  await waitFor(async () =>
    expect(await readStoredDrafts()).toMatchObject([{ state: 'submitted' }]),
  );

  api.data.mailboxes = [];
  api.data.drafts = [];
  await emitServerEvent({ type: 'mailboxChanged' });

  await waitFor(async () => expect(await readStoredDrafts()).toMatchObject([{ state: 'failed' }]));
});

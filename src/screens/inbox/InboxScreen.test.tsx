import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { ThreadDetail } from '@/services/api/endpoints/api.schemas';
import { isThreadStored } from '@/services/threads/threadFiles';

import { startApiServer } from '@test/apiServer';
import { buildMailbox, buildTeam, buildThread, THREAD_ID } from '@test/builders';
import { pressButton, selectOption } from '@test/controls';
import { buildDraftContent, storeLocalDraft } from '@test/drafts';
import { emitServerEvent } from '@test/events';
import { getCurrentRoute, renderScreen, type RenderOptions } from '@test/render';
import { InboxScreen } from './InboxScreen';

function renderInbox(data?: RenderOptions['data']) {
  return renderScreen('Inbox', InboxScreen, { data });
}

async function selectFilter(name: string) {
  await pressButton(/^Views and filters/);
  await selectOption(name);
}

function buildThreadPair(fields: Partial<ThreadDetail>): ThreadDetail[] {
  return [buildThread(), buildThread({ id: 'match', subject: 'Matching', ...fields })];
}

async function expectOnlyMatchingThread() {
  expect(await screen.findByText('Matching')).toBeOnTheScreen();
  expect(screen.queryByText('Revised scope')).not.toBeOnTheScreen();
}

describe('a row', () => {
  test('shows the reply in place of the summary once it is answered', async () => {
    const thread = buildThread({ isLastMessageOutgoing: true, snippet: 'Here it is.' });

    await renderInbox({ threads: [thread] });

    expect(await screen.findByRole('button', { name: /Sent, Here it is/ })).toBeOnTheScreen();
  });

  test('marks a thread that has a draft', async () => {
    await storeLocalDraft({ content: buildDraftContent({ threadId: THREAD_ID }) });

    await renderInbox();

    expect(await screen.findByText('Draft')).toBeOnTheScreen();
  });

  test('marks a thread that has returned from a snooze', async () => {
    await renderInbox({ threads: [buildThread({ returnedAt: new Date().toISOString() })] });

    expect(await screen.findByRole('button', { name: /Back from snooze/ })).toBeOnTheScreen();
  });
});

describe('tabs', () => {
  test('a tab has its unread count', async () => {
    await renderInbox();

    expect(await screen.findByRole('tab', { name: 'Priority, unread: 1' })).toBeSelected();
  });

  test('Other lists the threads without high priority', async () => {
    await renderInbox({ threads: buildThreadPair({ priority: 'low' }) });

    fireEvent.press(screen.getByRole('tab', { name: /^Other/ }));

    await expectOnlyMatchingThread();
  });

  test('leaving the last team removes the team tabs and selects Priority', async () => {
    const { api } = await renderInbox({ teams: [buildTeam()] });
    fireEvent.press(await screen.findByRole('tab', { name: 'Assigned to me' }));

    api.data.teams = [];
    await emitServerEvent({ type: 'teamChanged' });

    await screen.findByRole('tab', { name: /^Priority/, selected: true });
    expect(screen.getAllByRole('tab')).toHaveLength(2);
  });
});

describe('the filter sheet', () => {
  test.each<[string, Partial<ThreadDetail>]>([
    ['Snoozed', { status: 'snoozed' }],
    ['Sent', { hasOutgoing: true }],
    ['Archive', { status: 'archived' }],
    ['Spam', { status: 'spam' }],
    ['Trash', { status: 'trashed' }],
    ['Home', { mailboxId: 'home' }],
    ['Finance', { category: 'finance' }],
  ])('%s lists only threads with %j', async (name, fields) => {
    await renderInbox({
      threads: buildThreadPair(fields),
      mailboxes: [buildMailbox(), buildMailbox({ id: 'home', label: 'Home' })],
    });

    await selectFilter(name);

    await expectOnlyMatchingThread();
  });

  test('opens Drafts and Outbox', async () => {
    await renderInbox();

    await pressButton(/^Views and filters/);
    fireEvent.press(screen.getByText('Drafts and Outbox'));

    await waitFor(() => expect(getCurrentRoute().name).toBe('Drafts'));
  });

  test('a filter without results can be cleared', async () => {
    await renderInbox();
    await selectFilter('Finance');

    await pressButton('Clear filters');

    expect(await screen.findByText('Revised scope')).toBeOnTheScreen();
  });
});

describe('without threads', () => {
  test('Inbox clear leads to the open follow-ups', async () => {
    await renderInbox({
      threads: [buildThread({ status: 'archived', followUpState: 'awaitingThem' })],
    });
    await screen.findByText('Inbox clear');

    await pressButton('See 1 follow-up');

    expect(getCurrentRoute()).toEqual({ name: 'Tabs', params: { screen: 'FollowUps' } });
  });

  test('a user without a mailbox is led to Accounts', async () => {
    await renderInbox({ threads: [], mailboxes: [] });

    await pressButton('Add a mailbox');

    expect(getCurrentRoute().name).toBe('Accounts');
  });

  test('a first sync shows its progress, not Inbox clear', async () => {
    const syncProgress = { syncedCount: 1240, totalCount: 3100 };
    await renderInbox({
      threads: [],
      mailboxes: [buildMailbox({ syncState: 'syncing', syncProgress })],
    });

    expect(await screen.findByText('Fetching your mail')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Syncing Studio' })).toHaveAccessibilityValue({
      now: 40,
    });
  });

  test('a failed list can be retried', async () => {
    const api = startApiServer();
    api.failRoute('GET /threads');
    await renderScreen('Inbox', InboxScreen, { api });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });

    api.restoreRoute('GET /threads');
    fireEvent.press(retryButton);

    expect(await screen.findByText('Revised scope')).toBeOnTheScreen();
  });
});

describe('banners', () => {
  test('offline, the cached list stays under the banner', async () => {
    const { device } = await renderInbox();
    await screen.findByText('Revised scope');

    await act(async () => device.connectivity.setState('offline'));

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByText('Revised scope')).toBeOnTheScreen();
  });

  test('Retry removes the banner of an unreachable server that has returned', async () => {
    const { api } = await renderInbox();
    await screen.findByText('Revised scope');
    api.isReachable = false;
    await emitServerEvent({ type: 'threadsChanged' });
    const bannerTitle = await screen.findByText('Can’t reach Dunlin');

    api.isReachable = true;
    await pressButton('Retry');

    await waitFor(() => expect(bannerTitle).not.toBeOnTheScreen());
  });

  test('a mailbox with authError offers Reconnect', async () => {
    await renderInbox({ mailboxes: [buildMailbox({ syncState: 'authError' })] });

    await pressButton('Reconnect');

    expect(getCurrentRoute().name).toBe('ImapForm');
  });

  test('a mailbox that has not synced for over an hour shows the time', async () => {
    const lastSyncAt = new Date(Date.now() - 3.5 * 60 * 60 * 1000).toISOString();
    await renderInbox({ mailboxes: [buildMailbox({ lastSyncAt })] });

    expect(await screen.findByText(/3 hours ago/)).toBeOnTheScreen();
  });
});

test('pull to refresh requests a sync', async () => {
  const { api } = await renderInbox();
  await screen.findByText('Revised scope');

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  await waitFor(() => expect(api.getRequests('POST /mailbox-syncs')).toHaveLength(1));
});

test('the threads of a tab that was never opened are stored for offline reading', async () => {
  const thread = buildThread({ priority: 'low' });
  const { device } = await renderInbox({ threads: [thread] });

  await waitFor(async () => expect(await isThreadStored(device.fileStore, thread)).toBe(true));
});

test.each([
  ['Search', { name: 'Search' }],
  ['New email', { name: 'Composer', params: { mode: 'new' } }],
])("the floating bar's %s opens %j", async (name, expected) => {
  await renderInbox();

  await pressButton(name);

  expect(getCurrentRoute()).toEqual(expected);
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';

import { navigationRef } from '@/navigation/navigationRef';
import type { ThreadDetail } from '@/services/api/endpoints/api.schemas';
import { queryKeys } from '@/services/query/queryKeys';

import { buildMailbox, buildSuggestion, buildThread, TEAMMATE_ID, THREAD_ID } from '@test/builders';
import { pressButton } from '@test/controls';
import { getCurrentRoute, renderScreen } from '@test/render';
import { FollowUpsScreen } from './FollowUpsScreen';

const QUESTION = 'Has the invoice been approved?';

function buildFollowUp(waitingHourCount = 80, overrides: Partial<ThreadDetail> = {}): ThreadDetail {
  return buildThread({
    followUpState: 'awaitingThem',
    followUpSince: subHours(new Date(), waitingHourCount).toISOString(),
    openQuestions: [QUESTION],
    ...overrides,
  });
}

function renderFollowUps(threads = [buildFollowUp()]) {
  return renderScreen('FollowUps', FollowUpsScreen, { data: { threads } });
}

test('each question is listed under the group of whoever must reply', async () => {
  await renderFollowUps([
    buildFollowUp(),
    buildFollowUp(5, {
      id: 'mine',
      followUpState: 'awaitingMe',
      openQuestions: ['Can you drive?'],
    }),
  ]);

  const texts = await screen.findAllByText(/^Awaiting|\?$/);

  expect(texts.map((text) => text.props.children)).toEqual([
    'Awaiting your reply · 1',
    'Can you drive?',
    'Awaiting their reply · 1',
    QUESTION,
  ]);
});

test('the whole days waiting are shown, longest first', async () => {
  await renderFollowUps(
    [2, 47, 73].map((hourCount) => buildFollowUp(hourCount, { id: `waiting-${hourCount}` })),
  );

  const chips = await screen.findAllByText(/^New$|\d days?$/);

  expect(chips.map((chip) => chip.props.children)).toEqual(['3 days', '1 day', 'New']);
});

test("a group's count covers every page", async () => {
  await renderFollowUps(
    Array.from({ length: 51 }, (_, index) => buildFollowUp(80, { id: `thread-${index}` })),
  );

  expect(await screen.findByText('Awaiting their reply · 51')).toBeOnTheScreen();
});

describe('behind another screen', () => {
  async function invalidateHiddenLists() {
    const { api, queryClient } = await renderFollowUps();
    fireEvent.press(await screen.findByText(QUESTION));
    const initialRequestCount = api.getRequests('GET /threads').length;
    api.data.threads = [];
    await act(() => queryClient.invalidateQueries({ queryKey: queryKeys.threadLists }));
    return { api, initialRequestCount };
  }

  test('the lists are not refetched', async () => {
    const { api, initialRequestCount } = await invalidateHiddenLists();

    expect(api.getRequests('GET /threads')).toHaveLength(initialRequestCount);
  });

  test('a change shows when the screen returns', async () => {
    await invalidateHiddenLists();

    act(() => navigationRef.goBack());

    expect(await screen.findByRole('button', { name: 'Go to Inbox' })).toBeOnTheScreen();
  });
});

test('a long first group expands on request', async () => {
  const awaitingMe = ['a', 'b', 'c', 'd'].map((id) =>
    buildFollowUp(5, { id, followUpState: 'awaitingMe' }),
  );
  await renderFollowUps([...awaitingMe, buildFollowUp()]);

  await pressButton('Show 1 more');

  expect(screen.getAllByText('Draft reply')).toHaveLength(4);
});

test('picking a nudge opens it in the Composer', async () => {
  await renderFollowUps();

  await pressButton('Draft a nudge');
  fireEvent.press(await screen.findByText(buildSuggestion().body));

  expect(getCurrentRoute()).toEqual({
    name: 'Composer',
    params: { mode: 'reply', threadId: THREAD_ID, suggestion: buildSuggestion() },
  });
});

test('offline, drafting is unavailable', async () => {
  const { device } = await renderFollowUps();
  await screen.findByText(QUESTION);

  await act(async () => device.connectivity.setState('offline'));

  expect(screen.getByRole('button', { name: 'Draft a nudge' })).toBeDisabled();
});

test('Undo restores a follow-up that was marked done', async () => {
  await renderFollowUps();
  await pressButton('Mark done');
  await screen.findByText('Nothing to follow up');

  await pressButton('Undo');

  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
});

test('Snooze hides the follow-up and leaves the thread in the inbox', async () => {
  const { api } = await renderFollowUps();
  api.deferRoute('PATCH /threads/:id');

  await pressButton('Snooze');
  await pressButton(/^Tomorrow/);

  await screen.findByText('Nothing to follow up');
  await waitFor(() =>
    expect(api.getRequestBodies('PATCH /threads/:id')).toEqual([
      { followUpSnoozeUntil: expect.any(String), lastSeenMessageId: expect.any(String) },
    ]),
  );
});

test('a mailbox with AI off offers a plain reply', async () => {
  const data = { threads: [buildFollowUp()], mailboxes: [buildMailbox({ aiEnabled: false })] };
  await renderScreen('FollowUps', FollowUpsScreen, { data });

  await pressButton('Reply');

  const expected = { name: 'Composer', params: { mode: 'reply', threadId: THREAD_ID } };
  expect(getCurrentRoute()).toEqual(expected);
});

test('a thread that is assigned to a teammate is not listed', async () => {
  await renderFollowUps([buildFollowUp(80, { assigneeUserId: TEAMMATE_ID })]);

  expect(await screen.findByText('Nothing to follow up')).toBeOnTheScreen();
});

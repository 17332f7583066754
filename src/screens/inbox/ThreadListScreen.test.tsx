import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as threadRowText from '@/components/threadList/threadRowText';
import type { ListThreadsParams, ThreadDetail } from '@/services/api/endpoints/api.schemas';

import {
  buildMailbox,
  buildTeam,
  buildThread,
  buildUser,
  TEAMMATE_ID,
  THREAD_ID,
} from '@test/builders';
import { pressButton } from '@test/controls';
import { emitServerEvent } from '@test/events';
import { getCurrentRoute, renderScreen, type RenderOptions } from '@test/render';
import { ThreadListScreen } from './ThreadListScreen';

const FIRST_LINE = 'Can you send a revised quote by Friday?';
const SUMMARY = 'Needs a quote by Friday.';

function renderList(data?: RenderOptions['data'], filter: ListThreadsParams = { status: 'open' }) {
  return renderScreen('ThreadList', ThreadListScreen, { data, params: { title: 'Open', filter } });
}

function buildThreads(...subjects: string[]): ThreadDetail[] {
  return subjects.map((subject) => buildThread({ id: subject, subject }));
}

function findRow(subject = 'Revised scope') {
  return screen.findByLabelText(new RegExp(subject));
}

async function runRowAction(actionName: string) {
  fireEvent(await findRow(), 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('a row', () => {
  test('describes the thread to screen readers', async () => {
    await renderList({
      threads: [buildThread({ assigneeUserId: TEAMMATE_ID, hasAttachments: true })],
      mailboxes: [buildMailbox(), buildMailbox({ id: 'home' })],
      teams: [buildTeam()],
    });

    const expected = `Unread, Priya Nair, Revised scope, ${SUMMARY}, Work, Priority: High, Assigned to Theo Olsen, Studio, Has attachments`;
    expect(await screen.findByLabelText(expected, { exact: false })).toBeOnTheScreen();
  });

  test('opens its thread', async () => {
    await renderList();

    fireEvent.press(await findRow());

    expect(getCurrentRoute()).toEqual({ name: 'Thread', params: { threadId: THREAD_ID } });
  });

  test('replaces "Summarizing…" when the triage result arrives', async () => {
    const { api } = await renderList({
      threads: [buildThread({ triageState: 'pending', summary: undefined })],
    });
    await screen.findByText('Summarizing…');

    api.data.threads = [buildThread()];
    await emitServerEvent({ type: 'threadsChanged', threadIds: [THREAD_ID] });

    expect(await screen.findByText(SUMMARY)).toBeOnTheScreen();
  });

  test.each(['deferred', 'failed'] as const)(
    'shows the first line when triage is %s',
    async (triageState) => {
      await renderList({ threads: [buildThread({ triageState, summary: undefined })] });

      expect(await screen.findByText(FIRST_LINE)).toBeOnTheScreen();
    },
  );

  test('shows the first line when summaries are off', async () => {
    await renderList({ user: buildUser({ summariesEnabled: false }) });

    expect(await screen.findByText(FIRST_LINE)).toBeOnTheScreen();
  });

  test('names a missing sender and subject', async () => {
    await renderList({ threads: [buildThread({ subject: '', correspondent: { address: '' } })] });

    expect(await screen.findByLabelText(/Unknown sender, \(No subject\)/)).toBeOnTheScreen();
  });

  test('is the only one that renders when its thread arrives', async () => {
    const { api } = await renderList({ threads: buildThreads('First', 'Second') });
    await findRow('Second');
    // ThreadRow calls describeRow once per render.
    const describeRow = jest.spyOn(threadRowText, 'describeRow');

    api.data.threads.unshift(...buildThreads('Newest'));
    await emitServerEvent({ type: 'threadsChanged', threadIds: ['Newest'] });

    await findRow('Newest');
    expect(describeRow.mock.calls.map(([, row]) => row.thread.id)).toEqual(['Newest']);
  });
});

test('reaching the end loads the next page', async () => {
  await renderList({ threads: buildThreads('First', 'Second') }, { limit: 1 });
  await findRow('First');

  fireEvent(screen.getByTestId('thread-list'), 'endReached');

  expect(await findRow('Second')).toBeOnTheScreen();
});

test('returning to the top drops all but the first two pages', async () => {
  await renderList({ threads: buildThreads('First', 'Second', 'Third') }, { limit: 1 });
  for (const subject of ['First', 'Second']) {
    await findRow(subject);
    fireEvent(screen.getByTestId('thread-list'), 'endReached');
  }
  const thirdRow = await findRow('Third');

  fireEvent(screen.getByTestId('thread-list'), 'startReached');

  await waitFor(() => expect(thirdRow).not.toBeOnTheScreen());
});

describe('moving a thread', () => {
  test('an archived thread leaves the list in the same render as the action', async () => {
    await renderList();
    const row = await findRow();

    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'Archive' } });

    expect(row).not.toBeOnTheScreen();
  });

  test('Undo returns an archived thread to the list', async () => {
    const { api } = await renderList();
    await runRowAction('Archive');
    await screen.findByText('No conversations here');

    await pressButton('Undo');

    await findRow();
    await waitFor(() =>
      expect(api.getRequestBodies('PATCH /threads/:id')).toMatchObject([
        { status: 'archived' },
        { status: 'open' },
      ]),
    );
  });

  test.each(['snoozed', 'archived', 'spam', 'trashed'] as const)(
    'a %s thread can return to the inbox',
    async (status) => {
      const { api } = await renderList({ threads: [buildThread({ status })] }, { status });

      await runRowAction('Move to Inbox');

      await waitFor(() => expect(api.data.threads).toMatchObject([{ status: 'open' }]));
    },
  );

  test('Tomorrow snoozes until 8:00 local time', async () => {
    const { api } = await renderList();
    await runRowAction('Snooze');

    await pressButton(/^Tomorrow/);

    await waitFor(() =>
      expect(new Date(api.data.threads[0]?.snoozeUntil ?? '').getHours()).toBe(8),
    );
  });

  async function snoozeUntilCustomTime(time: string) {
    await runRowAction('Snooze');
    await pressButton('Pick a date and time');
    fireEvent(screen.getByLabelText('Pick a date and time'), 'change', new Date(time));
    await pressButton('Done');
  }

  test('a custom snooze time is sent', async () => {
    const snoozeUntil = '2999-03-01T14:30:00.000Z';
    const { api } = await renderList();

    await snoozeUntilCustomTime(snoozeUntil);

    await waitFor(() =>
      expect(api.data.threads).toMatchObject([{ status: 'snoozed', snoozeUntil }]),
    );
  });

  test('a custom snooze time in the past is refused', async () => {
    await renderList();

    await snoozeUntilCustomTime('2020-01-01T00:00:00Z');

    expect(screen.getByRole('alert')).toHaveTextContent('Pick a time in the future.');
  });
});

describe('selection', () => {
  async function selectTwoOfThreeRows() {
    const context = await renderList({ threads: buildThreads('First', 'Second', 'Third') });
    fireEvent(await findRow('First'), 'longPress');
    fireEvent.press(await findRow('Second'));
    return context;
  }

  test('an action moves the selected threads only', async () => {
    const { api } = await selectTwoOfThreeRows();

    await pressButton('Archive');

    await waitFor(() =>
      expect(api.data.threads.map(({ status }) => status)).toEqual([
        'archived',
        'archived',
        'open',
      ]),
    );
  });

  test.each<[string, Partial<ThreadDetail>]>([
    ['Mark as read', { isRead: true }],
    ['Move to Trash', { status: 'trashed' }],
    ['Report spam', { status: 'spam' }],
  ])('%s sets %j', async (name, expected) => {
    const { api } = await selectTwoOfThreeRows();

    await pressButton('More actions');
    await pressButton(name);

    await waitFor(() => expect(api.data.threads.slice(0, 2)).toMatchObject([expected, expected]));
  });

  test('Select all checks every row', async () => {
    await selectTwoOfThreeRows();

    await pressButton('More actions');
    await pressButton('Select all');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
  });

  test('a thread that leaves the list leaves the selection', async () => {
    const { api } = await selectTwoOfThreeRows();

    api.data.threads.shift();
    await emitServerEvent({ type: 'threadsChanged' });

    expect(await screen.findByText('1 selected')).toBeOnTheScreen();
  });
});

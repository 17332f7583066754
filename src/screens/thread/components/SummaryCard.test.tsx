import { screen, waitFor } from '@testing-library/react-native';

import { buildMailbox, buildThread, buildUser, THREAD_ID } from '@test/builders';
import { pressButton } from '@test/controls';
import { emitServerEvent } from '@test/events';
import { openThread } from '@test/threadScreen';

const SUMMARY = 'Needs a quote by Friday.';
const QUESTION = 'Could we start on 1 February?';
const TRIAGE_ROUTE = 'POST /threads/:id/triage';

test('replaces "Summarizing…" with the summary when triage ends', async () => {
  const { api } = await openThread({ triageState: 'pending', summary: undefined, isRead: true });
  await screen.findByText('Summarizing…');
  api.data.threads = [buildThread({ summary: SUMMARY, isRead: true })];

  await emitServerEvent({ type: 'threadsChanged', threadIds: [THREAD_ID] });

  expect(await screen.findByText(SUMMARY)).toBeOnTheScreen();
});

test('lists the open questions', async () => {
  await openThread({ openQuestions: [QUESTION] });

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test.each([
  [{}, 'A client sets a deadline.'],
  [{ isPriorityManual: true }, 'This priority was set by hand.'],
  [{ isPriorityFromRule: true }, 'A sorting rule for this sender set this priority.'],
])('with %j, "Why high?" answers %j', async (overrides, expected) => {
  await openThread({ priorityReason: 'A client sets a deadline.', ...overrides });

  await pressButton('Why high?');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('requests the triage of a deferred thread', async () => {
  const { api } = await openThread({ triageState: 'deferred', summary: undefined });

  await waitFor(() => expect(api.getRequests(TRIAGE_ROUTE)).toHaveLength(1));
});

test('offers to try a failed triage again', async () => {
  const { api } = await openThread({ triageState: 'failed', summary: undefined });

  await pressButton('Try again');

  await waitFor(() => expect(api.getRequests(TRIAGE_ROUTE)).toHaveLength(1));
});

test('shows only the open questions when summaries are off', async () => {
  await openThread({ openQuestions: [QUESTION] }, { user: buildUser({ summariesEnabled: false }) });

  expect(await screen.findByRole('heading', { name: 'Open questions' })).toBeOnTheScreen();
  expect(screen.queryByText(SUMMARY)).not.toBeOnTheScreen();
});

test('requests no triage when AI is off for the mailbox', async () => {
  const mailboxes = [buildMailbox({ aiEnabled: false })];

  const { api } = await openThread({ triageState: 'deferred' }, { mailboxes });

  expect(screen.queryByText('Summarizing…')).not.toBeOnTheScreen();
  expect(api.getRequests(TRIAGE_ROUTE)).toEqual([]);
});

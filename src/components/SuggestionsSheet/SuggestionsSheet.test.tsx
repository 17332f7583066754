import { screen, waitFor } from '@testing-library/react-native';

import { startApiServer } from '@test/apiServer';
import { buildMailbox, buildSuggestion, buildThread, MAILBOX_ID } from '@test/builders';
import { fillField, pressButton } from '@test/controls';
import { createFakeDevice } from '@test/fakeDevice';
import { getCurrentRoute, renderComponent, type RenderOptions } from '@test/render';

import { SuggestionsSheet } from './SuggestionsSheet';
import type { SuggestionTarget } from './useSuggestions';

const REPLY_ROUTE = 'POST /threads/:id/reply-suggestions';

async function renderSheet(target: SuggestionTarget = buildThread(), options?: RenderOptions) {
  const onPick = jest.fn();
  const sheet = <SuggestionsSheet visible target={target} onClose={jest.fn()} onPick={onPick} />;
  return { onPick, ...(await renderComponent(sheet, options)) };
}

test('passes on the suggestion that the user picks', async () => {
  const { onPick } = await renderSheet();

  await pressButton(/Agree/);

  expect(onPick).toHaveBeenCalledWith(buildSuggestion());
});

test('shows placeholders while the model writes', async () => {
  const api = startApiServer();
  api.deferRoute(REPLY_ROUTE);

  await renderSheet(buildThread(), { api });

  expect(await screen.findByRole('progressbar', { name: 'Loading…' })).toBeOnTheScreen();
});

test('regenerates the suggestions', async () => {
  const { api } = await renderSheet();
  await screen.findByText('Agree');
  api.data.suggestions = [buildSuggestion({ label: 'Decline' })];

  await pressButton('New suggestions');

  expect(await screen.findByText('Decline')).toBeOnTheScreen();
});

test('calls the model once more for an instruction', async () => {
  const { api } = await renderSheet();
  await screen.findByText('Agree');

  await fillField('Or say what to write…', ' Decline politely ');
  await pressButton('Write it');

  const expected = [{}, { instruction: 'Decline politely' }];
  await waitFor(() => expect(api.getRequestBodies(REPLY_ROUTE)).toEqual(expected));
});

test('refuses an instruction over 1,000 characters', async () => {
  await renderSheet();

  await fillField('Or say what to write…', 'x'.repeat(1_001));

  expect(screen.getByText('This is too long.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Write it' })).toBeDisabled();
});

test('waits for an instruction before it writes a new email', async () => {
  const target = { mailboxId: MAILBOX_ID, subject: 'Lunch' };
  const { api } = await renderSheet(target);

  await fillField('Say what to write…', 'Invite Sam');
  await pressButton('Write it');

  await screen.findByText('Agree');
  expect(api.getRequestBodies('POST /draft-suggestions')).toEqual([
    { ...target, instruction: 'Invite Sam' },
  ]);
});

test('is titled as a nudge while the other side owes a reply', async () => {
  await renderSheet(buildThread({ followUpState: 'awaitingThem' }));

  expect(await screen.findByRole('heading', { name: 'Draft a nudge' })).toBeOnTheScreen();
});

test('retries after the model was unavailable', async () => {
  const api = startApiServer();
  api.failRoute(REPLY_ROUTE, 'aiUnavailable', { status: 503 });
  await renderSheet(buildThread(), { api });
  await screen.findByText(/AI is unavailable right now/);
  api.restoreRoute(REPLY_ROUTE);

  await pressButton('Retry');

  expect(await screen.findByText('Agree')).toBeOnTheScreen();
});

test('is unavailable offline', async () => {
  const device = createFakeDevice();
  device.connectivity.setState('offline');

  await renderSheet(buildThread(), { device });

  expect(await screen.findByText('AI is unavailable offline.')).toBeOnTheScreen();
});

test('says when AI is turned off for the mailbox', async () => {
  await renderSheet(buildThread(), { data: { mailboxes: [buildMailbox({ aiEnabled: false })] } });

  expect(await screen.findByText('AI is turned off for this mailbox.')).toBeOnTheScreen();
});

test('leads a user without a tone to its screen', async () => {
  await renderSheet();

  await pressButton('Learn my tone');

  expect(getCurrentRoute().name).toBe('Tone');
});

import { screen, waitFor } from '@testing-library/react-native';

import type { Draft } from '@/services/api/endpoints/api.schemas';
import { buildDraft, THREAD_ID } from '@test/builders';
import { pressButton } from '@test/controls';
import { DRAFT_ID, storeLocalDraft } from '@test/drafts';
import { createFakeDevice } from '@test/fakeDevice';
import { getCurrentRoute, renderScreen } from '@test/render';

import { DraftsScreen } from './DraftsScreen';

function renderServerDraft(overrides: Partial<Draft>) {
  const drafts = [buildDraft({ sendState: 'failed', ...overrides })];
  return renderScreen('Drafts', DraftsScreen, { data: { drafts } });
}

test('offers a new email when it is empty', async () => {
  await renderScreen('Drafts', DraftsScreen);

  await pressButton('New email');

  expect(getCurrentRoute()).toEqual({ name: 'Composer', params: { mode: 'new' } });
});

test('opens a draft in the Composer', async () => {
  await storeLocalDraft();
  await renderScreen('Drafts', DraftsScreen);

  await pressButton(/Here is the quote/);

  expect(getCurrentRoute().params).toEqual({ mode: 'draft', draftId: DRAFT_ID });
});

test('discards a draft after a confirmation', async () => {
  await storeLocalDraft();
  await renderScreen('Drafts', DraftsScreen);

  await pressButton('Discard');
  await screen.findByText('Discard this email?');
  await pressButton('Discard');

  expect(await screen.findByText('No drafts')).toBeOnTheScreen();
});

test('says why a queued email waits', async () => {
  const device = createFakeDevice();
  device.connectivity.setState('offline');
  await storeLocalDraft({ state: 'queued' });

  await renderScreen('Drafts', DraftsScreen, { device });

  expect(await screen.findByText('Will be sent when you’re back online')).toBeOnTheScreen();
});

test('shows when a scheduled email leaves', async () => {
  await renderServerDraft({ sendState: 'queued', sendAt: '2099-06-15T12:00:00Z' });

  expect(await screen.findByText(/^Will be sent .*2099/)).toBeOnTheScreen();
});

test('Cancel send reopens a scheduled email in the Composer', async () => {
  await renderServerDraft({ sendState: 'queued', sendAt: '2099-06-15T12:00:00Z' });

  await pressButton('Cancel send');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Composer'));
});

test('names a rejected recipient', async () => {
  await renderServerDraft({ error: 'recipientRejected', rejectedRecipients: ['sam@example.org'] });

  expect(await screen.findByText('The mail server rejected sam@example.org.')).toBeOnTheScreen();
});

test('names a removed mailbox as the cause of a failure', async () => {
  await storeLocalDraft({ state: 'failed', failure: { code: 'notFound' } });

  await renderScreen('Drafts', DraftsScreen, { data: { mailboxes: [] } });

  expect(await screen.findByText('Can’t send from this mailbox')).toBeOnTheScreen();
});

test('says that an email with an unknown outcome may have been sent', async () => {
  await renderServerDraft({ error: 'mayHaveBeenSent' });

  expect(await screen.findByText(/may have been sent/)).toBeOnTheScreen();
});

test.each([
  ['smtpUnreachable', 'Retry'],
  ['mayHaveBeenSent', 'Send again'],
  ['alreadyAnswered', 'Send anyway'],
] as const)('after %s, "%s" asks the server to retry', async (error, label) => {
  const { api } = await renderServerDraft({ error });

  await pressButton(label);

  await waitFor(() => expect(api.getRequests('POST /drafts/:id/retry')).toHaveLength(1));
});

test('Review opens the thread that somebody else answered', async () => {
  await renderServerDraft({ error: 'alreadyAnswered', threadId: THREAD_ID });

  await pressButton('Review');

  expect(getCurrentRoute()).toEqual({ name: 'Thread', params: { threadId: THREAD_ID } });
});

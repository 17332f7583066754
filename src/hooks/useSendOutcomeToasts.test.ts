import { screen, waitFor } from '@testing-library/react-native';

import { buildDraft } from '@test/builders';
import { pressButton } from '@test/controls';
import { readStoredDrafts, storeLocalDraft } from '@test/drafts';
import { emitServerEvent } from '@test/events';
import { getCurrentRoute, renderAppHook } from '@test/render';

import { useSendOutcomeToasts } from './useSendOutcomeToasts';

async function finishSend(sendState: 'sent' | 'failed') {
  await storeLocalDraft({ state: 'submitted', serverStage: 'sendRequested' });
  const data = { drafts: [buildDraft({ sendState: 'sending' })] };
  const { api } = await renderAppHook(useSendOutcomeToasts, { data });
  api.data.drafts = [buildDraft({ sendState })];
  await emitServerEvent({ type: 'draftChanged' });
  return { api };
}

test('confirms a delivery', async () => {
  await finishSend('sent');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

test('shows no delivery toast while another email has failed', async () => {
  const { api } = await finishSend('failed');
  const otherDraft = buildDraft({ id: 'other', sendState: 'sending' });
  api.data.drafts.push(otherDraft);
  await emitServerEvent({ type: 'draftChanged' });
  await waitFor(async () => expect(await readStoredDrafts()).toHaveLength(2));

  otherDraft.sendState = 'sent';
  await emitServerEvent({ type: 'draftChanged' });
  await waitFor(async () => expect(await readStoredDrafts()).toHaveLength(1));

  expect(screen.queryByText('Sent')).not.toBeOnTheScreen();
});

test('leads from a failure to the Outbox', async () => {
  await finishSend('failed');

  await pressButton('View');

  expect(getCurrentRoute().name).toBe('Drafts');
});

import { screen } from '@testing-library/react-native';

import { buildDraft } from '@test/builders';
import { pressButton } from '@test/composer';
import { storeLocalDraft } from '@test/drafts';
import { emitServerEvent } from '@test/events';
import { getCurrentRoute, renderAppHook } from '@test/render';

import { useSendOutcomeToasts } from './useSendOutcomeToasts';

async function finishSend(sendState: 'sent' | 'failed') {
  await storeLocalDraft({ state: 'submitted', serverStage: 'sendRequested' });
  const data = { drafts: [buildDraft({ sendState: 'sending' })] };
  const { api } = await renderAppHook(useSendOutcomeToasts, { data });
  api.data.drafts = [buildDraft({ sendState })];
  await emitServerEvent({ type: 'draftChanged' });
}

test('confirms a delivery', async () => {
  await finishSend('sent');

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

test('leads from a failure to the Outbox', async () => {
  await finishSend('failed');

  await pressButton('View');

  expect(getCurrentRoute().name).toBe('Drafts');
});

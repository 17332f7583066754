import { act, screen } from '@testing-library/react-native';

import { LEARNED_TONE_PROFILE } from '@test/apiServer/routes/user';
import { buildUser, TIMESTAMP } from '@test/builders';
import { fillField, pressButton } from '@test/controls';
import { renderScreen } from '@test/render';

import { ToneScreen } from './ToneScreen';

const SAMPLE_TEXT = 'Hi Priya, sounds great. Cheers, Mara';

async function pasteSample() {
  const context = await renderScreen('Tone', ToneScreen);
  await pressButton('Paste an email');
  await fillField('Sample 1', SAMPLE_TEXT);
  return context;
}

test('shows the profile learned from a pasted email', async () => {
  const { api } = await pasteSample();

  await pressButton('Learn my tone');

  expect(await screen.findByDisplayValue(LEARNED_TONE_PROFILE)).toBeOnTheScreen();
  expect(api.getRequestBodies('PUT /me/tone')).toEqual([{ samples: [SAMPLE_TEXT] }]);
});

test('adds an email picked from Sent as a sample', async () => {
  const toneSamples = [
    { messageId: 'message-sent', subject: 'Kickoff', to: [], text: SAMPLE_TEXT, sentAt: TIMESTAMP },
  ];
  await renderScreen('Tone', ToneScreen, { data: { toneSamples } });
  await pressButton('Pick from Sent');

  await pressButton(/Kickoff/);

  expect(await screen.findByLabelText('Sample 1')).toHaveDisplayValue(SAMPLE_TEXT);
});

test('takes at most three samples', async () => {
  await pasteSample();

  await pressButton('Paste an email');
  await pressButton('Paste an email');

  expect(screen.queryByRole('button', { name: 'Paste an email' })).not.toBeOnTheScreen();
});

test('keeps the sample when the model is down', async () => {
  const { api } = await pasteSample();
  api.failRoute('PUT /me/tone', 'aiUnavailable');

  await pressButton('Learn my tone');

  await screen.findByText(/AI is unavailable/);
  expect(screen.getByLabelText('Sample 1')).toHaveDisplayValue(SAMPLE_TEXT);
});

test('saves an edited profile', async () => {
  const { api } = await renderScreen('Tone', ToneScreen, {
    data: { user: buildUser({ toneProfile: 'Formal.' }) },
  });
  await fillField('How you write', 'Casual.');

  await pressButton('Save');

  await screen.findByText('Saved');
  expect(api.data.user.toneProfile).toBe('Casual.');
});

test('refuses a profile of more than 2,000 characters', async () => {
  await renderScreen('Tone', ToneScreen);
  await fillField('How you write', 'x'.repeat(2001));

  await pressButton('Save');

  expect(await screen.findByText('This is too long.')).toBeOnTheScreen();
});

test('shows AI as unavailable offline', async () => {
  const { device } = await pasteSample();

  await act(async () => device.connectivity.setState('offline'));

  expect(screen.getByText(/AI is unavailable/)).toBeOnTheScreen();
});

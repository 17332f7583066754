import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@test/controls';
import { getCurrentRoute } from '@test/render';
import { openThread } from '@test/threadScreen';

test.each([
  ['open', ['Archive'], 'archived'],
  ['open', ['Snooze', /Next week/], 'snoozed'],
  ['open', ['More actions', 'Move to Trash'], 'trashed'],
  ['open', ['More actions', 'Report spam'], 'spam'],
  ['trashed', ['Move to Inbox'], 'open'],
] as const)('in status %s, %j sets %s', async (status, buttonNames, expected) => {
  const { api } = await openThread({ status });

  for (const name of buttonNames) await pressButton(name);

  await waitFor(() => expect(api.data.threads[0]?.status).toBe(expected));
});

test('returns to the list after archiving', async () => {
  await openThread();

  await pressButton('Archive');

  expect(getCurrentRoute().name).toBe('Tabs');
});

test('offers Undo after archiving', async () => {
  await openThread();

  await pressButton('Archive');

  expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('marks the thread unread', async () => {
  const { api } = await openThread({ isRead: true });

  await pressButton('More actions');
  await pressButton('Mark as unread');

  await waitFor(() => expect(api.data.threads[0]?.isRead).toBe(false));
});

test('unsubscribes in one tap', async () => {
  await openThread({ canUnsubscribe: true });

  await pressButton('More actions');
  await pressButton('Unsubscribe');

  expect(await screen.findByText('Unsubscribed')).toBeOnTheScreen();
});

test('opens the unsubscribe link of a sender without one-click support', async () => {
  const url = 'https://news.example/unsubscribe';
  const { api, device } = await openThread({ canUnsubscribe: true });
  api.overrideRoute('POST /threads/:id/unsubscribe', () => ({ isUnsubscribed: false, url }));

  await pressButton('More actions');
  await pressButton('Unsubscribe');

  await waitFor(() => expect(device.browser.openLink).toHaveBeenCalledWith(url));
});

test('gives an unsubscribe email without a subject one', async () => {
  const url = 'mailto:leave@news.example';
  const { api } = await openThread({ canUnsubscribe: true });
  api.overrideRoute('POST /threads/:id/unsubscribe', () => ({ isUnsubscribed: false, url }));

  await pressButton('More actions');
  await pressButton('Unsubscribe');

  const expected = { mode: 'mailto', url: `${url}?subject=unsubscribe` };
  await waitFor(() => expect(getCurrentRoute().params).toEqual(expected));
});

test('offers no unsubscription for personal mail', async () => {
  await openThread({ canUnsubscribe: false });

  await pressButton('More actions');

  expect(screen.queryByRole('button', { name: 'Unsubscribe' })).not.toBeOnTheScreen();
});

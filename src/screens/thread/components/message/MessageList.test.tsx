import { screen } from '@testing-library/react-native';

import { buildMessage, MAILBOX_ID } from '@test/builders';
import { pressButton } from '@test/controls';
import { getCurrentRoute } from '@test/render';
import { openMessage, openThread } from '@test/threadScreen';

function openReadMessages(length: number) {
  const messages = Array.from({ length }, (_, index) =>
    buildMessage({
      id: `message-${index}`,
      snippet: `Snippet ${index}`,
      bodyText: `Body ${index}`,
      isRead: true,
    }),
  );
  return openThread({ messages, isRead: true });
}

test('expands only the newest of the read messages', async () => {
  await openReadMessages(3);

  expect(screen.getByText(/^Body/)).toHaveTextContent('Body 2');
});

test('expands an older message on a tap', async () => {
  await openReadMessages(2);

  await pressButton(/Snippet 0/);

  expect(screen.getByText('Body 0')).toBeOnTheScreen();
});

test('collapses a message again', async () => {
  await openReadMessages(2);

  await pressButton(/Collapse email/);

  expect(screen.getByText('Snippet 1')).toBeOnTheScreen();
});

test('renders only a window of 5,000 revealed messages', async () => {
  await openReadMessages(5_000);

  await pressButton('4,996 earlier emails');

  expect(screen.getByText('Snippet 1')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Snippet/).length).toBeLessThan(50);
});

test('opens the contact of the sender', async () => {
  await openThread();

  await pressButton('About Priya Nair');

  const params = { mailboxId: MAILBOX_ID, address: 'priya@example.org' };
  expect(getCurrentRoute()).toEqual({ name: 'Contact', params });
});

test('lists all 40 recipients on request', async () => {
  const cc = Array.from({ length: 40 }, (_, index) => ({ address: `guest${index}@example.org` }));
  await openMessage({ cc });

  await pressButton(/to me, guest0@example.org/);
  await pressButton('Show all (40)');

  expect(screen.getByText('guest39@example.org')).toBeOnTheScreen();
});

test('explains why a message has no body', async () => {
  await openMessage({ notice: 'tooLarge' });

  expect(screen.getByText('This email is too large to show in full.')).toBeOnTheScreen();
});

test('names the recipient of a bounced email', async () => {
  await openMessage({ bouncedRecipients: ['gone@example.org'] });

  expect(screen.getByText('Your email wasn’t delivered')).toBeOnTheScreen();
  expect(screen.getByText('gone@example.org')).toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';

import { MAILBOX_ID } from '@test/builders';
import { pressButton, selectOption } from '@test/controls';
import { openThread } from '@test/threadScreen';

test('shows a new category before the server confirms it', async () => {
  const { api } = await openThread({ category: 'newsletter' });
  api.deferRoute('PATCH /threads/:id');

  await pressButton('Category: Newsletter');
  await selectOption('Work');

  expect(await screen.findByRole('button', { name: 'Category: Work' })).toBeOnTheScreen();
});

test('saves a new priority', async () => {
  const { api } = await openThread({ priority: 'high' });

  await pressButton('Priority: High');
  await selectOption('Low');

  await waitFor(() => expect(api.data.threads[0]?.priority).toBe('low'));
});

test('turns a correction into a rule for the sender', async () => {
  const { api } = await openThread({ category: 'work' });
  await pressButton('Category: Work');
  await selectOption('Finance');

  await pressButton(/Always do this for this sender/);

  await screen.findByText(/Rule saved/);
  expect(api.getRequestBodies('POST /sorting-rules')).toEqual([
    { mailboxId: MAILBOX_ID, senderAddress: 'priya@example.org', category: 'finance' },
  ]);
});

test('ends the snooze of a follow-up', async () => {
  const followUpSnoozeUntil = new Date(Date.now() + 3_600_000).toISOString();
  const { api } = await openThread({ followUpState: 'awaitingMe', followUpSnoozeUntil });

  await pressButton(/^Remove Follow-ups · Snoozed until/);

  const expected = [{ followUpSnoozeUntil: null }];
  await waitFor(() => expect(api.getRequestBodies('PATCH /threads/:id')).toMatchObject(expected));
});

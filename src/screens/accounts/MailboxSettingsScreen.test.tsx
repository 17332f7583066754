import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Mailbox } from '@/services/api/endpoints/api.schemas';
import { buildMailbox, MAILBOX_ID, TEAM_ID } from '@test/builders';
import { fillField, pressButton } from '@test/controls';
import { getCurrentRoute, renderScreen } from '@test/render';

import { MailboxSettingsScreen } from './MailboxSettingsScreen';

function renderSettings(overrides?: Partial<Mailbox>) {
  return renderScreen('MailboxSettings', MailboxSettingsScreen, {
    params: { mailboxId: MAILBOX_ID },
    data: { mailboxes: [buildMailbox({ id: 'mailbox-first' }), buildMailbox(overrides)] },
  });
}

test('saves the label, sender name, signature and aliases', async () => {
  const { api } = await renderSettings();
  await fillField('Label', ' Work ');
  await fillField('Sender name', 'Mara K.');
  await fillField('Signature', 'Mara\nStudio');
  await fillField('Aliases', 'Hi@example.com; hi@example.com,jobs@example.com');

  await pressButton('Save');

  await screen.findByText('Saved');
  expect(api.getRequestBodies('PATCH /mailboxes/:id')).toEqual([
    {
      label: 'Work',
      senderName: 'Mara K.',
      signature: 'Mara\nStudio',
      aliases: ['hi@example.com', 'jobs@example.com'],
    },
  ]);
});

test('marks an invalid alias', async () => {
  await renderSettings();
  await fillField('Aliases', 'hi@example.com, jobs');

  await pressButton('Save');

  expect(await screen.findByText('Enter a valid email address.')).toBeOnTheScreen();
});

test('turns AI off', async () => {
  const { api } = await renderSettings();

  await userEvent.press(await screen.findByRole('switch', { name: /Use AI/ }));

  await waitFor(() =>
    expect(api.getRequestBodies('PATCH /mailboxes/:id')).toEqual([{ aiEnabled: false }]),
  );
});

test('shows AI as on again when turning it off fails', async () => {
  const { api } = await renderSettings();
  api.failRoute('PATCH /mailboxes/:id', 'network');

  await userEvent.press(await screen.findByRole('switch', { name: /Use AI/ }));

  await screen.findByText(/Can’t reach Dunlin/);
  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('makes the mailbox the default sender', async () => {
  const { api } = await renderSettings();

  await pressButton(/Make this the default mailbox/);

  await waitFor(() => expect(api.data.user.defaultMailboxId).toBe(MAILBOX_ID));
});

test('removes the mailbox after a confirmation', async () => {
  const { api } = await renderSettings();
  await pressButton('Remove mailbox');

  await pressButton('Remove');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  expect(api.getRequests('DELETE /mailboxes/:id')).toMatchObject([{ id: MAILBOX_ID }]);
});

test('keeps the mailbox when the removal is cancelled', async () => {
  const { api } = await renderSettings();
  await pressButton('Remove mailbox');

  await pressButton('Cancel');

  expect(api.getRequests('DELETE /mailboxes/:id')).toEqual([]);
});

test('offers a team member neither editing nor removal', async () => {
  await renderSettings({ teamId: TEAM_ID, canManage: false });

  await screen.findByText(/admins manage this mailbox/);

  expect(screen.queryByLabelText('Signature')).not.toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove mailbox' })).not.toBeOnTheScreen();
});

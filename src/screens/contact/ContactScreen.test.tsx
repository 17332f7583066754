import { screen } from '@testing-library/react-native';

import type { Contact } from '@/services/api/endpoints/api.schemas';
import type { ApiData } from '@test/apiServer/data';
import { buildThread, MAILBOX_ID, TEAMMATE_ID, THREAD_ID, USER_ID } from '@test/builders';
import { pressButton } from '@test/controls';
import { getCurrentRoute, renderScreen } from '@test/render';
import { buildSharedMailboxData } from '@test/threadScreen';

import { ContactScreen } from './ContactScreen';

const params = { mailboxId: MAILBOX_ID, address: 'priya@example.org' };
const contact: Contact = {
  id: 'contact-priya',
  ownerScope: USER_ID,
  name: 'Priya Nair',
  emails: [params.address],
  organization: 'Fernway Hotels',
  note: 'Prefers calls before noon.',
  firstSeenAt: '2020-03-04T12:00:00Z',
  lastSeenAt: '2021-05-06T12:00:00Z',
};

async function renderContact(data: Partial<ApiData> = {}) {
  await renderScreen('Contact', ContactScreen, { params, data: { contacts: [contact], ...data } });
  await screen.findByRole('heading', { name: 'Priya Nair' });
}

test('shows the organization, address, dates and note', async () => {
  await renderContact();

  expect(screen.root).toHaveTextContent(
    /Fernway Hotels.*priya@example\.org.*2020First contact.*2021Last contact.*Private notePrefers calls/,
  );
});

test('labels the note of a shared mailbox as the team’s', async () => {
  await renderContact(buildSharedMailboxData());

  expect(await screen.findByRole('heading', { name: 'Team note' })).toBeOnTheScreen();
});

test('lists an open follow-up', async () => {
  await renderContact({ threads: [buildThread({ followUpState: 'awaitingThem' })] });

  expect(screen.getByRole('button', { name: /Awaiting their reply/ })).toBeOnTheScreen();
});

test('names the assignee of an assigned thread', async () => {
  const threads = [buildThread({ assigneeUserId: TEAMMATE_ID })];

  await renderContact({ ...buildSharedMailboxData(), threads });

  expect(await screen.findByRole('button', { name: /Assigned to Theo/ })).toBeOnTheScreen();
});

test('opens a recent thread', async () => {
  await renderContact();

  await pressButton(/Revised scope/);

  expect(getCurrentRoute()).toEqual({ name: 'Thread', params: { threadId: THREAD_ID } });
});

test('writes to the contact from the same mailbox', async () => {
  await renderContact();

  await pressButton('Write to Priya Nair');

  const to = [{ name: 'Priya Nair', address: params.address }];
  expect(getCurrentRoute().params).toEqual({ mode: 'new', mailboxId: MAILBOX_ID, to });
});

test('asks which of several addresses to write to', async () => {
  await renderContact({ contacts: [{ ...contact, emails: [params.address, 'p@example.net'] }] });

  await pressButton('Write to Priya Nair');
  await pressButton('p@example.net');

  expect(getCurrentRoute().params).toMatchObject({ to: [{ address: 'p@example.net' }] });
});

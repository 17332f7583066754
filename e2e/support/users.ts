import { expect } from '@playwright/test';

import type * as Api from '@/services/api/endpoints/api.schemas';

import { callApi } from './api';
import { createAddress, createMailAccount, deliverEmail, type TestEmail } from './mail';

export interface TestUser extends Api.User {
  token: string;
}

/** Opens a session for an existing or a new address, without a code. */
export async function createSession(email: string): Promise<TestUser> {
  const { token, user } = await callApi<Api.Session>('POST', '/dev/sessions', { email });
  return { ...user, token };
}

export async function createUser(displayName = 'Ines Moreau'): Promise<TestUser> {
  const { token } = await createSession(createAddress(displayName));
  return { ...(await callApi<Api.User>('PATCH', '/me', { displayName }, token)), token };
}

interface MailboxOptions {
  address?: string;
  teamId?: string;
  /** Present in the account before the first sync. */
  emails?: TestEmail[];
}

/** Connects a new mail account and waits until its first sync is complete. */
export async function connectMailbox(
  user: TestUser,
  { address, teamId, emails = [] }: MailboxOptions = {},
): Promise<Api.Mailbox> {
  const account = await createMailAccount(address);
  for (const email of emails) await deliverEmail(account.address, email);
  const mailbox = await callApi<Api.Mailbox>(
    'POST',
    '/mailboxes',
    { ...account, teamId },
    user.token,
  );

  async function getSyncState() {
    const { items } = await callApi<Api.MailboxList>('GET', '/mailboxes', undefined, user.token);
    return items.find(({ id }) => id === mailbox.id)?.syncState;
  }
  await expect.poll(getSyncState).toBe('ok');
  return mailbox;
}

/** Waits until the thread with `subject` is synced and triaged. */
export async function waitForThread(user: TestUser, subject: string): Promise<Api.Thread> {
  async function findThread() {
    const { items } = await callApi<Api.ThreadList>(
      'GET',
      '/threads?limit=100',
      undefined,
      user.token,
    );
    return items.find((thread) => thread.subject === subject && thread.triageState !== 'pending');
  }
  await expect.poll(findThread, `a triaged thread with the subject "${subject}"`).toBeDefined();
  return (await findThread()) as Api.Thread;
}

export async function createTeam(admin: TestUser, members: TestUser[] = [], name = 'Studio') {
  const team = await callApi<Api.Team>('POST', '/teams', { name }, admin.token);
  for (const { email, token } of members) {
    await callApi('POST', `/teams/${team.id}/invitations`, { email, role: 'member' }, admin.token);
    await callApi('POST', `/teams/${team.id}/join`, undefined, token);
  }
  return team;
}

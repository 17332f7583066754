import type { Page } from '@playwright/test';

import {
  createMailAccount,
  createUser,
  expect,
  expectAccessible,
  listEmails,
  openApp,
  test,
} from './support';
import { getThreadRow } from './support/threadRows';
import { createTeamThread, getButton, openThread, readDeviceStorage } from './support/threadScreen';

const SUBJECT = 'Charged twice';

/** The customer has an account on the dev mail server, which receives the team's replies. */
async function createCustomerThread() {
  const { address } = await createMailAccount();
  const body = 'My card was charged twice. Can you refund one payment?';
  const teamThread = await createTeamThread({ subject: SUBJECT, from: `Jonas <${address}>`, body });
  return { ...teamThread, listCustomerEmails: () => listEmails(address) };
}

async function writeReply(page: Page, text: string) {
  await getButton(page, 'Reply').tap();
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
}

async function postComment(page: Page, text: string) {
  await page.getByRole('button', { name: 'Comments' }).tap();
  await page.getByRole('textbox', { name: 'Comment for your team' }).fill(text);
  await getButton(page, 'Post comment').tap();
  await expect(page.getByRole('textbox', { name: 'Comment for your team' })).toBeEmpty();
}

test('acceptance check 9: assignment', async ({ page: adminPage, secondPage: memberPage }) => {
  const { admin, member, thread } = await createCustomerThread();
  await openApp(memberPage, member);
  await memberPage.getByRole('tab', { name: 'Assigned to me' }).tap();
  await expect(memberPage.getByText('Nothing is assigned to you.')).toBeVisible();
  await openThread(adminPage, admin, thread);

  await getButton(adminPage, 'Assign').tap();
  await adminPage.getByRole('radio', { name: 'Theo Olsen' }).tap();

  await expect(
    memberPage.getByRole('button', { name: /^Notification: .*assigned/i }),
  ).toBeVisible();
  await expect(getThreadRow(memberPage, SUBJECT)).toBeVisible();
});

test('acceptance check 10: comment privacy', async ({
  page: adminPage,
  secondPage: memberPage,
}) => {
  const { admin, member, thread, listCustomerEmails } = await createCustomerThread();
  await openThread(memberPage, member, thread);
  await getButton(memberPage, 'Comments').tap();
  await openThread(adminPage, admin, thread);

  await postComment(adminPage, 'Confidential: our billing job ran twice.');
  await expect(memberPage.getByText('Confidential: our billing job ran twice.')).toBeVisible();
  await expectAccessible(memberPage);
  await getButton(adminPage, 'Dismiss').tap({ position: { x: 20, y: 20 } });
  await writeReply(adminPage, 'The refund is on its way.');
  await getButton(adminPage, 'Send').tap();

  await expect.poll(listCustomerEmails).toHaveLength(1);
  const [reply] = await listCustomerEmails();
  expect(reply?.raw).toContain('The refund is on its way.');
  expect(reply?.raw).not.toMatch(/Confidential|billing/);
});

test('the alert for a mention opens the comments', async ({
  page: adminPage,
  secondPage: memberPage,
}) => {
  const { admin, member, thread } = await createCustomerThread();
  await openApp(memberPage, member);
  await openThread(adminPage, admin, thread);

  await postComment(adminPage, '@Theo can you check?');
  await memberPage.getByRole('button', { name: /^Notification: .*mentioned/i }).tap();

  await expect(memberPage.getByRole('dialog', { name: 'Comments' })).toContainText(
    'can you check?',
  );
});

test('a teammate sees who is writing a reply', async ({
  page: adminPage,
  secondPage: memberPage,
}) => {
  const { admin, member, thread } = await createCustomerThread();
  await openThread(adminPage, admin, thread);
  await openThread(memberPage, member, thread);

  await writeReply(memberPage, 'Hello Jonas');

  await expect(adminPage.getByText('Theo is writing a reply…')).toBeVisible();
});

test('the Composer says when a teammate has answered', async ({
  page: adminPage,
  secondPage: memberPage,
}) => {
  const { admin, member, thread } = await createCustomerThread();
  await openThread(memberPage, member, thread);
  await writeReply(memberPage, 'Answer from Theo.');
  await openThread(adminPage, admin, thread);

  await writeReply(adminPage, 'Answer from Mara.');
  await getButton(adminPage, 'Send').tap();

  await getButton(memberPage, 'Review').tap();
  await expect(memberPage.getByText('Answer from Mara.').filter({ visible: true })).toBeVisible();
});

test('a reply queued offline is held when a teammate has answered', async ({
  page: adminPage,
  secondPage: memberPage,
}) => {
  const { admin, member, thread, listCustomerEmails } = await createCustomerThread();
  await openThread(memberPage, member, thread);
  await memberPage.context().setOffline(true);
  await writeReply(memberPage, 'Answer from Theo.');
  await getButton(memberPage, 'Send').tap();

  await openThread(adminPage, admin, thread);
  await writeReply(adminPage, 'Answer from Mara.');
  await getButton(adminPage, 'Send').tap();
  await expect.poll(listCustomerEmails).toHaveLength(1);

  await memberPage.context().setOffline(false);
  await expect(memberPage.getByText('Someone else has already replied.')).toBeVisible();
  expect(await listCustomerEmails()).toHaveLength(1);

  await getButton(memberPage, 'Send anyway').tap();
  await expect.poll(listCustomerEmails).toHaveLength(2);
});

test('a removed member loses the open thread and its stored copy', async ({
  page: adminPage,
  secondPage: memberPage,
}) => {
  const { admin, member, thread } = await createCustomerThread();
  await openThread(memberPage, member, thread);
  await expect.poll(() => readDeviceStorage(memberPage)).toContain('bodyHtml');
  await openApp(adminPage, admin);
  await adminPage.getByRole('tab', { name: 'Team' }).tap();
  await adminPage.getByRole('button', { name: 'Team settings' }).tap();

  await adminPage.getByRole('button', { name: member.email }).tap();
  await getButton(adminPage, 'Remove from team').tap();
  await getButton(adminPage, 'Remove').tap();

  await expect(memberPage.getByText('This conversation is no longer available.')).toBeVisible();
  await expect.poll(() => readDeviceStorage(memberPage)).not.toContain(SUBJECT);
});

test('an invited user joins a new team', async ({ page: adminPage, secondPage: memberPage }) => {
  const invitee = await createUser('Theo Olsen');
  await openApp(memberPage, invitee);
  await openApp(adminPage, await createUser('Mara Keller'));
  for (const page of [memberPage, adminPage]) {
    // A user without a mailbox starts on Accounts.
    await getButton(page, 'Back').tap();
    await page.getByRole('tab', { name: 'Team' }).tap();
  }

  await getButton(adminPage, 'Create a team').tap();
  await adminPage.getByRole('textbox', { name: 'Team name' }).fill('Harbor');
  await getButton(adminPage, 'Create a team').last().tap();
  await adminPage.getByRole('button', { name: 'Team settings' }).tap();
  await getButton(adminPage, 'Invite someone').tap();
  await adminPage.getByRole('textbox', { name: 'Email address' }).fill(invitee.email);
  await getButton(adminPage, 'Send invitation').tap();
  await getButton(memberPage, 'Accept').tap();

  await expect(getButton(memberPage, 'Mara Keller, open: 0')).toBeVisible();
  await expect(adminPage.getByRole('button', { name: /Theo Olsen.*Member/ })).toBeVisible();
  await expectAccessible(memberPage);
  await expectAccessible(adminPage);
});

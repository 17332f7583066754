import type { Page } from '@playwright/test';

import {
  connectMailbox,
  createUser,
  deliverEmail,
  expect,
  openApp,
  test,
  waitForThread,
} from './support';
import { getButton } from './support/threadScreen';

const SUBJECT = 'Urgent: contract due today';

async function openInbox(page: Page) {
  const user = await createUser();
  const mailbox = await connectMailbox(user, { emails: [{ subject: 'Lobby signage' }] });
  await openApp(page, user);
  await expect(getButton(page, 'New email')).toBeVisible();
  return { user, mailbox };
}

const readRegistrationLog = (page: Page) =>
  page.evaluate(() => window.dunlinPreview.pushRegistrationLog);

test('new priority mail shows a notification that opens its thread', async ({ page }) => {
  const { mailbox } = await openInbox(page);

  await deliverEmail(mailbox.address, {
    subject: SUBJECT,
    body: 'Can you sign it today? It is urgent.',
  });
  await page.getByRole('button', { name: /^Notification:/ }).tap();

  await expect(page.getByRole('heading', { name: SUBJECT })).toBeVisible();
});

test('an "assigned" push opens its thread', async ({ page }) => {
  const { user } = await openInbox(page);
  const thread = await waitForThread(user, 'Lobby signage');

  await page.evaluate((threadId) => window.dunlinPreview.fireAssigned(threadId), thread.id);
  await page.getByRole('button', { name: /^Notification: Assigned to you/ }).tap();

  await expect(page.getByRole('heading', { name: thread.subject })).toBeVisible();
});

test('the device registers once the user turns notifications on', async ({ page }) => {
  await openInbox(page);
  await page.evaluate(() => window.dunlinPreview.setPermission('notifications', 'undetermined'));
  await page.reload();

  await getButton(page, 'Turn on').tap();

  await expect.poll(() => readRegistrationLog(page)).toEqual(['register preview-device-token']);
});

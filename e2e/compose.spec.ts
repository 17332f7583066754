import type { Page } from '@playwright/test';

import {
  connectMailbox,
  createMailAccount,
  createUser,
  expect,
  expectAccessible,
  listEmails,
  openApp,
  test,
  waitForThread,
  type TestUser,
} from './support';
import { attachPdf, getField } from './support/composer';
import { getButton } from './support/threadScreen';

const SUBJECT = 'Revised scope';

/** Connects a mailbox with one email, from a sender whose own inbox the test can read. */
async function createConversation(user: TestUser) {
  const { address: senderAddress } = await createMailAccount();
  const email = { subject: SUBJECT, from: senderAddress, body: 'Can you send a quote?' };
  const mailbox = await connectMailbox(user, { emails: [email] });
  const thread = await waitForThread(user, SUBJECT);
  return { senderAddress, mailbox, threadId: thread.id };
}

async function startReply(page: Page, user: TestUser, threadId: string, body: string) {
  await openApp(page, user);
  await page.goto(`/threads/${threadId}`);
  await getButton(page, 'Reply').tap();
  await getField(page, 'Message').fill(body);
}

async function startNewEmail(page: Page, recipients: string) {
  const user = await createUser();
  await connectMailbox(user);
  await openApp(page, user);
  await getButton(page, 'New email').tap();
  await getField(page, 'To').fill(recipients);
  await getField(page, 'Subject').fill('Quote');
  await getField(page, 'Message').fill('Here is the quote.');
}

async function openDrafts(page: Page) {
  await page.getByRole('button', { name: /^Views and filters/ }).tap();
  await page.getByText('Drafts and Outbox').tap();
  await expect(page.getByRole('heading', { name: 'Drafts and Outbox' })).toBeVisible();
}

async function waitForSingleEmail(address: string, imapMailbox?: 'Sent'): Promise<string> {
  await expect.poll(() => listEmails(address, imapMailbox)).toHaveLength(1);
  const [email] = await listEmails(address, imapMailbox);
  return email?.raw ?? '';
}

test('acceptance check 6: offline send', async ({ page, context }) => {
  const user = await createUser();
  const { senderAddress, mailbox, threadId } = await createConversation(user);
  await startReply(page, user, threadId, 'Written in airplane mode.');
  await context.setOffline(true);

  await getButton(page, 'Send').tap();
  await expect(page.getByText('Queued').filter({ visible: true })).toBeVisible();
  await context.setOffline(false);

  expect(await waitForSingleEmail(senderAddress)).toContain('Written in airplane mode.');
  expect(await waitForSingleEmail(mailbox.address, 'Sent')).toContain('In-Reply-To:');
  await expect(page.getByText(/^(Queued|Sending…)$/)).toHaveCount(0);
  await expect(page.getByText('Written in airplane mode.').filter({ visible: true })).toBeVisible();
});

test('a new email reaches each pasted recipient with its attachment', async ({ page }) => {
  const [first, second] = await Promise.all([createMailAccount(), createMailAccount()]);
  const content = Buffer.from('%PDF-1.7 quote');
  await startNewEmail(page, `"Nair, Priya" <${first.address}>; mailto:${second.address}`);
  await attachPdf(page, 'Attach files', 'Größe & 見積+1.pdf', content);
  await expect(page.getByText('Größe & 見積+1.pdf')).toBeVisible();

  await getButton(page, 'Send').tap();

  for (const { address } of [first, second]) {
    expect(await waitForSingleEmail(address)).toContain(content.toString('base64'));
  }
});

test('Undo send reopens the email', async ({ page }) => {
  await startNewEmail(page, 'priya@client.example');
  // A paused clock keeps the undo period open however slow the machine is.
  await page.clock.pauseAt(Date.now() + 60_000);

  await getButton(page, 'Send').dispatchEvent('click');
  await getButton(page, 'Undo').dispatchEvent('click');
  await page.clock.resume();

  await expect(getField(page, 'Message')).toHaveValue('Here is the quote.');
  await page.reload();
  await openDrafts(page);
  await expect(page.getByRole('heading', { name: 'Drafts · 1' })).toBeVisible();
});

test('a draft and its attachment survive a killed app', async ({ page }) => {
  await startNewEmail(page, 'priya@client.example');
  await attachPdf(page, 'Attach files', 'Quote.pdf', Buffer.from('%PDF-1.7'));
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Quote.pdf'));

  await page.reload();
  await openDrafts(page);
  await getButton(page, 'Edit').tap();

  await expect(getField(page, 'Message')).toHaveValue('Here is the quote.');
  await expect(page.getByText('Quote.pdf')).toBeVisible();
});

test('a scheduled email is on the server, not only on the phone', async ({ page }) => {
  await startNewEmail(page, 'priya@client.example');
  await getButton(page, 'Send later').tap();
  const sendResponse = page.waitForResponse(/\/send$/);
  await page.getByRole('button', { name: /Tomorrow/ }).tap();

  expect(await (await sendResponse).json()).toMatchObject({ sendAt: expect.any(String) });
  await openDrafts(page);
  await expect(page.getByRole('heading', { name: 'Scheduled · 1' })).toBeVisible();
});

test('a rejected recipient is named, and can be corrected', async ({ page }) => {
  const { address } = await createMailAccount();
  await startNewEmail(page, 'rejected@client.example');
  await getButton(page, 'Send').tap();

  await getButton(page, 'View').first().tap();
  await expect(page.getByText('The mail server rejected rejected@client.example.')).toBeVisible();
  await getButton(page, 'Edit').tap();
  await getField(page, 'To').press('Backspace');
  await getField(page, 'To').fill(address);
  await getButton(page, 'Send').tap();

  expect(await waitForSingleEmail(address)).toContain('Here is the quote.');
});

test('the Composer and Drafts have no serious accessibility violation', async ({ page }) => {
  await startNewEmail(page, 'priya@client.example, sam@client');
  await expectAccessible(page);

  await getButton(page, 'Close').tap();
  await openDrafts(page);
  await expectAccessible(page);
});

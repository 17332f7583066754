import type { Page } from '@playwright/test';

import {
  callApi,
  connectMailbox,
  createUser,
  deliverEmail,
  expect,
  expectAccessible,
  listEmails,
  openApp,
  test,
  waitForThread,
} from './support';
import { getThreadRow, longPressRow, swipeRow } from './support/threadRows';

const SUMMARY_MAX_LENGTH = 140;

/** Opens the Other tab of a new user whose inbox holds one email per subject. */
async function openInbox(page: Page, subjects: string[]) {
  const user = await createUser();
  const mailbox = await connectMailbox(user, { emails: subjects.map((subject) => ({ subject })) });
  const threads = await Promise.all(subjects.map((subject) => waitForThread(user, subject)));
  await openApp(page, user);
  await page.getByRole('tab', { name: 'Other' }).tap();
  return { user, mailbox, threads };
}

async function selectView(page: Page, name: string) {
  await page.getByRole('button', { name: 'Views and filters' }).tap();
  await page.getByRole('radio', { name }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance check 3: triage result', async ({ page }) => {
  const { user, mailbox } = await openInbox(page, []);
  await expect(page.getByText('Inbox clear')).toBeVisible();

  await deliverEmail(mailbox.address, {
    subject: 'Rechnung 2041',
    body: 'Guten Tag,\n\nwir haben die Zahlung für die Rechnung 2041 erhalten und danken Ihnen für den Auftrag.',
  });

  const { summary = '', summaryLang } = await waitForThread(user, 'Rechnung 2041');
  const row = getThreadRow(page, 'Rechnung 2041');
  await expect(row.getByText(summary, { exact: true })).toBeVisible();
  await expect(row.getByText('Finance')).toBeVisible();
  await expect(row).toHaveAccessibleName(/Priority: (Normal|Low)/);
  expect(summaryLang).toBe('de');
  expect(summary.length).toBeLessThanOrEqual(SUMMARY_MAX_LENGTH);
});

test('a swipe to the left archives the email at the provider', async ({ page }) => {
  const { mailbox } = await openInbox(page, ['Site photos']);

  await swipeRow(getThreadRow(page, 'Site photos'), 'left');

  await expect(page.getByText('Inbox clear')).toBeVisible();
  await expect.poll(() => listEmails(mailbox.address)).toEqual([]);
});

test('Undo returns an archived conversation', async ({ page }) => {
  await openInbox(page, ['Site photos']);
  await swipeRow(getThreadRow(page, 'Site photos'), 'left');

  await page.getByRole('button', { name: 'Undo' }).tap();

  await expect(getThreadRow(page, 'Site photos')).toBeInViewport({ ratio: 1 });
});

test('a swipe to the right moves a conversation to Snoozed', async ({ page }) => {
  await openInbox(page, ['Site photos']);

  await swipeRow(getThreadRow(page, 'Site photos'), 'right');
  await page.getByRole('button', { name: 'Tomorrow' }).tap();

  await selectView(page, 'Snoozed');
  await expect(getThreadRow(page, 'Site photos')).toContainText('8:00');
});

test('a snoozed conversation returns when it is due', async ({ page }) => {
  const { user, threads } = await openInbox(page, ['Site photos']);
  const threadPath = `/threads/${threads[0]?.id}`;
  const snoozeThread = (durationMs: number) =>
    callApi(
      'PATCH',
      threadPath,
      { status: 'snoozed', snoozeUntil: new Date(Date.now() + durationMs) },
      user.token,
    );
  await snoozeThread(60 * 60_000);
  await expect(page.getByText('Inbox clear')).toBeVisible();

  await snoozeThread(0);

  await expect(getThreadRow(page, 'Site photos')).toBeVisible();
});

test('a long press selects several conversations for one action', async ({ page }) => {
  await openInbox(page, ['Site photos', 'Paper samples', 'Font licence']);

  await longPressRow(getThreadRow(page, 'Site photos'));
  await page.getByRole('checkbox', { name: 'Paper samples' }).tap();
  await page.getByRole('button', { name: 'More actions' }).tap();
  await page.getByRole('button', { name: 'Move to Trash' }).tap();

  await selectView(page, 'Trash');
  await expect(getThreadRow(page, 'Priya Nair')).toHaveCount(2);
});

test('an archive made offline reaches the provider after a reconnect', async ({
  page,
  context,
}) => {
  const { mailbox } = await openInbox(page, ['Site photos']);
  await expect(getThreadRow(page, 'Site photos')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await swipeRow(getThreadRow(page, 'Site photos'), 'left');
  await expect(page.getByText('Inbox clear')).toBeVisible();

  await context.setOffline(false);

  await expect.poll(() => listEmails(mailbox.address)).toEqual([]);
});

test('a conversation that was never opened is readable offline', async ({ page, context }) => {
  const prefetchResponse = page.waitForResponse(/\/threads\/[\da-f-]+$/);
  await openInbox(page, ['Site photos']);
  await (await prefetchResponse).finished();
  await context.setOffline(true);

  await getThreadRow(page, 'Site photos').tap();

  await expect(page.getByText('to me')).toBeVisible();
});

test('the Inbox has no serious accessibility violation', async ({ page }) => {
  await openInbox(page, ['Site photos']);
  await expect(getThreadRow(page, 'Site photos')).toBeVisible();

  await expectAccessible(page);
});

test('the filter sheet has no serious accessibility violation', async ({ page }) => {
  await openInbox(page, []);
  await page.getByRole('button', { name: 'Views and filters' }).tap();
  await expect(page.getByRole('radio', { name: 'Finance' })).toBeInViewport();

  await expectAccessible(page);
});

test('a snoozed thread returns first, unread and with an alert', async ({ page }) => {
  const { user, mailbox, threads } = await openInbox(page, ['Lobby signage']);
  await deliverEmail(mailbox.address, { subject: 'Menu reprint' });
  await expect(getThreadRow(page, 'Menu reprint')).toBeVisible();

  const update = { isRead: true, snoozeUntil: new Date().toISOString() };
  await callApi('PATCH', `/threads/${threads[0]?.id}`, update, user.token);

  await expect(page.getByRole('button', { name: /^Notification: Back from snooze/ })).toBeVisible();
  await expect(getThreadRow(page, ',').first()).toHaveAccessibleName(/^Unread, .*Lobby signage/);
});

import { connectMailbox, createUser, expect, openApp, test, waitForThread } from './support';
import { getThreadRow } from './support/threadRows';

test.beforeEach(async ({ page }) => {
  const user = await createUser();
  const emails = [
    { subject: 'Lunch', body: 'See you at noon.\n\nThe crêperie is next to the station.' },
    { subject: 'Estimate', body: '改訂版の見積書をお送りします。' },
  ];
  await connectMailbox(user, { emails });
  await Promise.all(emails.map(({ subject }) => waitForThread(user, subject)));
  await openApp(page, user);
  await page.getByRole('tab', { name: 'Other' }).tap();
  await expect(getThreadRow(page, 'Lunch')).toBeVisible();
  await page.getByRole('button', { name: 'Search' }).tap();
});

test('a word prefix without its accent finds text in a body', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Search' }).pressSequentially('CREPE');

  await expect(getThreadRow(page, 'Priya Nair')).toHaveText([/Lunch/]);
});

test('a word inside Japanese text is found', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Search' }).fill('見積');

  await expect(getThreadRow(page, 'Priya Nair')).toHaveText([/Estimate/]);
});

test('offline, the saved mail is searched', async ({ page, context }) => {
  await context.setOffline(true);
  await expect(page.getByText('Searching only the mail saved on this phone.')).toBeVisible();

  await page.getByRole('textbox', { name: 'Search' }).fill('lun');

  await expect(getThreadRow(page, 'Priya Nair')).toHaveText([/Lunch/]);
});

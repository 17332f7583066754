import type { Page } from '@playwright/test';

import { connectMailbox, createUser, expect, openApp, test } from './support';
import { getField, SHARED_PHOTO, sharePhoto } from './support/composer';
import { getButton } from './support/threadScreen';

async function openInbox(page: Page) {
  const user = await createUser();
  const mailbox = await connectMailbox(user);
  await openApp(page, user);
  await expect(getButton(page, 'New email')).toBeVisible();
  return mailbox;
}

test('acceptance check 8: share into the app', async ({ page }) => {
  const mailbox = await openInbox(page);

  await sharePhoto(page);

  await expect(page.getByRole('heading', { name: 'New email' })).toBeVisible();
  await expect(page.getByText(SHARED_PHOTO.name)).toBeVisible();
  await expect(getButton(page, `From: ${mailbox.address}`)).toBeVisible();
  await expect(getField(page, 'To')).toBeEmpty();
});

test('a shared photo survives a restart, sign-in and connecting a mailbox', async ({ page }) => {
  await openApp(page);
  await expect(page.getByRole('textbox')).toBeVisible();
  await sharePhoto(page);
  await page.waitForFunction(
    (name) => JSON.stringify(localStorage).includes(name),
    SHARED_PHOTO.name,
  );

  const user = await createUser();
  await openApp(page, user);
  await expect(page.getByRole('heading', { name: 'Accounts' })).toBeVisible();
  await connectMailbox(user);

  await expect(page.getByText(SHARED_PHOTO.name)).toBeVisible();
});

test('a mailto: link opens the Composer', async ({ page }) => {
  await openInbox(page);

  await page.evaluate(() =>
    window.dunlinPreview.openUrl('mailto:sam@client.example?subject=Offer'),
  );

  await expect(getButton(page, 'sam@client.example')).toBeVisible();
  await expect(getField(page, 'Subject')).toHaveValue('Offer');
});

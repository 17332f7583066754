import type { Page } from '@playwright/test';

import type { MailboxCreation } from '@/services/api/endpoints/api.schemas';

import {
  API_URL,
  connectMailbox,
  createAddress,
  createMailAccount,
  createUser,
  deliverEmail,
  expect,
  expectAccessible,
  listEmails,
  openApp,
  openSettingsRow,
  test,
  waitForThread,
} from './support';

const URGENT_EMAIL = { subject: 'Urgent: revised quote', body: 'Can you send the quote today?' };

async function fillImapForm(page: Page, account: MailboxCreation): Promise<void> {
  await page.getByRole('button', { name: 'Other (IMAP)' }).tap();
  await page.getByLabel('Email address').fill(account.address);
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await page.getByLabel('IMAP server').fill(account.imapHost);
  await page.getByLabel('IMAP port').fill(String(account.imapPort));
  await page.getByLabel('SMTP server').fill(account.smtpHost);
  await page.getByLabel('SMTP port').fill(String(account.smtpPort));
}

function submitImapForm(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Connect', exact: true }).tap();
}

async function answerConsentPage(page: Page, provider: string, answer: string): Promise<void> {
  const popupEvent = page.waitForEvent('popup');
  await page.getByRole('button', { name: provider }).tap();
  const popup = await popupEvent;
  await popup.getByRole('textbox', { name: 'Email address' }).fill(createAddress(provider));
  // The app closes the popup as soon as it is redirected, which a tap would report as an error.
  await popup.getByRole('button', { name: answer, exact: true }).dispatchEvent('click');
}

test('acceptance check 1: connect IMAP', async ({ page }) => {
  const account = await createMailAccount();
  await deliverEmail(account.address, URGENT_EMAIL);
  await openApp(page, await createUser());
  await fillImapForm(page, account);
  // One email syncs within milliseconds, so the list's refetch waits until "Syncing" was seen.
  let releaseRefetch = () => {};
  const released = new Promise<void>((resolve) => (releaseRefetch = resolve));
  await page.route(`${API_URL}/mailboxes`, async (route) => {
    if (route.request().method() === 'GET') await released;
    await route.continue();
  });

  await submitImapForm(page);

  await expect(page.getByRole('button', { name: account.address })).toContainText('Syncing');
  releaseRefetch();
  await expect(page.getByRole('button', { name: account.address })).toContainText('Up to date');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Go to inbox' }).tap();
  await expect(page.getByText(URGENT_EMAIL.subject, { exact: true })).toBeVisible();
});

test('acceptance check 2: invalid port', async ({ page }) => {
  const postedUrls: string[] = [];
  page.on('request', (request) => request.method() === 'POST' && postedUrls.push(request.url()));
  await openApp(page, await createUser());
  await fillImapForm(page, { ...(await createMailAccount()), imapPort: 70_000 });

  await submitImapForm(page);

  await expect(page.getByRole('alert')).toHaveText('Enter a port from 1 to 65535.');
  await expectAccessible(page);
  expect(postedUrls).not.toContain(`${API_URL}/mailboxes`);
});

test('a wrong password is named and can be corrected', async ({ page }) => {
  const account = await createMailAccount();
  await openApp(page, await createUser());
  await fillImapForm(page, { ...account, password: 'wrong' });
  await submitImapForm(page);
  await expect(page.getByRole('alert')).toHaveText('The username or password wasn’t accepted.');

  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await submitImapForm(page);

  await expect(page.getByRole('button', { name: account.address })).toContainText('Up to date');
});

for (const provider of ['Gmail', 'Outlook']) {
  test(`${provider} connects through its consent page`, async ({ page }) => {
    await openApp(page, await createUser());

    await answerConsentPage(page, provider, 'Allow');

    await expect(page.getByText(`${provider} · Up to date`)).toBeVisible();
  });
}

for (const [answer, expected] of [
  ['Cancel', 'Nothing was connected'],
  ['Withhold mail access', 'needs permission to read and send'],
  ['Require administrator approval', 'administrator needs to approve'],
  ['Connect with SMTP disabled', 'Sending is turned off'],
] as const) {
  test(`the consent answer "${answer}" is explained`, async ({ page }) => {
    await openApp(page, await createUser());

    await answerConsentPage(page, 'Outlook', answer);

    await expect(page.getByText(expected)).toBeVisible();
  });
}

test('an IMAP sign-in is updated with only the password', async ({ page }) => {
  const account = await createMailAccount();
  await openApp(page, await createUser());
  await fillImapForm(page, account);
  await submitImapForm(page);
  await page.getByRole('button', { name: account.address }).tap();
  await page.getByRole('button', { name: 'Update sign-in' }).tap();

  await page.getByLabel('Password', { exact: true }).fill(account.password);
  const responseEvent = page.waitForResponse(/\/connection$/);
  await submitImapForm(page);

  expect((await responseEvent).status()).toBe(200);
  await expect(page.getByRole('button', { name: 'Remove mailbox' })).toBeVisible();
});

test('a signature is still there after a restart', async ({ page }) => {
  const user = await createUser();
  const { address } = await connectMailbox(user);
  await openApp(page, user);
  await openSettingsRow(page, 'Accounts');
  await page.getByRole('button', { name: address }).tap();
  await page.getByLabel('Signature').fill('Ines\nStudio Moreau');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await page.reload();
  await openSettingsRow(page, 'Accounts');
  await page.getByRole('button', { name: address }).tap();

  await expect(page.getByLabel('Signature')).toHaveValue('Ines\nStudio Moreau');
});

test('Remove deletes the mail from the phone and none at the provider', async ({ page }) => {
  const user = await createUser();
  const { address } = await connectMailbox(user, { emails: [URGENT_EMAIL] });
  await waitForThread(user, URGENT_EMAIL.subject);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await openApp(page, user);
  await expect.poll(readStorage).toContain(URGENT_EMAIL.subject);
  await openSettingsRow(page, 'Accounts');
  await page.getByRole('button', { name: address }).tap();

  await page.getByRole('button', { name: 'Remove mailbox' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).tap();

  await expect(page.getByRole('heading', { name: 'Connect your first mailbox' })).toBeVisible();
  await expect.poll(readStorage).not.toContain(URGENT_EMAIL.subject);
  expect(await listEmails(address)).toHaveLength(1);
});

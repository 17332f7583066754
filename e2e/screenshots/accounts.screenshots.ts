import type { Page } from '@playwright/test';
import { subHours } from 'date-fns/subHours';
import type { TFunction } from 'i18next';

import { buildDraft, buildMailbox } from '@test/builders';

import { createUser, expect, openApp } from '../support';
import { openDemoApp, scenario, stubApiPath } from './scenario';

const STALE_TIME = subHours(new Date(), 3).toISOString();
const MAILBOXES_IN_EACH_STATE = [
  buildMailbox({ id: 'ok', address: 'mara@studio.example' }),
  buildMailbox({
    id: 'syncing',
    address: 'mara@home.example',
    provider: 'gmail',
    syncState: 'syncing',
    syncProgress: { syncedCount: 1240, totalCount: 3100 },
  }),
  buildMailbox({
    id: 'authError',
    address: 'mara@client.example',
    provider: 'outlook',
    syncState: 'authError',
    lastSyncAt: STALE_TIME,
  }),
  buildMailbox({
    id: 'error',
    address: 'accounts.receivable.europe@long-company-name.example',
    syncState: 'error',
    syncErrorCode: 'providerThrottled',
  }),
];

async function openAccounts(page: Page, t: TFunction) {
  await openDemoApp(page);
  await page.getByRole('tab', { name: t('common.tabs.settings') }).tap();
  await page
    .getByRole('button', { name: t('accounts.title') })
    .first()
    .tap();
}

scenario('accounts', async ({ page, t, captureScreen }) => {
  await openAccounts(page, t);
  await captureScreen('accounts');

  await page.getByRole('button', { name: 'mara@studio.example' }).tap();
  await captureScreen('mailbox-settings');

  await page.getByRole('button', { name: t('accounts.settings.remove') }).tap();
  await captureScreen('mailbox-removal');
});

scenario('accounts: removal with a scheduled email', async ({ page, t, captureScreen }) => {
  const sendAt = new Date(Date.now() + 86_400_000).toISOString();
  const mailbox = buildMailbox();
  await stubApiPath(page, '/mailboxes', { items: [mailbox] });
  await stubApiPath(page, '/drafts', { items: [buildDraft({ sendState: 'queued', sendAt })] });
  await openAccounts(page, t);
  await page.getByRole('button', { name: mailbox.address }).tap();
  await page.getByRole('button', { name: t('accounts.settings.remove') }).tap();
  await expect(page.getByText(t('accounts.settings.removeUnsent'))).toBeVisible();
  await captureScreen('mailbox-removal-unsent');
});

scenario('accounts: sync states', async ({ page, t, captureScreen }) => {
  await stubApiPath(page, '/mailboxes', { items: MAILBOXES_IN_EACH_STATE });
  await openAccounts(page, t);
  await captureScreen('accounts-sync-states');
});

// The app's first screen waits for the mailboxes, so Accounts loads them only on a retry.
scenario('accounts: error and loading', async ({ page, t, captureScreen }) => {
  await stubApiPath(page, '/mailboxes', 'unavailable');
  await openAccounts(page, t);
  await captureScreen('accounts-error');

  const retryButton = page.getByRole('button', { name: t('common.retry') }).last();
  await expect(retryButton).toBeVisible();
  await stubApiPath(page, '/mailboxes', 'loading');
  await retryButton.tap();
  await captureScreen('accounts-loading');
});

scenario('accounts: first mailbox', async ({ page, t, captureScreen }) => {
  await openApp(page, await createUser());
  const imapRow = page.getByRole('button', { name: t('accounts.otherProvider') });
  await expect(imapRow).toBeVisible();
  await captureScreen('accounts-empty');

  await stubApiPath(page, '/oauth/authorizations', 'oauthAdminApprovalRequired');
  await page.getByRole('button', { name: 'Outlook' }).tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('accounts-oauth-error');

  await imapRow.tap();
  await captureScreen('imap-form');

  await page.getByRole('button', { name: t('accounts.form.connect'), exact: true }).tap();
  await captureScreen('imap-form-errors');

  await page.getByLabel(t('common.emailAddress')).fill('ines@icloud.com');
  await captureScreen('imap-form-preset');

  await page.getByRole('button', { name: t('common.back') }).tap();
  await captureScreen('form-discard');
});

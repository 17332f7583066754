import type { Page } from '@playwright/test';

import type { SortingRuleList } from '@/services/api/endpoints/api.schemas';

import { expect } from '../support';
import { openDemoApp, scenario, stubApiPath } from './scenario';

const SORTING_RULES: SortingRuleList = {
  items: [
    { id: '1', senderAddress: 'priya@northwind.example', category: 'work', priority: 'high' },
    { id: '2', senderAddress: 'statements@northbank.example', category: 'finance' },
    { id: '3', senderAddress: 'weekly.digest.no-reply@type-weekly.example', priority: 'low' },
  ],
};

function tapButton(page: Page, name: string) {
  return page.getByRole('button', { name }).first().tap();
}

scenario.beforeEach(async ({ page, t }) => {
  await openDemoApp(page);
  await page.getByRole('tab', { name: t('common.tabs.settings') }).tap();
});

scenario('settings', async ({ page, captureScreen }) => {
  await captureScreen('settings');
  await tapButton(page, 'mara@studio.example');
  await captureScreen('settings-profile');
});

for (const [name, rowKey] of [
  ['notifications', 'settings.notifications.title'],
  ['rules-empty', 'settings.rules.title'],
  ['appearance', 'settings.appearance.title'],
  ['privacy', 'settings.privacy.title'],
  ['sign-out', 'settings.signOut.action'],
] as const) {
  scenario(`settings: ${name}`, async ({ page, t, captureScreen }) => {
    await tapButton(page, t(rowKey));
    await captureScreen(`settings-${name}`);
  });
}

scenario('settings: rules', async ({ page, t, captureScreen }) => {
  await stubApiPath(page, '/sorting-rules', SORTING_RULES);
  await tapButton(page, t('settings.rules.title'));
  await expect(page.getByText('priya@northwind.example')).toBeVisible();
  await captureScreen('settings-rules');
});

scenario('settings: tone', async ({ page, t, captureScreen }) => {
  await tapButton(page, t('settings.tone.title'));
  await captureScreen('settings-tone');

  await tapButton(page, t('settings.tone.pick'));
  const firstEmail = page.getByRole('dialog').getByRole('button').first();
  await expect(firstEmail).toBeVisible();
  await captureScreen('settings-tone-sent-mail');

  await firstEmail.tap();
  await captureScreen('settings-tone-sample');
});

scenario('settings: language', async ({ page, t, captureScreen }) => {
  await tapButton(page, t('settings.language.title'));
  await captureScreen('settings-language');

  await page.getByRole('textbox').fill('Klingon');
  await captureScreen('settings-language-no-match');
});

scenario('settings: deletion', async ({ page, t, captureScreen }) => {
  await tapButton(page, t('settings.deletion.action'));
  await captureScreen('settings-deletion-first');

  await tapButton(page, t('common.continue'));
  await captureScreen('settings-deletion-final');
});

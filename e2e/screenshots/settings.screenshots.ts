import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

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

async function openSettings(page: Page, t: TFunction) {
  await openDemoApp(page);
  await page.getByRole('tab', { name: t('common.tabs.settings') }).tap();
}

scenario('settings: pages', async ({ page, t, captureScreen }) => {
  async function capturePage(name: string, rowName: string) {
    await tapButton(page, rowName);
    await captureScreen(`settings-${name}`);
    await tapButton(page, t('common.back'));
  }

  await openSettings(page, t);
  await captureScreen('settings');
  await capturePage('profile', 'mara@studio.example');
  await capturePage('notifications', t('settings.notifications.title'));
  await capturePage('privacy', t('settings.privacy.title'));
  await capturePage('rules-empty', t('settings.rules.title'));
  await stubApiPath(page, '/sorting-rules', SORTING_RULES);
  await capturePage('rules', t('settings.rules.title'));

  await tapButton(page, t('settings.language.title'));
  await captureScreen('settings-language');
  await page.getByRole('textbox').fill('Klingon');
  await captureScreen('settings-language-no-match');
});

scenario('settings: tone', async ({ page, context, t, captureScreen }) => {
  await openSettings(page, t);
  await tapButton(page, t('settings.tone.title'));
  await captureScreen('settings-tone');

  await tapButton(page, t('settings.tone.pick'));
  const firstEmail = page.getByRole('dialog').getByRole('button').first();
  await expect(firstEmail).toBeVisible();
  await captureScreen('settings-tone-sent-mail');

  await firstEmail.tap();
  await captureScreen('settings-tone-sample');

  await context.setOffline(true);
  await captureScreen('settings-tone-offline');
});

scenario('settings: dialogs', async ({ page, t, captureScreen }) => {
  await openSettings(page, t);
  await tapButton(page, t('settings.appearance.title'));
  await captureScreen('settings-appearance');
  await page.getByRole('radio', { checked: true }).tap();

  await tapButton(page, t('settings.signOut.action'));
  await captureScreen('settings-sign-out');
  await tapButton(page, t('common.cancel'));

  await tapButton(page, t('settings.deletion.action'));
  await captureScreen('settings-deletion-first');
  await tapButton(page, t('common.continue'));
  await expect(page.getByRole('button', { name: t('settings.deletion.confirm') })).toBeEnabled();
  await captureScreen('settings-deletion-final');
});

for (const response of ['loading', 'internal'] as const) {
  scenario(`settings: ${response}`, async ({ page, t, captureScreen }) => {
    await stubApiPath(page, '/me', response);
    await openSettings(page, t);
    await captureScreen(`settings-${response}`);

    await tapButton(page, t('settings.profile.title'));
    await captureScreen(`settings-profile-${response}`);
  });
}

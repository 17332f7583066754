import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { expect } from '../support';
import { getButton } from '../support/threadScreen';
import { openDemoThread } from './demoThread';
import { scenario, stubApiPath } from './scenario';

async function openDemoContact(page: Page, t: TFunction) {
  await openDemoThread(page, t, 'Contract renewal');
  await getButton(page, t('thread.message.openContact', { name: 'Ada Okafor' })).tap();
}

scenario('contact', async ({ page, t, captureScreen }) => {
  await openDemoContact(page, t);
  await expect(getButton(page, t('contact.edit'))).toBeVisible();
  await captureScreen('contact');

  await getButton(page, t('contact.edit')).tap();
  await getButton(page, t('contact.addAddress')).tap();
  await page.getByRole('textbox', { name: t('common.emailAddress') }).fill('ada@');
  await getButton(page, t('common.save')).tap();
  await captureScreen('contact-form');
});

for (const response of ['loading', 'internal'] as const) {
  scenario(`contact: ${response}`, async ({ page, t, captureScreen }) => {
    await stubApiPath(page, /\/contact$/, response);
    await openDemoContact(page, t);
    await captureScreen(`contact-${response}`);
  });
}

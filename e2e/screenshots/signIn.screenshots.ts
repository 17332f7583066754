import { createAddress, expect, openApp } from '../support';
import { scenario, stubApiPath } from './scenario';

scenario('onboarding', async ({ page, t, captureScreen }) => {
  await page.goto('/');
  for (const name of ['inbox', 'replies', 'team'] as const) {
    await expect(page.getByText(t(`onboarding.title.${name}`))).toBeVisible();
    await captureScreen(`onboarding-${name}`);
    await page.getByRole('button').last().tap();
  }
});

scenario('sign-in', async ({ page, t, captureScreen }) => {
  await stubApiPath(page, '/auth/request', {});
  await stubApiPath(page, '/auth/verify', 'codeIncorrect');
  await openApp(page);
  const sendButton = page.getByRole('button', { name: t('signIn.sendCode') });
  await expect(sendButton).toBeVisible();
  await captureScreen('sign-in');

  await sendButton.tap();
  await captureScreen('sign-in-invalid-address');

  await page.getByRole('textbox').fill('mara@studio.example');
  await sendButton.tap();
  await page.getByLabel(t('signIn.code')).fill('481');
  await captureScreen('sign-in-code');

  await page.getByLabel(t('signIn.code')).fill('481516');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('sign-in-wrong-code');
});

scenario('sign-in by an unrequested link', async ({ page, captureScreen }) => {
  await page.goto(`/sign-in?email=${createAddress('ines')}&code=481516`);
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreen('sign-in-link-confirmation');
});

import type { ThreadList, User } from '@/services/api/endpoints/api.schemas';

import {
  callApi,
  connectMailbox,
  createSession,
  createUser,
  expect,
  expectAccessible,
  openApp,
  openSettingsRow,
  signInWithCode,
  test,
  type TestUser,
} from './support';

const SENT_EMAIL = {
  subject: 'Kickoff notes',
  body: 'Hi Priya,\n\nThanks so much for today! I will send the first sketches on Monday.\n\nCheers,\nInes',
  imapMailbox: 'Sent',
} as const;

let user: TestUser;

test.beforeEach(async ({ page }) => {
  user = await createUser();
  await connectMailbox(user, { emails: [SENT_EMAIL] });
  await openApp(page, user);
});

function fetchUser(): Promise<User> {
  return callApi('GET', '/me', undefined, user.token);
}

test('acceptance check 11: language', async ({ page }) => {
  await openSettingsRow(page, 'Language');

  await page.getByRole('radio', { name: 'Deutsch' }).tap();

  await expect(page.getByRole('heading', { name: 'Sprache' })).toBeVisible();
  await page.getByRole('button', { name: 'Zurück' }).tap();
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
  await page.getByRole('tab', { name: 'Posteingang' }).tap();
  await expect(page.getByRole('heading', { name: 'Posteingang', exact: true })).toBeVisible();
  await expect.poll(async () => (await fetchUser()).locale).toBe('de');
});

test('acceptance check 12: deletion', async ({ page }) => {
  await connectMailbox(user, { emails: [{ subject: 'Invoice 2041' }] });
  await openSettingsRow(page, 'Delete account');

  await page.getByRole('button', { name: 'Continue' }).tap();
  await page.getByRole('button', { name: 'Delete forever' }).tap();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await signInWithCode(page, user.email);
  await expect(page.getByRole('heading', { name: 'Connect your first mailbox' })).toBeVisible();
  const { token } = await createSession(user.email);
  expect(await callApi<ThreadList>('GET', '/threads', undefined, token)).toEqual({ items: [] });
});

test('signing out revokes the session', async ({ page }) => {
  await openSettingsRow(page, 'Sign out');

  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  await expect(fetchUser()).rejects.toThrow('401');
});

test('a name changed offline is saved after a reconnect', async ({ page, context }) => {
  await openSettingsRow(page, user.displayName);
  await context.setOffline(true);
  await page.getByLabel('Your name').fill('Inès Laurent');
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByRole('button', { name: 'Inès Laurent' })).toBeVisible();

  await context.setOffline(false);

  await expect.poll(fetchUser).toMatchObject({ displayName: 'Inès Laurent' });
});

test('the tone is learned from an email picked from Sent', async ({ page }) => {
  await openSettingsRow(page, 'Your tone');
  await page.getByRole('button', { name: 'Pick from Sent' }).tap();
  await page.getByRole('button', { name: SENT_EMAIL.subject }).tap();

  await page.getByRole('button', { name: 'Learn my tone' }).tap();

  await expect(page.getByLabel('How you write')).toHaveValue(/Cheers/);
});

test('the dark appearance survives a restart', async ({ page }) => {
  await openSettingsRow(page, 'Appearance');
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await expect(page.getByRole('button', { name: 'Appearance' })).toContainText('Dark');

  await page.reload();

  await expect(page.getByTestId('window')).toHaveCSS('background-color', 'rgb(22, 22, 22)');
});

test('Arabic mirrors the layout without a restart', async ({ page }) => {
  await openSettingsRow(page, 'Language');
  await page.getByLabel('Search languages').fill('arabic');

  await page.getByRole('radio', { name: 'العربية' }).tap();

  await expect(page.getByTestId('window')).toHaveCSS('direction', 'rtl');
});

for (const name of [
  'Notifications',
  'Your tone',
  'Sorting rules',
  'Language',
  'Privacy and data',
]) {
  test(`${name} is accessible`, async ({ page }) => {
    await openSettingsRow(page, name);
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();

    await expectAccessible(page);
  });
}

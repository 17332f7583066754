import {
  API_URL,
  callApi,
  connectMailbox,
  createAddress,
  createUser,
  expect,
  expectAccessible,
  openApp,
  requestSignInCode,
  signInWithCode,
  test,
} from './support';

const FIRST_MAILBOX_HEADING = { name: 'Connect your first mailbox' };

test('a new user goes through onboarding and sign-in to Accounts', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Next' }).tap();
  await page.getByRole('button', { name: 'Next' }).tap();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Get started' }).tap();
  await expectAccessible(page);

  await signInWithCode(page, createAddress('noor'));

  await expect(page.getByRole('heading', FIRST_MAILBOX_HEADING)).toBeVisible();
});

test('an address typed with capitals and spaces opens the same inbox', async ({ page }) => {
  const user = await createUser();
  await connectMailbox(user);
  await openApp(page);

  await signInWithCode(page, ` ${user.email.toUpperCase()} `);

  await expect(page.getByRole('heading', { name: 'Inbox', exact: true })).toBeVisible();
});

test('the right code works after a wrong one', async ({ page }) => {
  await openApp(page);
  const { code } = await requestSignInCode(page, createAddress('noor'));
  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await expectAccessible(page);

  await page.getByLabel('6-digit code').fill(code);

  await expect(page.getByRole('heading', FIRST_MAILBOX_HEADING)).toBeVisible();
});

test('the magic link signs in after the app was closed', async ({ page }) => {
  await openApp(page);
  const { link } = await requestSignInCode(page, createAddress('noor'));

  await page.goto(link);
  await page.getByRole('link').tap();

  await expect(page.getByRole('heading', FIRST_MAILBOX_HEADING)).toBeVisible();
});

test('a magic link requested on another phone asks first', async ({ page, secondPage }) => {
  const email = createAddress('noor');
  await openApp(secondPage);
  const { link } = await requestSignInCode(secondPage, email);

  await page.goto(link);
  await page.getByRole('link').tap();
  const dialog = page.getByRole('dialog', { name: `Sign in as ${email}?` });
  await dialog.getByRole('button', { name: 'Sign in' }).tap();

  await expect(page.getByRole('heading', FIRST_MAILBOX_HEADING)).toBeVisible();
});

test('a revoked session returns to sign-in', async ({ page }) => {
  const user = await createUser();
  await callApi('POST', '/auth/sign-out', undefined, user.token);

  await openApp(page, user);

  await expect(page.getByText('You’ve been signed out')).toBeVisible();
});

test('the retry banner goes away when the server answers again', async ({ page }) => {
  const user = await createUser();
  await connectMailbox(user);
  await page.routeWebSocket(/events/, (socket) => socket.close());
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await openApp(page, user);
  const retryButton = page.getByRole('button', { name: 'Retry' }).last();
  await expect(retryButton).toBeVisible();
  await expect(page.getByText('Check your connection')).toBeVisible();

  await page.unroute(`${API_URL}/**`);
  await retryButton.tap();

  await expect(page.getByRole('heading', { name: 'Inbox clear' })).toBeVisible();
  await expect(retryButton).toBeHidden();
});

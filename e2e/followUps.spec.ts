import { connectMailbox, createUser, expect, expectAccessible, openApp, test } from './support';

const SUBJECT = 'Invoice 2038';
const QUESTION = 'Has invoice 2038 been approved?';

test.beforeEach(async ({ page }) => {
  const user = await createUser();
  await connectMailbox(user, {
    emails: [
      { imapMailbox: 'Sent', subject: SUBJECT, body: `Hi Priya,\n\n${QUESTION}`, ageInDays: 3.01 },
    ],
  });
  await openApp(page, user);
  await page.getByRole('tab', { name: 'Follow-ups' }).tap();
});

test('acceptance check 7: follow-up', async ({ page }) => {
  const card = page.getByRole('group', { name: SUBJECT });

  await expect(page.getByRole('heading', { name: /^Awaiting/ })).toHaveText([
    'Awaiting their reply · 1',
  ]);
  await expect(card).toContainText(QUESTION);
  await expect(card).toContainText('3 days');
});

test('a nudge opens in the Composer, unsent', async ({ page }) => {
  await page.getByRole('button', { name: 'Draft a nudge' }).tap();

  await page.getByRole('dialog').getByRole('button', { name: /Priya/ }).first().tap();

  await expect(page.getByRole('textbox', { name: 'Subject' })).toHaveValue(`Re: ${SUBJECT}`);
  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeEnabled();
});

test('Undo reopens a follow-up on the server', async ({ page }) => {
  await page.getByRole('button', { name: 'Mark done' }).tap();
  const undoResponse = page.waitForResponse(
    (response) => !!response.request().postData()?.includes('awaitingThem'),
  );

  await page.getByRole('button', { name: 'Undo' }).tap();

  expect(await (await undoResponse).json()).toMatchObject({ followUpState: 'awaitingThem' });
  await expect(page.getByRole('group', { name: SUBJECT })).toContainText('3 days');
});

test('Follow-ups has no serious accessibility violation', async ({ page }) => {
  await expect(page.getByRole('group', { name: SUBJECT })).toBeVisible();

  await expectAccessible(page);
});

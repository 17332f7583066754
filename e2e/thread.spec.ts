import type { DraftList, SuggestionList } from '@/services/api/endpoints/api.schemas';

import {
  callApi,
  createMailAccount,
  deliverEmail,
  expect,
  expectAccessible,
  listEmails,
  test,
  waitForThread,
  type TestEmail,
} from './support';
import { getThreadRow } from './support/threadRows';
import { getButton, openEmail } from './support/threadScreen';

const NEWSLETTER: TestEmail = {
  subject: 'This week in type',
  from: 'Type Weekly <news@typeweekly.example>',
  body: 'Five new typefaces arrived this week.',
  headers: {
    'Message-ID': '<issue-1@typeweekly.example>',
    'List-Id': '<news.typeweekly.example>',
    'List-Unsubscribe': '<mailto:leave@typeweekly.example>',
  },
};

const QUESTION: TestEmail = {
  subject: 'Revised scope',
  body: 'Hi Ines,\n\nThe board signed off. Can you send a revised quote by Friday?\n\nPriya',
};

test('acceptance check 4: manual override', async ({ page }) => {
  const { user, mailbox } = await openEmail(page, NEWSLETTER);
  const loadThread = () => waitForThread(user, NEWSLETTER.subject);

  await getButton(page, 'Category: Newsletter').tap();
  await page.getByRole('radio', { name: 'Work' }).tap();
  await expect.poll(loadThread).toMatchObject({ category: 'work' });

  // New mail makes the model triage the thread again.
  const { 'Message-ID': parentId = '', ...listHeaders } = NEWSLETTER.headers ?? {};
  const headers = { ...listHeaders, 'In-Reply-To': parentId };
  await deliverEmail(mailbox.address, { ...NEWSLETTER, headers });
  await expect.poll(loadThread).toMatchObject({ messageCount: 2, category: 'work' });

  await page.reload();
  await page.getByRole('tab', { name: 'Other' }).tap();
  await expect(getThreadRow(page, NEWSLETTER.subject).getByText('Work')).toBeVisible();
});

test('a sorting rule applies to the next email of the sender', async ({ page }) => {
  const { user, mailbox } = await openEmail(page, NEWSLETTER);
  await getButton(page, 'Category: Newsletter').tap();
  await page.getByRole('radio', { name: 'Work' }).tap();
  await page.getByRole('button', { name: 'Always do this for this sender' }).tap();
  await expect(page.getByText('Rule saved')).toBeVisible();

  const headers = { ...NEWSLETTER.headers, 'Message-ID': '<issue-2@typeweekly.example>' };
  await deliverEmail(mailbox.address, { ...NEWSLETTER, subject: 'Next week in type', headers });

  expect(await waitForThread(user, 'Next week in type')).toMatchObject({ category: 'work' });
});

test('acceptance check 5: AI reply', async ({ page }) => {
  const { user, mailbox } = await openEmail(page, QUESTION);
  const response = page.waitForResponse(/\/reply-suggestions$/);

  await getButton(page, 'Reply with AI').tap();

  const { items: suggestions } = (await (await response).json()) as SuggestionList;
  const cards = suggestions.map(({ body }) => page.getByRole('button', { name: body }));
  expect(cards).toHaveLength(3);
  for (const card of cards) await expect(card).toBeVisible();
  await expectAccessible(page);

  await cards[1]?.tap();

  const bodyField = page.getByRole('textbox', { name: 'Message' });
  await expect.poll(() => bodyField.inputValue()).toContain(suggestions[1]?.body);
  const drafts = await callApi<DraftList>('GET', '/drafts', undefined, user.token);
  expect(drafts.items.filter(({ sendState }) => sendState !== 'editing')).toEqual([]);
  expect(await listEmails(mailbox.address, 'Sent')).toEqual([]);
});

test('opening a thread marks it read at the provider', async ({ page }) => {
  const { mailbox } = await openEmail(page, QUESTION);

  await expect.poll(() => listEmails(mailbox.address)).toMatchObject([{ isSeen: true }]);
});

test('a thread with its recipients expanded is accessible', async ({ page }) => {
  await openEmail(page, QUESTION);

  await page.getByText('to me', { exact: true }).tap();

  await expect(page.getByText('priya@client.example')).toBeVisible();
  await expectAccessible(page);
});

test('an unsubscribe address opens the Composer', async ({ page }) => {
  await openEmail(page, NEWSLETTER);

  await getButton(page, 'More actions').tap();
  await getButton(page, 'Unsubscribe').tap();

  await expect(getButton(page, 'leave@typeweekly.example')).toBeVisible();
});

test('an edited contact keeps its details', async ({ page }) => {
  await openEmail(page, QUESTION);
  await getButton(page, 'About Priya Nair').tap();
  await getButton(page, 'Edit contact').tap();

  await page.getByRole('textbox', { name: 'Organization' }).fill('Fernway Hotels');
  await page.getByRole('textbox', { name: 'Private note' }).fill('Prefers calls before noon.');
  await getButton(page, 'Add another address').tap();
  await page.getByRole('textbox', { name: 'Email address' }).fill('Priya@Home.example ');
  await getButton(page, 'Save').tap();

  await expect(getButton(page, 'Prefers calls before noon.')).toBeVisible();
  await expect(page.getByText('Fernway Hotels')).toBeVisible();
  await expect(page.getByText('priya@home.example')).toBeVisible();
  await expectAccessible(page);
});

test('Reply continues the draft that the user has started', async ({ page }) => {
  await openEmail(page, { subject: 'Lobby signage' });
  const bodyField = page.getByRole('textbox', { name: 'Message' });
  await getButton(page, 'Reply').tap();
  await bodyField.fill('The brass samples');
  await getButton(page, 'Close').tap();
  await expect(bodyField).toBeHidden();

  await getButton(page, 'Reply').tap();

  await expect(bodyField).toHaveValue('The brass samples');
});

test('a forwarded question is still the one to answer', async ({ page }) => {
  const { user } = await openEmail(page, { subject: 'Proof', body: 'Can you check page 2?' });
  const colleague = await createMailAccount();
  await getButton(page, 'Forward').tap();
  await page.getByRole('textbox', { name: 'To', exact: true }).fill(colleague.address);
  await getButton(page, 'Send').tap();
  await expect
    .poll(() => waitForThread(user, 'Proof'))
    .toMatchObject({ isLastMessageOutgoing: true, followUpState: 'awaitingMe' });
  await page.reload();

  await page.getByRole('tab', { name: 'Follow-ups' }).tap();
  await getButton(page, 'Draft reply').tap();
  await page.getByRole('dialog').getByRole('button', { name: /Priya/ }).first().tap();

  await expect(page.getByRole('textbox', { name: 'Subject' })).toHaveValue('Re: Proof');
});

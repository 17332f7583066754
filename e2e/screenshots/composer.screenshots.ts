import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Draft, Suggestion } from '@/services/api/endpoints/api.schemas';
import { buildDraft, buildMailbox, buildMessage } from '@test/builders';

import {
  callApi,
  connectMailbox,
  createTeam,
  createUser,
  expect,
  openApp,
  waitForThread,
} from '../support';
import { attachPdf, getField, sharePhoto } from '../support/composer';
import { getButton } from '../support/threadScreen';
import { dismissSheet, openDemoThread, overrideThreads } from './demoThread';
import { openDemoApp, scenario, stubApiPath } from './scenario';

const SUBJECT = 'Brand refresh: revised scope';
const COMMENT_TEXT = 'She always pays late, so ask for a deposit.';
const SUGGESTION: Suggestion = {
  label: 'Send the quote',
  body: 'Hi Priya,\n\nGreat news! The revised quote is attached, with packaging as its own line.\n\nWarmly,\nMara',
  unverifiedDetails: [],
  unansweredQuestions: ['Could we start on 1 February?'],
};
const SERVER_DRAFTS: Draft[] = [
  buildDraft({
    id: 'rejected',
    to: [{ name: 'Dev Shah', address: 'dev@harbor.example' }],
    subject: 'Invoice 2038',
    body: 'Hi Dev, has the invoice been approved?',
    sendState: 'failed',
    error: 'recipientRejected',
    rejectedRecipients: ['dev@harbor.example'],
  }),
  buildDraft({
    id: 'answered',
    threadId: 'thread',
    to: [{ name: 'Ada Okafor', address: 'ada@fernway.example' }],
    subject: 'Re: Contract renewal',
    body: 'Yes, the same rate works for us.',
    sendState: 'failed',
    error: 'alreadyAnswered',
  }),
  buildDraft({ sendState: 'queued', sendAt: new Date(Date.now() + 86_400_000).toISOString() }),
];

async function openTeamThread(page: Page) {
  const user = await createUser('Mara Keller');
  const team = await createTeam(user);
  const body = 'Hi Mara,\n\nCan you send a revised quote? Could we start on 1 February?\n\nPriya';
  await connectMailbox(user, { teamId: team.id, emails: [{ subject: SUBJECT, body }] });
  const thread = await waitForThread(user, SUBJECT);
  await callApi('POST', `/threads/${thread.id}/comments`, { text: COMMENT_TEXT }, user.token);
  await openApp(page, user);
  await page.goto(`/threads/${thread.id}`);
  return { user, thread };
}

async function replyWithSuggestion(page: Page, t: TFunction, suggestion: Suggestion) {
  await stubApiPath(page, /reply-suggestions$/, { items: [suggestion] });
  await openTeamThread(page);
  await getButton(page, t('suggestions.title.reply')).tap();
  await page.getByText(suggestion.label).tap();
  await expect(getField(page, t('composer.body'))).toBeVisible();
}

async function openDrafts(page: Page, t: TFunction) {
  await page.getByRole('button', { name: t('inbox.filter.title') }).tap();
  await page.getByText(t('inbox.views.drafts')).tap();
  await expect(page.getByRole('heading', { name: t('inbox.views.drafts') })).toBeVisible();
}

scenario('composer: reply', async ({ page, context, t, captureScreen }) => {
  await replyWithSuggestion(page, t, SUGGESTION);
  await attachPdf(page, t('composer.attach.files'), 'Quote-phase-2.pdf', Buffer.alloc(112_000));
  await expect(page.getByText(t('composer.saved'))).toBeVisible();
  await captureScreen('composer-reply');

  await context.setOffline(true);
  await captureScreen('composer-offline');

  await getButton(page, t('composer.send')).tap();
  await page.getByText(t('drafts.status.queued'), { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen('thread-queued-reply');
});

scenario('composer: a teammate replies first', async ({ page, t, captureScreen }) => {
  const actor = { userId: 'theo', displayName: 'Theo Ortiz', email: 'theo@studio.example' };
  const reply = { id: 'reply', kind: 'replied', actor, createdAt: new Date().toISOString() };
  await stubApiPath(page, /\/activities$/, { items: [reply] });
  const { user, thread } = await openTeamThread(page);
  await getButton(page, t('suggestions.title.reply')).tap();
  await expect(getButton(page, t('suggestions.regenerate'))).toBeEnabled();
  await captureScreen('thread-suggestions-no-tone');
  await dismissSheet(page, t);

  await getButton(page, t('thread.reply')).tap();
  await getField(page, t('composer.body')).fill('Hi Priya,');
  const draftPath = `/drafts/${randomUUID()}`;
  const { mailboxId, id: threadId, lastMessageId: lastSeenMessageId, correspondent } = thread;
  const draft = { mailboxId, threadId, lastSeenMessageId, to: [correspondent], origin: 'user' };
  await callApi('PUT', draftPath, { ...draft, subject: SUBJECT, body: 'On it.' }, user.token);
  await callApi('POST', `${draftPath}/send`, {}, user.token);
  await expect(page.getByText(t('errors.alreadyAnswered'))).toBeVisible();
  await expect(page.getByText(t('drafts.sentToast'), { exact: true })).toBeHidden();
  await captureScreen('composer-already-answered');
});

scenario('composer: expired sign-in', async ({ page, t, captureScreen }) => {
  const draft = buildDraft({ sendState: 'failed', error: 'reconnectRequired' });
  await stubApiPath(page, '/mailboxes', { items: [buildMailbox({ syncState: 'authError' })] });
  await stubApiPath(page, '/drafts', { items: [draft] });
  await openDemoApp(page);
  await getButton(page, t('inbox.compose')).tap();
  await captureScreen('composer-expired-sign-in');

  await getButton(page, t('common.close')).tap();
  await openDrafts(page, t);
  await captureScreen('drafts-expired-sign-in');
});

scenario('composer: warnings', async ({ page, t, captureScreen }) => {
  const body = `Hi Priya,\n\nThe total is €4,800. ${COMMENT_TEXT}`;
  await replyWithSuggestion(page, t, { ...SUGGESTION, body, unverifiedDetails: ['€4,800'] });
  await expect(page.getByText(t('composer.quotedComment'))).toBeAttached();
  await captureScreen('composer-warnings');

  await getButton(page, t('composer.send')).tap();
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreen('composer-confirmation');
});

scenario('composer: forward', async ({ page, t, captureScreen }) => {
  await openTeamThread(page);
  await getButton(page, t('thread.forward')).tap();
  await getField(page, t('composer.fields.to')).fill(
    'Ada Okafor <ada@fernway.example>, sam@harbor',
  );
  await getButton(page, t('composer.showCopyFields')).tap();
  await captureScreen('composer-forward');
});

scenario('composer: reply to one of several', async ({ page, t, captureScreen }) => {
  const cc = [
    { name: 'Dev Shah', address: 'dev@harbor.example' },
    { name: 'Ada Okafor', address: 'ada@fernway.example' },
  ];
  await overrideThreads(page, { messages: [buildMessage({ cc, to: [] })] });
  await openDemoThread(page, t);
  await getButton(page, t('thread.reply')).tap();
  await expect(getField(page, t('composer.body'))).toBeVisible();
  await captureScreen('composer-reply-all-offer');

  await page.getByRole('button', { name: t('thread.replyAll') }).tap();
  await captureScreen('composer-reply-all');
});

scenario('composer: new email', async ({ page, t, captureScreen }) => {
  await openDemoApp(page);
  await getButton(page, t('inbox.compose')).tap();
  await expect(getField(page, t('composer.body'))).toBeVisible();
  await captureScreen('composer-empty');

  await getField(page, t('composer.fields.to')).fill('a');
  await expect(page.getByRole('button', { name: /Ada/ }).first()).toBeVisible();
  await captureScreen('composer-recipient-suggestions');

  await page.getByRole('button', { name: `${t('composer.from')}: ` }).tap();
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreen('composer-from');
});

scenario('composer: shared photo', async ({ page, t, captureScreen }) => {
  await openDemoApp(page);
  await expect(getButton(page, t('inbox.compose'))).toBeVisible();
  await sharePhoto(page);
  await attachPdf(page, t('composer.attach.files'), 'Catalogue.pdf', Buffer.alloc(25_000_001));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('composer-attachment-refused');

  await page.evaluate(() => window.dunlinPreview.setPermission('camera', 'denied'));
  await getButton(page, t('composer.attach.camera')).tap();
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreen('composer-camera-denied');
});

scenario('composer: 40 recipients', async ({ page, t, captureScreen }) => {
  const addresses = Array.from({ length: 40 }, (_, index) => `guest${index}@fernway.example`);
  const url = `mailto:${addresses.join(',')}?subject=${'A very long subject. '.repeat(15)}`;
  await openDemoApp(page);
  await expect(getButton(page, t('inbox.compose'))).toBeVisible();
  await page.evaluate((mailtoUrl) => window.dunlinPreview.openUrl(mailtoUrl), url);
  await expect(getField(page, t('composer.body'))).toBeVisible();
  await captureScreen('composer-many-recipients');

  await getButton(page, t('composer.sendLater')).tap();
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreen('composer-send-later');
});

scenario('drafts: empty', async ({ page, t, captureScreen }) => {
  await openDemoApp(page);
  await openDrafts(page, t);
  await captureScreen('drafts-empty');
});

scenario('drafts: full', async ({ page, t, captureScreen }) => {
  await stubApiPath(page, '/drafts', { items: SERVER_DRAFTS });
  await openDemoApp(page);
  await getButton(page, t('inbox.compose')).tap();
  await getField(page, t('composer.body')).fill('Ideas for the spring catalogue');
  await getButton(page, t('common.close')).tap();
  await page.evaluate(() => window.dunlinPreview.setPermission('notifications', 'undetermined'));
  await page.reload();
  await expect(getButton(page, t('drafts.view'))).toBeVisible();
  await captureScreen('inbox-outbox-banner');

  await openDrafts(page, t);
  await captureScreen('drafts');
});

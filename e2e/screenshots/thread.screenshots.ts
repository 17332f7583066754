import { buildAttachment, buildComment, buildMessage } from '@test/builders';

import { expect } from '../support';
import { getButton } from '../support/threadScreen';
import { dismissSheet, openDemoThread, overrideThreads, THREAD_PATH } from './demoThread';
import { scenario, stubApiPath } from './scenario';

const SUGGESTIONS_PATH = /\/reply-suggestions$/;

scenario('thread', async ({ page, t, captureScreen }) => {
  await openDemoThread(page, t);
  await expect(getButton(page, t('thread.forward'))).toBeVisible();
  await captureScreen('thread');

  await getButton(page, t('suggestions.title.reply')).tap();
  await expect(getButton(page, t('suggestions.regenerate'))).toBeEnabled();
  await captureScreen('thread-suggestions');
  await dismissSheet(page, t);

  await getButton(page, t('thread.more')).tap();
  await captureScreen('thread-menu');
  await dismissSheet(page, t);

  await page.context().setOffline(true);
  await captureScreen('thread-offline');
});

scenario('thread sorting', async ({ page, t, captureScreen }) => {
  await openDemoThread(page, t);
  await getButton(page, t('thread.summary.why.high')).tap();
  await getButton(page, t('inbox.row.priority', { priority: t('common.priority.high') })).tap();
  await captureScreen('thread-priority');
  await dismissSheet(page, t);

  await getButton(page, t('thread.category', { category: t('common.category.work') })).tap();
  await captureScreen('thread-category');

  await page.getByRole('radio', { name: t('common.category.finance') }).tap();
  await captureScreen('thread-rule-offer');
});

for (const response of ['loading', 'aiUnavailable'] as const) {
  scenario(`suggestions: ${response}`, async ({ page, t, captureScreen }) => {
    await overrideThreads(page, {
      triageState: response === 'loading' ? 'pending' : 'failed',
      openQuestions: [],
    });
    await stubApiPath(page, SUGGESTIONS_PATH, response);
    await openDemoThread(page, t);
    await getButton(page, t('suggestions.title.reply')).tap();
    await captureScreen(`thread-suggestions-${response}`);
  });
}

for (const response of ['loading', 'internal', 'notFound'] as const) {
  scenario(`thread: ${response}`, async ({ page, t, captureScreen }) => {
    await stubApiPath(page, THREAD_PATH, response);
    await openDemoThread(page, t);
    await captureScreen(`thread-${response}`);
  });
}

scenario('snoozed follow-up', async ({ page, t, captureScreen }) => {
  const followUpSnoozeUntil = new Date(Date.now() + 2 * 86_400_000).toISOString();
  await overrideThreads(page, { followUpState: 'awaitingMe', followUpSnoozeUntil });
  await openDemoThread(page, t);
  await expect(getButton(page, t('thread.forward'))).toBeVisible();
  await captureScreen('thread-snoozed-follow-up');
});

scenario('newsletter', async ({ page, t, captureScreen }) => {
  await openDemoThread(page, t, 'variable fonts');
  await expect(page.locator('iframe')).toBeVisible();
  await captureScreen('thread-newsletter');
});

scenario('team thread', async ({ page, t, captureScreen }) => {
  await stubApiPath(page, /\/(comments|activities)$/, { items: [] });
  await openDemoThread(page, t, 'Rechnung 2041');
  await expect(getButton(page, t('thread.forward'))).toBeVisible();
  await captureScreen('thread-team');

  await getButton(page, t('thread.assign')).tap();
  await captureScreen('thread-assign');
  await dismissSheet(page, t);

  await page.getByRole('button', { name: t('comments.title') }).tap();
  await captureScreen('thread-comments-empty');
});

scenario('comments', async ({ page, t, captureScreen }) => {
  const mara = { userId: 'mara', displayName: 'Mara Keller', email: 'mara@studio.example' };
  const theo = { userId: 'theo', displayName: 'Theo Ortiz', email: 'theo@studio.example' };
  const createdAt = new Date().toISOString();
  const comments = [
    { author: mara, text: '@Theo can you check if the second charge went through?' },
    { author: theo, text: 'It did. I’ve started the refund and will let him know.' },
    { author: mara, text: 'Thanks!' },
  ].map((comment, index) => buildComment({ id: `${index}`, createdAt, ...comment }));
  const assignment = { id: 'assignment', kind: 'assigned', actor: mara, assignee: theo, createdAt };
  await stubApiPath(page, /\/comments$/, { items: comments });
  await stubApiPath(page, /\/activities$/, { items: [assignment] });
  await openDemoThread(page, t, 'Rechnung 2041');

  await page.getByRole('button', { name: t('comments.title') }).tap();
  await expect(page.getByText('Thanks!')).toBeInViewport();
  await captureScreen('thread-comments');

  await page.getByPlaceholder(t('comments.placeholder')).fill('Over to you, @');
  await captureScreen('thread-comments-mention');
});

scenario('Arabic email', async ({ page, t, captureScreen }) => {
  await openDemoThread(page, t, 'مكتبة الواحة');
  await expect(getButton(page, t('thread.forward'))).toBeVisible();
  await captureScreen('awkward-arabic');
});

scenario('long subject, emoji and 100 messages', async ({ page, t, captureScreen }) => {
  const messages = Array.from({ length: 100 }, (_, index) =>
    buildMessage({ id: `${index}`, isRead: true, bodyText: `Round ${index + 1} is up 🎉👩🏽‍🎨` }),
  );
  const subject = 'Re: Fwd: 🎉 '.padEnd(300, 'the spring catalogue and its packaging, ');
  await overrideThreads(page, { subject, messages, openQuestions: [] });
  await openDemoThread(page, t);
  const earlierButton = getButton(page, t('thread.message.earlier', { count: 96 }));
  await expect(earlierButton).toBeVisible();
  await captureScreen('awkward-long-subject');

  await earlierButton.tap();
  await expect(async () => {
    const lastRenderedMessage = page.getByText(/^Round \d+/).last();
    await lastRenderedMessage.scrollIntoViewIfNeeded();
    expect(await lastRenderedMessage.textContent()).toContain('Round 100');
  }).toPass();
  await captureScreen('awkward-100-messages');
});

scenario('no subject, 40 recipients and 20 attachments', async ({ page, t, captureScreen }) => {
  const message = buildMessage({
    from: { address: 'accounts-payable.notifications@procurement.fernway-hotels.example' },
    cc: Array.from({ length: 40 }, (_, index) => ({ address: `guest${index}@fernway.example` })),
    attachments: Array.from({ length: 20 }, (_, index) =>
      buildAttachment({
        id: `${index}`,
        name: `Lobby signage, final proof with bleed ${index}.pdf`,
      }),
    ),
  });
  await overrideThreads(page, { subject: '', summary: '', openQuestions: [], messages: [message] });
  await openDemoThread(page, t);
  const recipients = page.getByText('guest0@fernway.example');
  await expect(recipients).toBeVisible();
  await captureScreen('awkward-attachments');

  await recipients.tap();
  await captureScreen('awkward-recipients');
});

scenario('wide table, bounce and notice', async ({ page, t, captureScreen }) => {
  const row = `<tr>${'<td>Posters, A2, uncoated</td>'.repeat(10)}</tr>`;
  const bodyHtml = `<p>The figures for each month are in the table below, as you asked.</p>
    <table width="2000" border="1">${row.repeat(4)}</table>`;
  const messages = [
    buildMessage({ id: 'table', isPlainText: false, bodyHtml }),
    buildMessage({ id: 'notice', notice: 'tooLarge', bodyText: '' }),
    buildMessage({ id: 'bounce', bouncedRecipients: ['dev@fernway.example'], bodyText: '' }),
  ];
  await overrideThreads(page, { summary: '', openQuestions: [], messages });
  await openDemoThread(page, t);
  await expect(page.locator('iframe')).toBeVisible();
  await captureScreen('awkward-wide-table');
});

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Thread } from '@/services/api/endpoints/api.schemas';

import { buildDraft, buildMailbox, buildThread } from '@test/builders';
import { dragRow, longPressRow } from '../support/threadRows';
import { openDemoApp, scenario, stubApiPath } from './scenario';

const UNUSUAL_THREADS: Partial<Thread>[] = [
  {
    subject: 'Photos from the shoot',
    triageState: 'pending',
    summary: undefined,
    hasAttachments: true,
  },
  {
    subject: 'A very long subject. '.repeat(15),
    messageCount: 100,
    correspondent: { address: 'accounts.receivable.department@international-paper-supply.example' },
  },
  {
    subject: '',
    snippet: '',
    summary: undefined,
    correspondent: { address: '' },
    isRead: true,
    priority: 'low',
    category: 'other',
  },
  {
    subject: 'موعد الاجتماع القادم',
    summary: 'تسأل عن موعد تسليم التصاميم.',
    correspondent: { name: 'ليلى حداد', address: 'layla@example.org' },
  },
  {
    subject: '🎉 見積書のご確認',
    summary: 'ขอให้ยืนยันใบเสนอราคาภายในวันศุกร์นี้',
    correspondent: { name: '田中 花子', address: 'hanako@example.org' },
    priority: 'normal',
  },
];

function getFirstRow(page: Page) {
  return page.getByTestId('thread-list').getByRole('button', { name: /,.*,/ }).first();
}

function openFilterSheet(page: Page, t: TFunction) {
  return page
    .getByRole('button', {
      name: t('inbox.filter.button', { selection: t('inbox.filter.allMailboxes') }),
    })
    .tap();
}

scenario('inbox', async ({ page, context, t, captureScreen }) => {
  await openDemoApp(page);
  await getFirstRow(page).waitFor();
  await captureScreen('inbox');

  await openFilterSheet(page, t);
  await captureScreen('inbox-filter');
  await page.getByRole('radio', { name: t('inbox.views.snoozed') }).tap();
  await captureScreen('inbox-snoozed-empty');
  await page.getByRole('button', { name: t('inbox.goToInbox') }).tap();

  await page.getByRole('tab', { name: t('inbox.tabs.other') }).tap();
  await context.setOffline(true);
  await captureScreen('inbox-offline');
});

scenario('inbox actions', async ({ page, t, captureScreen }) => {
  // An unanswered update stays pending, and the demo data unchanged.
  await stubApiPath(page, /^\/threads\/./, 'loading');
  await openDemoApp(page);
  await longPressRow(getFirstRow(page));
  await page.getByRole('checkbox').nth(1).tap();
  await captureScreen('inbox-selection');

  await page.getByRole('button', { name: t('inbox.moveTo.snoozed') }).tap();
  await captureScreen('inbox-snooze');
  await page.getByRole('button', { name: t('snooze.custom') }).tap();
  await captureScreen('inbox-snooze-custom');
  await page.getByRole('button', { name: t('common.done'), exact: true }).tap();

  await dragRow(getFirstRow(page), -130);
  await captureScreen('inbox-swipe-undo');
});

scenario('inbox with unusual mail', async ({ page, captureScreen }) => {
  const items = UNUSUAL_THREADS.map((fields, index) =>
    buildThread({ id: `thread-${index}`, ...fields }),
  );
  await stubApiPath(page, '/threads', { items });
  await openDemoApp(page);
  await getFirstRow(page).waitFor();
  await captureScreen('inbox-unusual-mail');
});

scenario('inbox with returned, answered and scheduled mail', async ({ page, captureScreen }) => {
  const items = [
    buildThread({ id: 'returned', returnedAt: new Date().toISOString() }),
    buildThread({
      id: 'answered',
      isRead: true,
      isLastMessageOutgoing: true,
      snippet: 'Here it is.',
    }),
    buildThread({ id: 'scheduled', isRead: true }),
  ];
  const sendAt = new Date(Date.now() + 86_400_000).toISOString();
  const draft = buildDraft({ threadId: 'scheduled', sendState: 'queued', sendAt });
  await stubApiPath(page, '/threads', { items });
  await stubApiPath(page, '/drafts', { items: [draft] });
  await openDemoApp(page);
  await getFirstRow(page).waitFor();
  await captureScreen('inbox-row-states');
});

scenario('inbox with mailbox banners', async ({ page, captureScreen }) => {
  const items = [
    buildMailbox({ id: 'client', label: 'Client', syncState: 'authError' }),
    buildMailbox({ lastSyncAt: new Date(Date.now() - 200 * 60_000).toISOString() }),
    buildMailbox({
      id: 'home',
      label: 'Home',
      syncState: 'syncing',
      syncProgress: { syncedCount: 1240, totalCount: 3100 },
    }),
  ];
  await stubApiPath(page, '/mailboxes', { items });
  await openDemoApp(page);
  await page.getByRole('progressbar', { name: 'Home' }).waitFor();
  await captureScreen('inbox-mailbox-banners');
});

scenario('search', async ({ page, context, t, captureScreen }) => {
  await openDemoApp(page);
  await page.getByRole('button', { name: t('search.title'), exact: true }).tap();
  await captureScreen('search');
  await page.getByRole('textbox').fill('zeppelin');
  await page.getByText(t('search.noResults')).waitFor();
  await captureScreen('search-empty');
  await page.getByRole('textbox').fill('phase');
  await getFirstRow(page).waitFor();
  await captureScreen('search-results');
  await context.setOffline(true);
  await captureScreen('search-offline');
});

scenario('follow-ups', async ({ page, context, t, captureScreen }) => {
  await openDemoApp(page);
  await page.getByRole('tab', { name: t('common.tabs.followUps') }).tap();
  await page.getByRole('group').first().waitFor();
  await captureScreen('follow-ups');
  await context.setOffline(true);
  await captureScreen('follow-ups-offline');
});

scenario('follow-ups with AI off', async ({ page, t, captureScreen }) => {
  const thread = buildThread({ followUpState: 'awaitingMe', openQuestions: ['Does Friday work?'] });
  await stubApiPath(page, '/mailboxes', { items: [buildMailbox({ aiEnabled: false })] });
  await stubApiPath(page, '/threads', { items: [thread] });
  await openDemoApp(page);
  await page.getByRole('tab', { name: t('common.tabs.followUps') }).tap();
  await page.getByRole('group').first().waitFor();
  await captureScreen('follow-ups-ai-off');
});

const LIST_RESPONSES = { empty: { items: [] }, loading: 'loading', error: 'internal' } as const;

for (const [state, response] of Object.entries(LIST_RESPONSES)) {
  scenario(`inbox and follow-ups: ${state}`, async ({ page, t, captureScreen }) => {
    await stubApiPath(page, '/threads', response);
    await openDemoApp(page);
    await page.getByRole('tab', { name: t('inbox.tabs.unassigned') }).waitFor();
    await captureScreen(`inbox-${state}`);
    await page.getByRole('tab', { name: t('common.tabs.followUps') }).tap();
    await captureScreen(`follow-ups-${state}`);
  });
}

scenario('crash', async ({ page, t, consoleErrors, captureScreen }) => {
  // A row cannot render without its correspondent.
  await stubApiPath(page, '/threads', { items: [buildThread({ correspondent: undefined })] });
  await openDemoApp(page);
  await page.getByText(t('common.crash.message')).waitFor();
  await captureScreen('crash');
  // React logs the render error that this scenario provokes.
  consoleErrors.length = 0;
});

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { MailboxList, ThreadDetail } from '@/services/api/endpoints/api.schemas';
import { buildThread } from '@test/builders';

import { callApi, createSession } from '../support';
import { getThreadRow } from '../support/threadRows';
import { getButton } from '../support/threadScreen';
import { openDemoApp } from './scenario';

export const THREAD_PATH = /\/threads\/[\da-f-]+$/;
const PERSONAL_SUBJECT = 'Brand refresh';

/** Opens a demo thread through Search. Its updates never reach the server, so it stays unread. */
export async function openDemoThread(page: Page, t: TFunction, subject = PERSONAL_SUBJECT) {
  await page.route(THREAD_PATH, async (route) => {
    if (route.request().method() !== 'PATCH') await route.fallback();
  });
  await openDemoApp(page);
  await getButton(page, t('search.title')).tap();
  await page.getByPlaceholder(t('search.placeholder')).fill(subject);
  await getThreadRow(page, subject).last().tap();
}

/** Answers each request for a thread with a built one, in a personal demo mailbox. */
export async function overrideThreads(page: Page, overrides: Partial<ThreadDetail>) {
  const { token } = await createSession('mara@studio.example');
  const { items } = await callApi<MailboxList>('GET', '/mailboxes', undefined, token);
  const mailboxId = items.find((mailbox) => !mailbox.teamId)?.id;

  await page.route(THREAD_PATH, (route) => {
    const id = route.request().url().split('/').at(-1);
    return route.fulfill({ json: buildThread({ id, mailboxId, ...overrides }) });
  });
}

export async function dismissSheet(page: Page, t: TFunction) {
  await getButton(page, t('common.dismiss'))
    .last()
    .tap({ position: { x: 10, y: 10 } });
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

import { expect, type Locator, type Page } from '@playwright/test';

import type { Thread } from '@/services/api/endpoints/api.schemas';

import type { TestEmail } from './mail';
import { openApp } from './pages';
import { getThreadRow } from './threadRows';
import { connectMailbox, createTeam, createUser, waitForThread, type TestUser } from './users';

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Starts the app as `user`, on the inbox tab that lists `thread`. */
export async function openInboxTab(page: Page, user: TestUser, thread: Thread): Promise<void> {
  await openApp(page, user);
  await page.getByRole('tab', { name: thread.priority === 'high' ? 'Priority' : 'Other' }).tap();
}

export async function openThread(page: Page, user: TestUser, thread: Thread): Promise<void> {
  await openInboxTab(page, user, thread);
  await getThreadRow(page, thread.subject).tap();
  await expect(getButton(page, 'Forward')).toBeVisible();
}

/** Opens `email` as a new user whose mailbox holds nothing else. */
export async function openEmail(page: Page, email: TestEmail) {
  const user = await createUser();
  const mailbox = await connectMailbox(user, { emails: [email] });
  const thread = await waitForThread(user, email.subject);
  await openThread(page, user, thread);
  return { user, mailbox, thread };
}

/** Creates a team of the admin Mara and the member Theo, whose shared mailbox holds `email`. */
export async function createTeamThread(email: TestEmail) {
  const admin = await createUser('Mara Keller');
  const member = await createUser('Theo Olsen');
  const team = await createTeam(admin, [member]);
  const mailbox = await connectMailbox(admin, { teamId: team.id, emails: [email] });
  return { admin, member, mailbox, thread: await waitForThread(admin, email.subject) };
}

/** Returns all the text that the preview keeps on the device: AsyncStorage and the app's files. */
export function readDeviceStorage(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const files = await (await caches.open('dunlin-files')).matchAll();
    const fileTexts = await Promise.all(files.map((file) => file.text()));
    return [...Object.values(localStorage), ...fileTexts].join('\n');
  });
}

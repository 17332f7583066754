import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { Preferences } from '@/services/preferences';
import type { StoredSession } from '@/services/session';

import { callApi } from './api';
import type { TestUser } from './users';

const BLANK_PATH = '/blank';
// These rules check the browser's Tab key order, which the app on a phone does not have.
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

/** Starts the app after onboarding, signed in when `user` is given. `page.reload()` restarts it. */
export async function openApp(page: Page, user?: TestUser): Promise<void> {
  const preferences: Partial<Preferences> = { hasSeenOnboarding: true };
  const session: StoredSession | null = user ? { token: user.token, userId: user.id } : null;

  // The preview's storage is localStorage, which only a page of its origin can write.
  await page.route(BLANK_PATH, (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto(BLANK_PATH);
  await page.evaluate(
    (entries) =>
      entries.forEach(([key, value]) => localStorage.setItem(key, JSON.stringify(value))),
    Object.entries({ preferences, session, hasSignedIn: true }),
  );
  await page.goto('/');
}

/** Fails on a serious or critical WCAG violation. It retries, since a fade lowers the contrast. */
export async function expectAccessible(page: Page): Promise<void> {
  async function findViolations() {
    // Frames hold the senders' own HTML, and their sandbox blocks the checker's script.
    const { violations } = await new AxeBuilder({ page })
      .exclude('iframe')
      .disableRules(BROWSER_ONLY_RULES)
      .analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
      );
  }
  await expect.poll(findViolations).toEqual([]);
}

/** Asks for a code on the sign-in screen, and returns what the email would hold. */
export async function requestSignInCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).tap();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  const path = `/dev/sign-in-codes/${email.trim().toLowerCase()}`;
  return callApi<{ code: string; link: string }>('GET', path);
}

export async function signInWithCode(page: Page, email: string): Promise<void> {
  const { code } = await requestSignInCode(page, email);
  await page.getByLabel('6-digit code').fill(code);
}

export async function openSettingsRow(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('button', { name }).tap();
}

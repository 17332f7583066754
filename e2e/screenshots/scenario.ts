import path from 'node:path';

import type { Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { resolveLocaleTag } from '@/i18n/resolveLocale';
import { loadTranslation } from '@/i18n/translations';
import type { ErrorCode } from '@/services/api/endpoints/api.schemas';

import { API_URL, createSession, openApp, test } from '../support';
import { PREVIEW_URL } from '../support/environment';

const OUTPUT_DIRECTORY = path.resolve(process.env.SCREENSHOT_DIRECTORY ?? 'screenshots');
/** The page counts as settled after this long without a DOM change. */
const QUIET_PERIOD_MS = 400;
const MAX_SETTLE_TIME_MS = 4_000;

export interface VariantOptions {
  fontScale: number;
}

interface ScenarioFixtures {
  /** Translates into the variant's locale, for finding controls by their label. */
  t: TFunction;
  /** Writes `<variant>/<name>.png` once the page has settled. */
  captureScreen: (name: string) => Promise<void>;
}

export const scenario = test.extend<VariantOptions & ScenarioFixtures>({
  fontScale: [1, { option: true }],

  storageState: async ({ fontScale }, runScenario) => {
    const localStorage = [{ name: 'preview.fontScale', value: `${fontScale}` }];
    await runScenario({ cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] });
  },

  context: async ({ context, locale }, runScenario) => {
    // Variants share the demo users, so the locale changes in the response and not in the account.
    await context.route(`${API_URL}/me`, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), locale } });
    });
    await runScenario(context);
    await context.unrouteAll({ behavior: 'ignoreErrors' });
  },

  t: async ({ locale }, runScenario) => {
    const tag = resolveLocaleTag([locale ?? '']);
    const resources = { [tag]: { translation: loadTranslation(tag) } };
    await runScenario(
      await createInstance().init({ lng: tag, resources, interpolation: { escapeValue: false } }),
    );
  },

  captureScreen: async ({ page }, runScenario, { project }) => {
    await runScenario(async (name) => {
      await waitUntilSettled(page);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
    });
  },
});

function waitUntilSettled(page: Page): Promise<unknown> {
  return page.evaluate(
    ([quietPeriodMs, maxTimeMs]) =>
      new Promise((resolve) => {
        let timer = setTimeout(resolve, quietPeriodMs);
        setTimeout(resolve, maxTimeMs);
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, quietPeriodMs);
        }).observe(document.body, { attributes: true, childList: true, subtree: true });
      }),
    [QUIET_PERIOD_MS, MAX_SETTLE_TIME_MS],
  );
}

/** Opens the app as a demo user. Scenarios share the demo data, so they must not change it. */
export async function openDemoApp(page: Page, email = 'mara@studio.example'): Promise<void> {
  await openApp(page, await createSession(email));
}

/** Answers an API path with `response`: a JSON body, an error code, or `'loading'` for never. */
export async function stubApiPath(
  page: Page,
  pathname: string | RegExp,
  response: object | ErrorCode | 'loading',
): Promise<void> {
  const pattern = typeof pathname === 'string' ? new RegExp(`^${pathname}$`) : pathname;
  const errorBody = { code: response, message: 'stubbed error' };
  await page.route(
    (url) => url.origin === API_URL && pattern.test(url.pathname),
    async (route) => {
      if (response === 'loading') return;
      await route.fulfill(
        typeof response === 'string' ? { status: 400, json: errorBody } : { json: response },
      );
    },
  );
}

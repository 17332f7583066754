import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import type { VariantOptions } from './scenario';

const localeTags: string[] = (process.env.SCREENSHOT_LOCALES ?? 'de').split(',');

/** Each project is a variant: `npm run screenshots -- --project dark --grep settings`. */
export default defineConfig<VariantOptions>({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screenshots.ts',
  outputDir: '../../test-results/screenshots',
  use: {
    ...baseConfig.use,
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 2),
    // Hinting snaps glyphs to whole pixels, which a phone does not do.
    launchOptions: { ...baseConfig.use?.launchOptions, args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'narrow', use: { viewport: { width: 320, height: 693 } } },
    { name: 'large-text', use: { fontScale: 2 } },
    ...localeTags.map((locale) => ({ name: locale, use: { locale } })),
  ],
});

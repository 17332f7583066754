import { ApiError, type ApiErrorCode } from '@/services/api/core/apiError';
import { ErrorCode } from '@/services/api/endpoints/api.schemas';

import { describeError } from './describeError';
import { activateLocale, i18n } from './i18n';
import { DATE_LOCALE_LOADERS } from './localeData';
import { LOCALES } from './localeTable';
import { matchLocaleTag, resolveLocaleTag } from './resolveLocale';

describe('the locale table', () => {
  test('has 44 locales', () => {
    expect(LOCALES).toHaveLength(44);
  });

  test('mirrors Arabic, Hebrew and Persian', () => {
    const mirroredLocales = LOCALES.filter(({ direction }) => direction === 'rtl');

    expect(mirroredLocales.map(({ tag }) => tag)).toEqual(['ar', 'he', 'fa']);
  });

  test.each(LOCALES)('has the date locale of $englishName', ({ tag }) => {
    expect(matchLocaleTag(DATE_LOCALE_LOADERS[tag]().code)).toBe(tag);
  });
});

describe('activateLocale', () => {
  test.each(LOCALES)('loads the plural rules of $englishName', ({ tag }) => {
    activateLocale(tag);

    expect(new Intl.PluralRules(tag).resolvedOptions().locale).toBe(tag.split('-')[0]);
  });

  test('loads no other translation', () => {
    jest.isolateModules(() => {
      const startupModule = require('./i18n') as typeof import('./i18n');

      startupModule.activateLocale('de');

      expect(Object.keys(startupModule.i18n.store.data)).toEqual(['de']);
    });
  });
});

describe('resolveLocaleTag', () => {
  test.each([
    ['pt-BR', 'pt'],
    ['de-AT', 'de'],
    ['de_CH', 'de'],
    ['no', 'nb'],
    ['iw-IL', 'he'],
    ['zh', 'zh-Hans'],
    ['zh-TW', 'zh-Hant'],
    ['zh-Hans-HK', 'zh-Hans'],
    ['sw-KE', 'en'],
  ])('resolves %s to %s', (languageTag, expected) => {
    expect(resolveLocaleTag([languageTag])).toBe(expected);
  });

  test("takes the device's first supported language", () => {
    expect(resolveLocaleTag(['eu-ES', 'es-ES', 'en-US'])).toBe('es');
  });
});

describe('describeError', () => {
  test('has a text for every error code of the API', () => {
    const missingCodes = Object.values(ErrorCode).filter((code) => !i18n.exists(`errors.${code}`));

    expect(missingCodes).toEqual([]);
  });

  test.each([new Error('pq: connection refused'), new ApiError('addedLater' as ApiErrorCode)])(
    'gives the generic text for %p',
    (error) => {
      expect(describeError(i18n.t, error)).toBe(i18n.t('errors.internal'));
    },
  );
});

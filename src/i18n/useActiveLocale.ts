import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocale, type AppLocale } from './localeTable';
import { resolveLocaleTag } from './resolveLocale';

export function useActiveLocale(): AppLocale {
  const { language } = useTranslation().i18n;
  return useMemo(() => getLocale(resolveLocaleTag([language])), [language]);
}

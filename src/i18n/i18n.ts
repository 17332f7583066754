import './pluralRules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { PLURAL_RULE_LOADERS } from './localeData';
import type { LocaleTag } from './localeTable';
import { loadTranslation } from './translations';

const NAMESPACE = 'translation';

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  resources: {},
  initAsync: false,
  // Every translation is complete, so no second locale is loaded as a fallback.
  fallbackLng: false,
  load: 'currentOnly',
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});

/** Loads the locale on first use and re-renders every translated component. */
export function activateLocale(tag: LocaleTag): void {
  if (i18n.language === tag) return;
  if (!i18n.hasResourceBundle(tag, NAMESPACE)) {
    PLURAL_RULE_LOADERS[tag]();
    i18n.addResourceBundle(tag, NAMESPACE, loadTranslation(tag));
  }
  void i18n.changeLanguage(tag);
}

// Hermes lacks both APIs. Forcing the polyfills gives tests and phones the same plural rules.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';

/**
 * The default "best fit" matcher does not match zh-Hant with the data of zh, and then applies the
 * rules of the device's language. i18next has no option for the matcher.
 */
class LookupPluralRules extends Intl.PluralRules {
  constructor(locales?: string | string[], options?: Intl.PluralRulesOptions) {
    super(locales, { ...options, localeMatcher: 'lookup' });
  }
}

Object.defineProperty(Intl, 'PluralRules', { value: LookupPluralRules });

import type en from './locales/en.json';
import type { LocaleTag } from './localeTable';

export type Translation = typeof en;

/** A translation is parsed when its locale is first activated. */
const TRANSLATION_LOADERS: Record<LocaleTag, () => object> = {
  en: () => require('./locales/en.json'),
  de: () => require('./locales/de.json'),
  fr: () => require('./locales/fr.json'),
  es: () => require('./locales/es.json'),
  it: () => require('./locales/it.json'),
  pt: () => require('./locales/pt.json'),
  nl: () => require('./locales/nl.json'),
  sv: () => require('./locales/sv.json'),
  da: () => require('./locales/da.json'),
  nb: () => require('./locales/nb.json'),
  fi: () => require('./locales/fi.json'),
  is: () => require('./locales/is.json'),
  pl: () => require('./locales/pl.json'),
  cs: () => require('./locales/cs.json'),
  sk: () => require('./locales/sk.json'),
  hu: () => require('./locales/hu.json'),
  ro: () => require('./locales/ro.json'),
  bg: () => require('./locales/bg.json'),
  hr: () => require('./locales/hr.json'),
  sr: () => require('./locales/sr.json'),
  sl: () => require('./locales/sl.json'),
  el: () => require('./locales/el.json'),
  tr: () => require('./locales/tr.json'),
  ru: () => require('./locales/ru.json'),
  uk: () => require('./locales/uk.json'),
  lt: () => require('./locales/lt.json'),
  lv: () => require('./locales/lv.json'),
  et: () => require('./locales/et.json'),
  ca: () => require('./locales/ca.json'),
  ar: () => require('./locales/ar.json'),
  he: () => require('./locales/he.json'),
  fa: () => require('./locales/fa.json'),
  hi: () => require('./locales/hi.json'),
  bn: () => require('./locales/bn.json'),
  ta: () => require('./locales/ta.json'),
  te: () => require('./locales/te.json'),
  th: () => require('./locales/th.json'),
  vi: () => require('./locales/vi.json'),
  id: () => require('./locales/id.json'),
  ms: () => require('./locales/ms.json'),
  ja: () => require('./locales/ja.json'),
  ko: () => require('./locales/ko.json'),
  'zh-Hans': () => require('./locales/zh-Hans.json'),
  'zh-Hant': () => require('./locales/zh-Hant.json'),
};

export function loadTranslation(tag: LocaleTag): object {
  return TRANSLATION_LOADERS[tag]();
}

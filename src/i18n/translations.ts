import type { en } from './locales/en';
import type { LocaleTag } from './localeTable';

export type Translation = typeof en;

/** A translation is parsed when its locale is first activated. */
export const TRANSLATION_LOADERS: { en: () => object } & Partial<Record<LocaleTag, () => object>> =
  {
    en: () => require('./locales/en').en,
  };

export function loadTranslation(tag: LocaleTag): object {
  return (TRANSLATION_LOADERS[tag] ?? TRANSLATION_LOADERS.en)();
}

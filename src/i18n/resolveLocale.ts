import { DEFAULT_LOCALE_TAG, isLocaleTag, type LocaleTag } from './localeTable';

// Android still reports the withdrawn ISO 639 codes for Hebrew and Indonesian.
const LANGUAGE_ALIASES = new Map<string, LocaleTag>([
  ['no', 'nb'],
  ['nn', 'nb'],
  ['iw', 'he'],
  ['in', 'id'],
]);
const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

/** Returns the supported locale for a BCP 47 tag, such as `pt` for `pt-BR`. */
export function matchLocaleTag(languageTag: string): LocaleTag | undefined {
  const [language = '', scriptOrRegion = ''] = languageTag.toLowerCase().split(/[-_]/);
  if (language === 'zh') {
    return TRADITIONAL_CHINESE_SUBTAGS.includes(scriptOrRegion) ? 'zh-Hant' : 'zh-Hans';
  }
  return isLocaleTag(language) ? language : LANGUAGE_ALIASES.get(language);
}

/** Returns the first supported locale among `languageTags`, or English. */
export function resolveLocaleTag(languageTags: string[]): LocaleTag {
  return languageTags.map(matchLocaleTag).find(Boolean) ?? DEFAULT_LOCALE_TAG;
}

interface LocaleProperties {
  nativeName: string;
  englishName: string;
  direction: 'ltr' | 'rtl';
}

const LOCALE_TABLE = {
  en: { nativeName: 'English', englishName: 'English', direction: 'ltr' },
  de: { nativeName: 'Deutsch', englishName: 'German', direction: 'ltr' },
  fr: { nativeName: 'Français', englishName: 'French', direction: 'ltr' },
  es: { nativeName: 'Español', englishName: 'Spanish', direction: 'ltr' },
  it: { nativeName: 'Italiano', englishName: 'Italian', direction: 'ltr' },
  pt: { nativeName: 'Português', englishName: 'Portuguese', direction: 'ltr' },
  nl: { nativeName: 'Nederlands', englishName: 'Dutch', direction: 'ltr' },
  sv: { nativeName: 'Svenska', englishName: 'Swedish', direction: 'ltr' },
  da: { nativeName: 'Dansk', englishName: 'Danish', direction: 'ltr' },
  nb: { nativeName: 'Norsk bokmål', englishName: 'Norwegian', direction: 'ltr' },
  fi: { nativeName: 'Suomi', englishName: 'Finnish', direction: 'ltr' },
  is: { nativeName: 'Íslenska', englishName: 'Icelandic', direction: 'ltr' },
  pl: { nativeName: 'Polski', englishName: 'Polish', direction: 'ltr' },
  cs: { nativeName: 'Čeština', englishName: 'Czech', direction: 'ltr' },
  sk: { nativeName: 'Slovenčina', englishName: 'Slovak', direction: 'ltr' },
  hu: { nativeName: 'Magyar', englishName: 'Hungarian', direction: 'ltr' },
  ro: { nativeName: 'Română', englishName: 'Romanian', direction: 'ltr' },
  bg: { nativeName: 'Български', englishName: 'Bulgarian', direction: 'ltr' },
  hr: { nativeName: 'Hrvatski', englishName: 'Croatian', direction: 'ltr' },
  sr: { nativeName: 'Српски', englishName: 'Serbian', direction: 'ltr' },
  sl: { nativeName: 'Slovenščina', englishName: 'Slovenian', direction: 'ltr' },
  el: { nativeName: 'Ελληνικά', englishName: 'Greek', direction: 'ltr' },
  tr: { nativeName: 'Türkçe', englishName: 'Turkish', direction: 'ltr' },
  ru: { nativeName: 'Русский', englishName: 'Russian', direction: 'ltr' },
  uk: { nativeName: 'Українська', englishName: 'Ukrainian', direction: 'ltr' },
  lt: { nativeName: 'Lietuvių', englishName: 'Lithuanian', direction: 'ltr' },
  lv: { nativeName: 'Latviešu', englishName: 'Latvian', direction: 'ltr' },
  et: { nativeName: 'Eesti', englishName: 'Estonian', direction: 'ltr' },
  ca: { nativeName: 'Català', englishName: 'Catalan', direction: 'ltr' },
  ar: { nativeName: 'العربية', englishName: 'Arabic', direction: 'rtl' },
  he: { nativeName: 'עברית', englishName: 'Hebrew', direction: 'rtl' },
  fa: { nativeName: 'فارسی', englishName: 'Persian', direction: 'rtl' },
  hi: { nativeName: 'हिन्दी', englishName: 'Hindi', direction: 'ltr' },
  bn: { nativeName: 'বাংলা', englishName: 'Bengali', direction: 'ltr' },
  ta: { nativeName: 'தமிழ்', englishName: 'Tamil', direction: 'ltr' },
  te: { nativeName: 'తెలుగు', englishName: 'Telugu', direction: 'ltr' },
  th: { nativeName: 'ไทย', englishName: 'Thai', direction: 'ltr' },
  vi: { nativeName: 'Tiếng Việt', englishName: 'Vietnamese', direction: 'ltr' },
  id: { nativeName: 'Bahasa Indonesia', englishName: 'Indonesian', direction: 'ltr' },
  ms: { nativeName: 'Bahasa Melayu', englishName: 'Malay', direction: 'ltr' },
  ja: { nativeName: '日本語', englishName: 'Japanese', direction: 'ltr' },
  ko: { nativeName: '한국어', englishName: 'Korean', direction: 'ltr' },
  'zh-Hans': { nativeName: '简体中文', englishName: 'Simplified Chinese', direction: 'ltr' },
  'zh-Hant': { nativeName: '繁體中文', englishName: 'Traditional Chinese', direction: 'ltr' },
} satisfies Record<string, LocaleProperties>;

export type LocaleTag = keyof typeof LOCALE_TABLE;

export interface AppLocale extends LocaleProperties {
  tag: LocaleTag;
}

export const DEFAULT_LOCALE_TAG = 'en';

export function isLocaleTag(tag: string): tag is LocaleTag {
  return Object.hasOwn(LOCALE_TABLE, tag);
}

export function getLocale(tag: LocaleTag): AppLocale {
  return { tag, ...LOCALE_TABLE[tag] };
}

export const LOCALES: AppLocale[] = Object.keys(LOCALE_TABLE).filter(isLocaleTag).map(getLocale);

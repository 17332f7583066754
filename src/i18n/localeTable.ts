export type TextDirection = 'ltr' | 'rtl';

interface LocaleProperties {
  nativeName: string;
  englishName: string;
  direction: TextDirection;
  /** The ISO 15924 code, which decides the font. */
  script: string;
}

const LOCALE_TABLE = {
  en: { nativeName: 'English', englishName: 'English', direction: 'ltr', script: 'Latn' },
  de: { nativeName: 'Deutsch', englishName: 'German', direction: 'ltr', script: 'Latn' },
  fr: { nativeName: 'Français', englishName: 'French', direction: 'ltr', script: 'Latn' },
  es: { nativeName: 'Español', englishName: 'Spanish', direction: 'ltr', script: 'Latn' },
  it: { nativeName: 'Italiano', englishName: 'Italian', direction: 'ltr', script: 'Latn' },
  pt: { nativeName: 'Português', englishName: 'Portuguese', direction: 'ltr', script: 'Latn' },
  nl: { nativeName: 'Nederlands', englishName: 'Dutch', direction: 'ltr', script: 'Latn' },
  sv: { nativeName: 'Svenska', englishName: 'Swedish', direction: 'ltr', script: 'Latn' },
  da: { nativeName: 'Dansk', englishName: 'Danish', direction: 'ltr', script: 'Latn' },
  nb: { nativeName: 'Norsk bokmål', englishName: 'Norwegian', direction: 'ltr', script: 'Latn' },
  fi: { nativeName: 'Suomi', englishName: 'Finnish', direction: 'ltr', script: 'Latn' },
  is: { nativeName: 'Íslenska', englishName: 'Icelandic', direction: 'ltr', script: 'Latn' },
  pl: { nativeName: 'Polski', englishName: 'Polish', direction: 'ltr', script: 'Latn' },
  cs: { nativeName: 'Čeština', englishName: 'Czech', direction: 'ltr', script: 'Latn' },
  sk: { nativeName: 'Slovenčina', englishName: 'Slovak', direction: 'ltr', script: 'Latn' },
  hu: { nativeName: 'Magyar', englishName: 'Hungarian', direction: 'ltr', script: 'Latn' },
  ro: { nativeName: 'Română', englishName: 'Romanian', direction: 'ltr', script: 'Latn' },
  bg: { nativeName: 'Български', englishName: 'Bulgarian', direction: 'ltr', script: 'Cyrl' },
  hr: { nativeName: 'Hrvatski', englishName: 'Croatian', direction: 'ltr', script: 'Latn' },
  sr: { nativeName: 'Српски', englishName: 'Serbian', direction: 'ltr', script: 'Cyrl' },
  sl: { nativeName: 'Slovenščina', englishName: 'Slovenian', direction: 'ltr', script: 'Latn' },
  el: { nativeName: 'Ελληνικά', englishName: 'Greek', direction: 'ltr', script: 'Grek' },
  tr: { nativeName: 'Türkçe', englishName: 'Turkish', direction: 'ltr', script: 'Latn' },
  ru: { nativeName: 'Русский', englishName: 'Russian', direction: 'ltr', script: 'Cyrl' },
  uk: { nativeName: 'Українська', englishName: 'Ukrainian', direction: 'ltr', script: 'Cyrl' },
  lt: { nativeName: 'Lietuvių', englishName: 'Lithuanian', direction: 'ltr', script: 'Latn' },
  lv: { nativeName: 'Latviešu', englishName: 'Latvian', direction: 'ltr', script: 'Latn' },
  et: { nativeName: 'Eesti', englishName: 'Estonian', direction: 'ltr', script: 'Latn' },
  ca: { nativeName: 'Català', englishName: 'Catalan', direction: 'ltr', script: 'Latn' },
  ar: { nativeName: 'العربية', englishName: 'Arabic', direction: 'rtl', script: 'Arab' },
  he: { nativeName: 'עברית', englishName: 'Hebrew', direction: 'rtl', script: 'Hebr' },
  fa: { nativeName: 'فارسی', englishName: 'Persian', direction: 'rtl', script: 'Arab' },
  hi: { nativeName: 'हिन्दी', englishName: 'Hindi', direction: 'ltr', script: 'Deva' },
  bn: { nativeName: 'বাংলা', englishName: 'Bengali', direction: 'ltr', script: 'Beng' },
  ta: { nativeName: 'தமிழ்', englishName: 'Tamil', direction: 'ltr', script: 'Taml' },
  te: { nativeName: 'తెలుగు', englishName: 'Telugu', direction: 'ltr', script: 'Telu' },
  th: { nativeName: 'ไทย', englishName: 'Thai', direction: 'ltr', script: 'Thai' },
  vi: { nativeName: 'Tiếng Việt', englishName: 'Vietnamese', direction: 'ltr', script: 'Latn' },
  id: {
    nativeName: 'Bahasa Indonesia',
    englishName: 'Indonesian',
    direction: 'ltr',
    script: 'Latn',
  },
  ms: { nativeName: 'Bahasa Melayu', englishName: 'Malay', direction: 'ltr', script: 'Latn' },
  ja: { nativeName: '日本語', englishName: 'Japanese', direction: 'ltr', script: 'Jpan' },
  ko: { nativeName: '한국어', englishName: 'Korean', direction: 'ltr', script: 'Kore' },
  'zh-Hans': {
    nativeName: '简体中文',
    englishName: 'Simplified Chinese',
    direction: 'ltr',
    script: 'Hans',
  },
  'zh-Hant': {
    nativeName: '繁體中文',
    englishName: 'Traditional Chinese',
    direction: 'ltr',
    script: 'Hant',
  },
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

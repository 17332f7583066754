import { getCalendars, getLocales } from 'expo-localization';

import { createFormatters, type Formatters } from './formatters';
import { i18n } from './i18n';
import type { LocaleTag } from './localeTable';
import { matchLocaleTag } from './resolveLocale';
import { useActiveLocale } from './useActiveLocale';

// Intl formatters are slow to construct on Hermes, so all rows of a list share one set.
const formattersByTag = new Map<LocaleTag, Formatters>();

function createDeviceFormatters(tag: LocaleTag): Formatters {
  const deviceLocale = getLocales().find((locale) => matchLocaleTag(locale.languageTag) === tag);
  return createFormatters({
    t: i18n.getFixedT(tag),
    languageTag: deviceLocale?.regionCode ? `${tag}-${deviceLocale.regionCode}` : tag,
    uses24HourClock: getCalendars()[0].uses24hourClock ?? undefined,
  });
}

function getFormatters(tag: LocaleTag): Formatters {
  const formatters = formattersByTag.get(tag) ?? createDeviceFormatters(tag);
  formattersByTag.set(tag, formatters);
  return formatters;
}

/** Date and number formatters for the active locale. Their identity changes only with it. */
export function useFormatters(): Formatters {
  return getFormatters(useActiveLocale().tag);
}

import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import type { TFunction } from 'i18next';

import { DATE_LOCALE_LOADERS } from './localeData';
import { resolveLocaleTag } from './resolveLocale';

/** A Date or an RFC 3339 string. */
type DateValue = Date | string;

const BYTES_PER_KILOBYTE = 1_000;
const BYTES_PER_MEGABYTE = 1_000_000;

interface FormatterOptions {
  t: TFunction;
  /** A BCP 47 tag, with the device's region where it applies. */
  languageTag: string;
  /** The device's clock setting. Absent means the locale's own. */
  uses24HourClock?: boolean;
}

export type Formatters = ReturnType<typeof createFormatters>;

export function createFormatters({ t, languageTag, uses24HourClock }: FormatterOptions) {
  function createDateFormatter(options: Intl.DateTimeFormatOptions) {
    const dateFormat = new Intl.DateTimeFormat(languageTag, options);
    return (value: DateValue) => dateFormat.format(new Date(value));
  }

  const timeOptions: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
  if (uses24HourClock !== undefined) timeOptions.hourCycle = uses24HourClock ? 'h23' : 'h12';
  const dayOptions: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short' };

  const formatTime = createDateFormatter(timeOptions);
  const formatWeekday = createDateFormatter({ weekday: 'short' });
  const formatDayOfYear = createDateFormatter(dayOptions);
  const formatDate = createDateFormatter({ ...dayOptions, year: 'numeric' });
  const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });
  const formatNumber = (value: number) => numberFormat.format(value);

  /** The shortest unambiguous form: "9:32", "Yesterday", "Fri", "3 Jan" or "3 Jan 2025". */
  function formatListTime(value: DateValue, now = new Date()): string {
    const dayCount = differenceInCalendarDays(now, value);
    if (dayCount === 0) return formatTime(value);
    if (dayCount === 1) return t('common.yesterday');
    if (dayCount > 1 && dayCount < daysInWeek) return formatWeekday(value);
    return isSameYear(now, value) ? formatDayOfYear(value) : formatDate(value);
  }

  /** "3 hours ago" or "in 2 days". */
  function formatRelativeTime(value: DateValue, now = new Date()): string {
    if (differenceInMinutes(now, value) === 0) return t('common.justNow');
    const locale = DATE_LOCALE_LOADERS[resolveLocaleTag([languageTag])]();
    return formatDistanceStrict(value, now, { addSuffix: true, roundingMethod: 'floor', locale });
  }

  function formatByteCount(byteCount: number): string {
    const kilobyteCount = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
    return kilobyteCount < BYTES_PER_MEGABYTE / BYTES_PER_KILOBYTE
      ? t('common.kilobytes', { size: formatNumber(kilobyteCount) })
      : t('common.megabytes', { size: formatNumber(byteCount / BYTES_PER_MEGABYTE) });
  }

  return {
    formatListTime,
    formatRelativeTime,
    formatTime,
    formatDate,
    formatWeekdayTime: createDateFormatter({ weekday: 'short', ...timeOptions }),
    formatDayTime: createDateFormatter({ ...dayOptions, ...timeOptions }),
    formatFullDate: createDateFormatter({ ...dayOptions, year: 'numeric', ...timeOptions }),
    formatNumber,
    formatByteCount,
  };
}

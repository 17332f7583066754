import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Formatters } from '@/i18n/formatters';

const DAYS_PER_WEEK = 7;

/** The shortest unambiguous form of a future time: "18:00", "Fri 8:00" or the full date. */
export function formatUpcomingTime(formatters: Formatters, time: Date | string): string {
  const dayCount = differenceInCalendarDays(time, new Date());
  if (dayCount === 0) return formatters.formatTime(time);
  return dayCount < DAYS_PER_WEEK
    ? formatters.formatWeekdayTime(time)
    : formatters.formatFullDate(time);
}

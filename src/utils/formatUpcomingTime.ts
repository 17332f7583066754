import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isThisYear } from 'date-fns/isThisYear';

import type { Formatters } from '@/i18n/formatters';

/** The shortest unambiguous form of a future time: "18:00", "Fri 8:00" or with the date. */
export function formatUpcomingTime(formatters: Formatters, time: Date | string): string {
  const dayCount = differenceInCalendarDays(time, new Date());
  if (dayCount === 0) return formatters.formatTime(time);
  if (dayCount < daysInWeek) return formatters.formatWeekdayTime(time);
  return isThisYear(time) ? formatters.formatDayTime(time) : formatters.formatFullDate(time);
}

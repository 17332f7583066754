import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { isSameDay } from 'date-fns/isSameDay';
import { isWeekend } from 'date-fns/isWeekend';
import { nextMonday } from 'date-fns/nextMonday';
import { nextSaturday } from 'date-fns/nextSaturday';
import { setHours } from 'date-fns/setHours';
import { startOfHour } from 'date-fns/startOfHour';

export type TimePresetName = 'laterToday' | 'thisEvening' | 'tomorrow' | 'thisWeekend' | 'nextWeek';

interface TimePreset {
  name: TimePresetName;
  time: Date;
}

const MORNING_HOUR = 8;
const EVENING_HOUR = 18;
const LATER_TODAY_HOUR_COUNT = 3;

function setFullHour(day: Date, hour: number): Date {
  return startOfHour(setHours(day, hour));
}

/** Returns distinct future times in the device's time zone, earliest first. */
export function listTimePresets(now: Date): TimePreset[] {
  const laterToday = startOfHour(addHours(now, LATER_TODAY_HOUR_COUNT));
  const thisEvening = setFullHour(now, EVENING_HOUR);
  const tomorrow = setFullHour(addDays(now, 1), MORNING_HOUR);

  const presets: TimePreset[] = [];
  if (isSameDay(laterToday, now)) presets.push({ name: 'laterToday', time: laterToday });
  if (thisEvening > laterToday) presets.push({ name: 'thisEvening', time: thisEvening });
  presets.push({ name: 'tomorrow', time: tomorrow });
  if (!isWeekend(now) && !isWeekend(tomorrow)) {
    presets.push({ name: 'thisWeekend', time: nextSaturday(tomorrow) });
  }
  presets.push({ name: 'nextWeek', time: nextMonday(tomorrow) });
  return presets;
}

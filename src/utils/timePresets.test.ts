import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';

import { listTimePresets } from './timePresets';

// A date and time without an offset is in the local time zone.
function formatPresets(localTime: string): Record<string, string> {
  const presets = listTimePresets(new Date(localTime));
  return Object.fromEntries(presets.map(({ name, time }) => [name, format(time, 'EEE d HH:mm')]));
}

test('a weekday morning offers every preset, in local time', () => {
  expect(formatPresets('2025-01-08T09:40')).toEqual({
    laterToday: 'Wed 8 12:00',
    thisEvening: 'Wed 8 18:00',
    tomorrow: 'Thu 9 08:00',
    thisWeekend: 'Sat 11 08:00',
    nextWeek: 'Mon 13 08:00',
  });
});

test('a late evening offers nothing for today', () => {
  expect(Object.keys(formatPresets('2025-01-08T22:00'))).toEqual([
    'tomorrow',
    'thisWeekend',
    'nextWeek',
  ]);
});

test('on a Sunday, next week is not tomorrow', () => {
  expect(formatPresets('2025-01-12T10:00')).toMatchObject({
    tomorrow: 'Mon 13 08:00',
    nextWeek: 'Mon 20 08:00',
  });
});

test('at every hour of a week, the presets are distinct, ascending and in the future', () => {
  for (let hourIndex = 0; hourIndex < 7 * 24; hourIndex++) {
    const now = addHours(new Date('2025-03-26T00:30'), hourIndex);
    const actual = [now, ...listTimePresets(now).map(({ time }) => time)].map(Number);

    expect(actual).toEqual([...new Set(actual)].sort((first, second) => first - second));
  }
});

import { createFormatters } from './formatters';
import { i18n } from './i18n';

const NOW = new Date(2025, 2, 12, 12, 0);

function createFormattersFor(languageTag: string) {
  return createFormatters({ t: i18n.t, languageTag, uses24HourClock: true });
}

test.each([
  [new Date(2025, 2, 12, 10, 32), '10:32'],
  [new Date(2025, 2, 11, 23, 59), 'Yesterday'],
  [new Date(2025, 2, 6), 'Thu'],
  [new Date(2025, 2, 5), 'Mar 5'],
  [new Date(2025, 2, 14), 'Mar 14'],
  [new Date(2024, 11, 31), 'Dec 31, 2024'],
])('formats the list time of %p as "%s"', (date, expected) => {
  expect(createFormattersFor('en-US').formatListTime(date, NOW)).toBe(expected);
});

test.each([
  ['en', '3 hours ago'],
  ['de-AT', 'vor 3 Stunden'],
  ['ja', '3時間前'],
])('formats a relative time in %s', (languageTag, expected) => {
  const date = new Date(2025, 2, 12, 8, 15);

  expect(createFormattersFor(languageTag).formatRelativeTime(date, NOW)).toBe(expected);
});

test('treats a time a few seconds ahead of the device clock as now', () => {
  const date = new Date(2025, 2, 12, 12, 0, 20);

  expect(createFormattersFor('en').formatRelativeTime(date, NOW)).toBe('Just now');
});

test("groups digits by the locale's rule", () => {
  expect(createFormattersFor('de').formatNumber(1240)).toBe('1.240');
});

test.each([
  [0, '0 KB'],
  [12, '1 KB'],
  [284_000, '284 KB'],
  [999_999, '1 MB'],
  [24_560_000, '24.6 MB'],
])('formats %i bytes as "%s"', (byteCount, expected) => {
  expect(createFormattersFor('en').formatByteCount(byteCount)).toBe(expected);
});

import { extractSignInCode } from './signInCode';

test.each([
  ['481', '481'],
  ['481 516', '481516'],
  ['481-516\n', '481516'],
  ['Valid for 10 minutes: 481516', '481516'],
  ['٤٨١٥١٦', '481516'],
  ['۴۸۱۵۱۶', '481516'],
  ['４８１５１６', '481516'],
  ['4815162', '481516'],
  ['code', ''],
])('extracts from %j the digits %j', (input, expected) => {
  expect(extractSignInCode(input)).toBe(expected);
});

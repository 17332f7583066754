import { getTextDirection } from './textDirection';

test.each([
  ['Hello مرحبا', 'ltr'],
  ['مرحبا Mara', 'rtl'],
  ['🎉 2041: שלום', 'rtl'],
  ['こんにちは', 'ltr'],
  ['2041', 'ltr'],
])('the direction of %j is %s', (text, expected) => {
  expect(getTextDirection(text)).toBe(expected);
});

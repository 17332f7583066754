import { isValidEmailAddress } from './emailAddress';

test.each([
  'priya@example.com',
  "o'brien+tag@mail.example.co.uk",
  'jörg@bücher.example',
  '用户@例子.中国',
  'संपर्क@डाटामेल.भारत',
])('accepts %s', (address) => {
  expect(isValidEmailAddress(address)).toBe(true);
});

test.each([
  '',
  'priya',
  'priya@example',
  '@example.com',
  'priya@@example.com',
  'priya..nair@example.com',
  'priya nair@example.com',
  'priya@example..com',
  'priya@-example.com',
  `${'a'.repeat(250)}@example.com`,
])('rejects %j', (address) => {
  expect(isValidEmailAddress(address)).toBe(false);
});

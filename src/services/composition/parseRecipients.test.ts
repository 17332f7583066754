import { isRecipientTextComplete, parseRecipients } from './parseRecipients';

const PRIYA = 'p@example.com';
const SAM = 's@example.org';

test.each([
  ['commas', `${PRIYA}, ${SAM}`],
  ['semicolons', `${PRIYA};${SAM};`],
  ['line breaks', `${PRIYA}\r\n\r\n${SAM}\n`],
  ['tabs', `${PRIYA}\t${SAM}`],
  ['spaces', ` ${PRIYA}  ${SAM} `],
  ['full-width commas', `${PRIYA}，${SAM}`],
  ['Arabic commas', `${PRIYA}، ${SAM}`],
])('splits a list on %s', (_separator, text) => {
  expect(parseRecipients(text)).toEqual([{ address: PRIYA }, { address: SAM }]);
});

test.each([
  [`Priya Nair <${PRIYA}>`, 'Priya Nair'],
  [`priya nair<${PRIYA}>`, 'priya nair'],
  [`"Nair, Priya" <${PRIYA}>`, 'Nair, Priya'],
  [`“Nair, Priya” <${PRIYA}>`, 'Nair, Priya'],
  [`Nair, Priya <${PRIYA}>`, 'Nair, Priya'],
  [`"Priya \\"P\\" Nair" <${PRIYA}>`, 'Priya "P" Nair'],
  [`"${SAM}" <${PRIYA}>`, SAM],
  [`Priya @ Fernway <${PRIYA}>`, 'Priya @ Fernway'],
  [`Priya Nair [mailto:${PRIYA}]`, 'Priya Nair'],
  [`Priya Nair (${PRIYA})`, 'Priya Nair'],
  [`Priya Nair ${PRIYA}`, 'Priya Nair'],
  [`田中 太郎 <${PRIYA}>`, '田中 太郎'],
])('reads the name in %s', (text, name) => {
  expect(parseRecipients(text)).toEqual([{ name, address: PRIYA }]);
});

test.each([
  `mailto:${PRIYA}`,
  `mailto:${PRIYA}?subject=Hello`,
  `<${PRIYA}>`,
  `"${PRIYA}"`,
  `${PRIYA}.`,
  `${PRIYA} (Priya Nair)`,
  `\u200e${PRIYA}\u200b`,
  'ｐ＠ｅｘａｍｐｌｅ．ｃｏｍ',
])('finds the address in %j', (text) => {
  expect(parseRecipients(text)).toEqual([{ address: PRIYA }]);
});

test('reads a list copied from Outlook', () => {
  expect(parseRecipients(`Nair, Priya <${PRIYA}>; Lindqvist, Sam <${SAM}>`)).toEqual([
    { name: 'Nair, Priya', address: PRIYA },
    { name: 'Lindqvist, Sam', address: SAM },
  ]);
});

test('reads a list that mixes forms', () => {
  expect(parseRecipients(`a@example.net, Sam <${SAM}> , Priya <${PRIYA}>`)).toEqual([
    { address: 'a@example.net' },
    { name: 'Sam', address: SAM },
    { name: 'Priya', address: PRIYA },
  ]);
});

test('keeps an international domain as written', () => {
  expect(parseRecipients('jörg@bücher.example')).toEqual([{ address: 'jörg@bücher.example' }]);
});

test('drops a repeated address, ignoring case', () => {
  expect(parseRecipients(`${PRIYA}, P@Example.com`)).toEqual([{ address: PRIYA }]);
});

test('keeps text that is no address, so that it can be marked', () => {
  expect(parseRecipients(`${PRIYA}, sam`)).toEqual([{ address: PRIYA }, { address: 'sam' }]);
});

test('does not turn an address with a stray space into somebody else’s', () => {
  expect(parseRecipients('priya nair@example.com')).toEqual([
    { address: 'priya nair@example.com' },
  ]);
});

test.each([
  [true, PRIYA, `${PRIYA},`],
  [true, PRIYA, `${PRIYA} `],
  [true, '', `${PRIYA}, ${SAM}`],
  [false, 'Priya', 'Priya '],
  [false, '"Nair', '"Nair,'],
  [false, 'p@example', 'p@example.com'],
  [false, `${PRIYA},x`, `${PRIYA},`],
])('completion is %s when %j becomes %j', (expected, previousText, text) => {
  expect(isRecipientTextComplete(previousText, text)).toBe(expected);
});

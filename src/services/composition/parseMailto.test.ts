import { parseMailto } from './parseMailto';

test('reads each field, whatever the case of its name', () => {
  const url =
    'MAILTO:a@example.com,b@example.com?To=c@example.com&CC=d@example.com&bcc=e@example.com' +
    '&Subject=Caf%C3%A9&body=One%0D%0ATwo';

  expect(parseMailto(url)).toEqual({
    to: [{ address: 'a@example.com' }, { address: 'b@example.com' }, { address: 'c@example.com' }],
    cc: [{ address: 'd@example.com' }],
    bcc: [{ address: 'e@example.com' }],
    subject: 'Café',
    body: 'One\nTwo',
  });
});

test('keeps plus signs', () => {
  expect(parseMailto('mailto:a+tag@example.com?subject=1+1')).toMatchObject({
    to: [{ address: 'a+tag@example.com' }],
    subject: '1+1',
  });
});

test('keeps a subject on one line', () => {
  expect(parseMailto('mailto:?subject=Hi%0D%0ABcc:%20x').subject).toBe('Hi Bcc: x');
});

test('keeps a malformed escape as text', () => {
  expect(parseMailto('mailto:?subject=50%').subject).toBe('50%');
});

test('gives an empty email for an empty link', () => {
  expect(parseMailto('mailto:')).toEqual({ to: [], cc: [], bcc: [], subject: '', body: '' });
});

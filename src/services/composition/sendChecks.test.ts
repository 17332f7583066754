import { buildComment } from '@test/builders';
import { buildDraftContent } from '@test/drafts';

import { findQuotedComments, findRecipientProblem, findUnverifiedDetails } from './sendChecks';

const buildRecipients = (length: number) =>
  Array.from({ length }, (_, index) => ({ address: `person${index}@example.com` }));

test.each([
  ['noRecipients', { to: [] }],
  ['invalidEmail', { cc: [{ address: 'sam@example' }] }],
  ['tooManyRecipients', { bcc: buildRecipients(100) }],
  [undefined, { to: [], bcc: buildRecipients(100) }],
])('finds the recipient problem %s', (expected, fields) => {
  expect(findRecipientProblem(buildDraftContent(fields))).toBe(expected);
});

test('points out only the unverified details that are still in the body', () => {
  const content = buildDraftContent({ body: 'It is €450.', unverifiedDetails: ['€450', '€900'] });

  expect(findUnverifiedDetails(content)).toEqual(['€450']);
});

describe('a comment', () => {
  const isQuoted = (text: string, body: string) =>
    findQuotedComments(body, [buildComment({ text })]).length > 0;

  test.each([
    [
      'Careful: he always pays late, so ask for a deposit first.',
      'Hi,\nHE ALWAYS PAYS LATE – so ask\nfor more.',
    ],
    ['Do not refund him', 'Thanks. Do not refund him'],
    [
      'この顧客は支払いがいつも遅れるので注意してください',
      '件名の件、この顧客は支払いがいつも遅れるそうです',
    ],
  ])('%j is found in %j', (text, body) => {
    expect(isQuoted(text, body)).toBe(true);
  });

  test.each([
    ['Thanks!', 'Thanks! I will check.'],
    ['Let me know when the refund is out', 'Let me know if that works.'],
  ])('%j is not found in %j', (text, body) => {
    expect(isQuoted(text, body)).toBe(false);
  });
});

import { buildAttachment, buildMailbox, buildMessage, buildThread } from '@test/builders';

import type { Message } from '../api/endpoints/api.schemas';
import { createResponseContent, type ResponseMode } from './responseContent';

const MARA = { address: 'mara@example.com' };
const ALIAS = { address: 'hello@example.com' };
const PRIYA = { address: 'priya@example.org' };
const SAM = { address: 'sam@example.org' };
const ADA = { address: 'ada@example.org' };

function buildResponse(mode: ResponseMode, ...messages: Partial<Message>[]) {
  return createResponseContent({
    mode,
    thread: buildThread({
      messages: messages.map((message) => buildMessage({ from: PRIYA, ...message })),
    }),
    mailbox: buildMailbox({ aliases: [ALIAS.address], signature: 'Mara' }),
  });
}

describe('a reply', () => {
  test('goes to the sender alone', () => {
    expect(buildResponse('reply', { to: [MARA, SAM], cc: [ADA] })).toMatchObject({
      to: [PRIYA],
      cc: [],
    });
  });

  test('goes to each Reply-To address instead of the sender', () => {
    expect(buildResponse('reply', { replyTo: [SAM, ADA] }).to).toEqual([SAM, ADA]);
  });

  test('to one’s own email goes to its recipients', () => {
    expect(buildResponse('reply', { direction: 'out', from: MARA, to: [SAM] }).to).toEqual([SAM]);
  });

  test('is sent from the alias that was written to', () => {
    const content = buildResponse('reply', { to: [SAM], cc: [{ address: 'Hello@Example.com' }] });

    expect(content.fromAddress).toBe(ALIAS.address);
  });

  test('answers the last person, not a later automatic reply', () => {
    const content = buildResponse('reply', { id: 'question' }, { id: 'away', isAutomatic: true });

    expect(content).toMatchObject({ sourceMessageId: 'question', lastSeenMessageId: 'away' });
  });

  test.each([
    ['Scope', 'Re: Scope'],
    ['RE: Scope', 'RE: Scope'],
    ['AW: Umfang', 'AW: Umfang'],
    ['', 'Re:'],
  ])('to %j has the subject %j', (subject, expected) => {
    expect(buildResponse('reply', { subject }).subject).toBe(expected);
  });

  test('starts with the mailbox’s signature', () => {
    expect(buildResponse('reply', {}).body).toBe('\n\nMara');
  });
});

test('a reply to all includes everybody once, except the user', () => {
  const content = buildResponse('replyAll', { to: [MARA, SAM], cc: [ALIAS, PRIYA, ADA] });

  expect(content).toMatchObject({ to: [PRIYA, SAM], cc: [ADA] });
});

test('a forward has the original’s attachments and no recipients', () => {
  expect(buildResponse('forward', { attachments: [buildAttachment()] })).toMatchObject({
    subject: 'Fwd: Revised scope',
    to: [],
    attachments: [{ name: 'Scope.pdf', isForwarded: true }],
  });
});

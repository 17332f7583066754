import { act, screen, waitFor } from '@testing-library/react-native';

import { buildMailbox, buildMessage, buildSuggestion, THREAD_ID } from '@test/builders';
import { pressButton } from '@test/controls';
import { buildDraftContent, DRAFT_ID, storeLocalDraft } from '@test/drafts';
import { getCurrentRoute } from '@test/render';
import { openMessage, openThread } from '@test/threadScreen';

const SOURCE = { threadId: THREAD_ID, messageId: buildMessage().id };

test.each([
  ['Reply', 'reply'],
  ['Reply all', 'replyAll'],
  ['Forward', 'forward'],
])('%s opens the Composer', async (name, mode) => {
  await openMessage({ cc: [{ address: 'dev@example.org' }] });

  await pressButton(name);

  expect(getCurrentRoute()).toEqual({ name: 'Composer', params: { mode, ...SOURCE } });
});

describe('with an unsent reply to the sender', () => {
  beforeEach(async () => {
    const source = { threadId: THREAD_ID, sourceMessageId: SOURCE.messageId };
    await storeLocalDraft({ content: buildDraftContent({ kind: 'reply', ...source }) });
    await openMessage({ cc: [{ address: 'dev@example.org' }] });
  });

  test('Reply continues it', async () => {
    await pressButton('Reply');

    const expected = { mode: 'draft', draftId: DRAFT_ID };
    await waitFor(() => expect(getCurrentRoute().params).toEqual(expected));
  });

  test('Reply all starts another draft', async () => {
    await pressButton('Reply all');

    expect(getCurrentRoute().params).toEqual({ mode: 'replyAll', ...SOURCE });
  });
});

test('omits Reply all when it would reach nobody else', async () => {
  await openMessage({ cc: [{ address: 'MARA@example.com' }] });

  expect(screen.queryByRole('button', { name: 'Reply all' })).not.toBeOnTheScreen();
});

test('does not forward a message without its full body', async () => {
  await openMessage({ notice: 'tooLarge' });

  expect(screen.getByRole('button', { name: 'Forward' })).toBeDisabled();
});

test('replies to the last message that a person wrote', async () => {
  const automaticReply = buildMessage({ id: 'message-automatic', isAutomatic: true });
  await openThread({ messages: [buildMessage(), automaticReply] });

  await pressButton('Reply');

  expect(getCurrentRoute().params).toMatchObject(SOURCE);
});

test.each([
  ['awaitingMe', 'in'],
  ['awaitingThem', 'out'],
] as const)('skips a forward that follows the question in %s', async (followUpState, direction) => {
  const question = buildMessage({ direction });
  const sentAt = new Date().toISOString();
  const forward = buildMessage({ id: 'message-forward', direction: 'out', sentAt });
  await openThread({
    messages: [question, forward],
    followUpState,
    followUpSince: question.sentAt,
  });

  await pressButton('Reply');

  expect(getCurrentRoute().params).toMatchObject(SOURCE);
});

test('opens the Composer with the picked suggestion', async () => {
  await openThread();

  await pressButton('Reply with AI');
  await pressButton(/Agree/);

  const expected = { mode: 'reply', ...SOURCE, suggestion: buildSuggestion() };
  expect(getCurrentRoute()).toEqual({ name: 'Composer', params: expected });
});

test('shows AI as unavailable offline', async () => {
  const { device } = await openThread({ isRead: true });

  await act(async () => device.connectivity.setState('offline'));

  expect(screen.getByRole('button', { name: 'AI unavailable' })).toBeDisabled();
});

test('omits Reply with AI when AI is off for the mailbox', async () => {
  await openThread({}, { mailboxes: [buildMailbox({ aiEnabled: false })] });

  expect(screen.queryByRole('button', { name: 'Reply with AI' })).not.toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { buildDraft, buildMessage, buildThread, THREAD_ID } from '@test/builders';
import { pressButton } from '@test/controls';
import { buildDraftContent, readStoredDrafts, storeLocalDraft } from '@test/drafts';
import { renderComponent } from '@test/render';

import { ThreadDrafts } from './ThreadDrafts';

const storeReply = (id: string, threadId = THREAD_ID) =>
  storeLocalDraft({ id, content: buildDraftContent({ threadId, body: id }) });

test('shows only this thread’s drafts', async () => {
  await storeReply('own');
  await storeReply('other', 'another-thread');

  await renderComponent(<ThreadDrafts thread={buildThread()} />);

  expect(await screen.findByText('own')).toBeOnTheScreen();
  expect(screen.queryByText('other')).not.toBeOnTheScreen();
});

test('hides a draft that the thread already has as a message', async () => {
  await storeReply('pending');
  await storeReply('delivered');
  const thread = buildThread({ messages: [buildMessage({ draftId: 'delivered' })] });

  await renderComponent(<ThreadDrafts thread={thread} />);

  expect(await screen.findByText('pending')).toBeOnTheScreen();
  expect(screen.queryByText('delivered')).not.toBeOnTheScreen();
});

test('editing a stopped reply counts the teammate’s answer as seen', async () => {
  const thread = buildThread({ messages: [buildMessage(), buildMessage({ id: 'answer' })] });
  const drafts = [
    buildDraft({ threadId: THREAD_ID, sendState: 'failed', error: 'alreadyAnswered' }),
  ];
  await renderComponent(<ThreadDrafts thread={thread} />, { data: { drafts } });

  await pressButton('Edit');

  expect(await readStoredDrafts()).toMatchObject([{ content: { lastSeenMessageId: 'answer' } }]);
});

import { buildAttachment, buildMessage, buildThread, MAILBOX_ID, THREAD_ID } from '@test/builders';
import { createFakeDevice } from '@test/fakeDevice';

import type { ThreadDetail } from '../api/endpoints/api.schemas';
import {
  buildAttachmentPath,
  isThreadStored,
  MAX_THREAD_FILE_COUNT,
  MAX_THREAD_FILES_LENGTH,
  readStoredThread,
  retainThreadFiles,
  storeThread,
} from './threadFiles';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createStoreWith(threads: ThreadDetail[]) {
  const { fileStore } = createFakeDevice();
  for (const thread of threads) {
    await storeThread(fileStore, thread);
    jest.advanceTimersByTime(1);
  }
  return fileStore;
}

test('reads back a stored thread', async () => {
  const thread = buildThread();
  const fileStore = await createStoreWith([thread]);

  expect(await readStoredThread(fileStore, THREAD_ID)).toEqual(thread);
});

test('keeps one file per thread', async () => {
  const fileStore = await createStoreWith([buildThread(), buildThread({ isRead: true })]);

  expect(fileStore.files.size).toBe(1);
});

test('does not count a copy without the newest message as stored', async () => {
  const fileStore = await createStoreWith([buildThread()]);
  const answeredThread = buildThread({ messages: [buildMessage({ id: 'message-answer' })] });

  expect(await isThreadStored(fileStore, answeredThread)).toBe(false);
});

test('evicts the oldest thread beyond the file count limit', async () => {
  const fileStore = await createStoreWith(
    Array.from({ length: MAX_THREAD_FILE_COUNT + 1 }, (_, index) =>
      buildThread({ id: `thread-${index}` }),
    ),
  );

  expect(fileStore.files.size).toBe(MAX_THREAD_FILE_COUNT);
  expect(await readStoredThread(fileStore, 'thread-0')).toBeUndefined();
});

test('evicts the oldest thread beyond the total length limit', async () => {
  const snippet = 'x'.repeat(MAX_THREAD_FILES_LENGTH / 2);
  const threads = ['thread-old', 'thread-new'].map((id) => buildThread({ id, snippet }));

  const fileStore = await createStoreWith(threads);

  expect([...fileStore.files.keys()]).toEqual([expect.stringContaining('thread-new')]);
});

test('retains only the threads and attachments of the given mailboxes', async () => {
  const removedThread = buildThread({ id: 'thread-removed', mailboxId: 'mailbox-removed' });
  const fileStore = await createStoreWith([buildThread(), removedThread]);
  await fileStore.writeText(buildAttachmentPath(MAILBOX_ID, buildAttachment()), 'content');
  await fileStore.writeText(buildAttachmentPath('mailbox-removed', buildAttachment()), 'content');

  await retainThreadFiles(fileStore, [MAILBOX_ID]);

  const retainedPath = expect.stringContaining(MAILBOX_ID);
  expect([...fileStore.files.keys()]).toEqual([retainedPath, retainedPath]);
});

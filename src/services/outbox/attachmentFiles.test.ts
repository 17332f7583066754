import { buildAttachment } from '@test/builders';
import { createExternalFile } from '@test/drafts';
import { createFakeDevice, type FakeDevice } from '@test/fakeDevice';

import { importAttachments, MAX_ATTACHMENT_BYTES } from './attachmentFiles';

let fileStore: FakeDevice['fileStore'];

beforeEach(() => {
  fileStore = createFakeDevice().fileStore;
});

function createFileOfSize(name: string, byteCount: number) {
  const file = createExternalFile(fileStore, { name });
  fileStore.sourceFiles.set(file.uri, 'x'.repeat(byteCount));
  return file;
}

const EXISTING_ATTACHMENTS = [buildAttachment({ size: MAX_ATTACHMENT_BYTES - 10 })];

test('accepts files up to exactly 25 MB in total', async () => {
  const files = [createFileOfSize('a.pdf', 6), createFileOfSize('b.pdf', 4)];

  const { attachments } = await importAttachments(fileStore, files, EXISTING_ATTACHMENTS);

  expect(attachments.map(({ size }) => size)).toEqual([6, 4]);
});

test('refuses only the file that does not fit', async () => {
  const files = [createFileOfSize('large.pdf', 11), createFileOfSize('small.pdf', 1)];

  const result = await importAttachments(fileStore, files, EXISTING_ATTACHMENTS);

  expect(result).toMatchObject({
    attachments: [{ name: 'small.pdf' }],
    refusedFiles: [{ name: 'large.pdf', reason: 'tooLarge' }],
  });
});

test('keeps no copy of a refused file', async () => {
  await importAttachments(fileStore, [createFileOfSize('large.pdf', 11)], EXISTING_ATTACHMENTS);

  expect(fileStore.files.size).toBe(0);
});

test('refuses a file by its stated size, without reading it', async () => {
  const file = { uri: 'content://unread', name: 'film.mov', mime: 'video/quicktime', size: 4e9 };

  const { refusedFiles } = await importAttachments(fileStore, [file]);

  expect(refusedFiles).toEqual([{ name: 'film.mov', reason: 'tooLarge' }]);
});

test('reports a file that cannot be read', async () => {
  const file = { uri: 'content://revoked', name: 'Quote.pdf', mime: 'application/pdf' };

  const { refusedFiles } = await importAttachments(fileStore, [file]);

  expect(refusedFiles).toEqual([{ name: 'Quote.pdf', reason: 'unreadable' }]);
});

test('stores a file with path characters in its name inside its own directory', async () => {
  const file = createExternalFile(fileStore, { name: '../../見積もり#1.pdf' });

  const { attachments } = await importAttachments(fileStore, [file]);

  expect(attachments[0]?.path).toBe(`documents/outbox/${attachments[0]?.id}/_.._見積もり_1.pdf`);
});

import type { Attachment, Thread, ThreadDetail } from '../api/endpoints/api.schemas';
import { toPathSegment, type FileStore, type StoredPath } from '../device';

const THREAD_DIRECTORY = 'cache/threads';
const ATTACHMENT_DIRECTORY = 'cache/attachments';

export const MAX_THREAD_FILE_COUNT = 200;
/** The total length of the stored JSON, in UTF-16 code units. */
export const MAX_THREAD_FILES_LENGTH = 50_000_000;

/** A file's name holds its metadata, so there is no index to keep consistent with the files. */
interface ThreadFile {
  path: StoredPath;
  storedAt: number;
  length: number;
  mailboxId: string;
  threadId: string;
  lastMessageId: string;
}

function buildThreadPath(thread: Thread, length: number): StoredPath {
  const fields = [Date.now(), length, thread.mailboxId, thread.id, thread.lastMessageId];
  return `${THREAD_DIRECTORY}/${fields.join('_')}`;
}

function parseFileName(name: string): ThreadFile {
  const [storedAt, length, mailboxId = '', threadId = '', lastMessageId = ''] = name.split('_');
  return {
    path: `${THREAD_DIRECTORY}/${name}`,
    storedAt: Number(storedAt),
    length: Number(length),
    mailboxId,
    threadId,
    lastMessageId,
  };
}

/** Returns the most recently stored file first. */
async function listThreadFiles(fileStore: FileStore): Promise<ThreadFile[]> {
  const names = await fileStore.listNames(THREAD_DIRECTORY);
  return names.map(parseFileName).sort((first, second) => second.storedAt - first.storedAt);
}

async function deleteThreadFiles(
  fileStore: FileStore,
  predicate: (file: ThreadFile, index: number) => boolean,
): Promise<void> {
  const files = (await listThreadFiles(fileStore)).filter(predicate);
  await Promise.all(files.map(({ path }) => fileStore.deletePath(path)));
}

/** Reports whether the stored copy of `thread` includes its newest message. */
export async function isThreadStored(fileStore: FileStore, thread: Thread): Promise<boolean> {
  const files = await listThreadFiles(fileStore);
  return files.some(
    (file) => file.threadId === thread.id && file.lastMessageId === thread.lastMessageId,
  );
}

export async function readStoredThread(
  fileStore: FileStore,
  threadId: string,
): Promise<ThreadDetail | undefined> {
  const files = await listThreadFiles(fileStore);
  const file = files.find((candidate) => candidate.threadId === threadId);
  const json = file && (await fileStore.readText(file.path));
  return json ? (JSON.parse(json) as ThreadDetail) : undefined;
}

/** Replaces the stored copy of `thread`, then evicts the oldest files that exceed the limits. */
export async function storeThread(fileStore: FileStore, thread: ThreadDetail): Promise<void> {
  const json = JSON.stringify(thread);
  if (json.length > MAX_THREAD_FILES_LENGTH) return;

  await deleteStoredThread(fileStore, thread.id);
  await fileStore.writeText(buildThreadPath(thread, json.length), json);

  let totalLength = 0;
  await deleteThreadFiles(fileStore, (file, index) => {
    totalLength += file.length;
    return index >= MAX_THREAD_FILE_COUNT || totalLength > MAX_THREAD_FILES_LENGTH;
  });
}

export function deleteStoredThread(fileStore: FileStore, threadId: string): Promise<void> {
  return deleteThreadFiles(fileStore, (file) => file.threadId === threadId);
}

export function buildAttachmentPath(mailboxId: string, attachment: Attachment): StoredPath {
  return `${ATTACHMENT_DIRECTORY}/${mailboxId}/${attachment.id}/${toPathSegment(attachment.name)}`;
}

/** Deletes the stored threads and attachments of every mailbox that is not in `mailboxIds`. */
export async function retainThreadFiles(fileStore: FileStore, mailboxIds: string[]): Promise<void> {
  await deleteThreadFiles(fileStore, (file) => !mailboxIds.includes(file.mailboxId));

  for (const mailboxId of await fileStore.listNames(ATTACHMENT_DIRECTORY)) {
    if (mailboxIds.includes(mailboxId)) continue;
    await fileStore.deletePath(`${ATTACHMENT_DIRECTORY}/${mailboxId}`);
  }
}

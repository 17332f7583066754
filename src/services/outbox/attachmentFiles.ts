import { randomUUID } from 'expo-crypto';

import { toPathSegment, type ExternalFile, type FileStore, type StoredPath } from '../device';
import type { DraftAttachment } from './localDraft';

export const MAX_ATTACHMENT_BYTES = 25_000_000;
const MAX_NAME_LENGTH = 255;

export interface RefusedFile {
  name: string;
  reason: 'tooLarge' | 'unreadable';
}

interface AttachmentImport {
  attachments: DraftAttachment[];
  refusedFiles: RefusedFile[];
}

const getDirectory = (attachmentId: string): StoredPath => `documents/outbox/${attachmentId}`;

/** Copies into the app's storage each of `files` that fits beside `existingAttachments`. */
export async function importAttachments(
  fileStore: FileStore,
  files: ExternalFile[],
  existingAttachments: DraftAttachment[] = [],
): Promise<AttachmentImport> {
  const result: AttachmentImport = { attachments: [], refusedFiles: [] };
  for (const file of files) {
    const usedBytes = sumSizes([...existingAttachments, ...result.attachments]);
    const outcome = await importAttachment(fileStore, file, MAX_ATTACHMENT_BYTES - usedBytes);
    if ('reason' in outcome) result.refusedFiles.push(outcome);
    else result.attachments.push(outcome);
  }
  return result;
}

export async function deleteAttachmentFiles(
  fileStore: FileStore,
  attachments: DraftAttachment[],
): Promise<void> {
  await Promise.allSettled(attachments.map(({ id }) => fileStore.deletePath(getDirectory(id))));
}

async function importAttachment(
  fileStore: FileStore,
  file: ExternalFile,
  freeBytes: number,
): Promise<DraftAttachment | RefusedFile> {
  const name = [...file.name].slice(-MAX_NAME_LENGTH).join('');
  if ((file.size ?? 0) > freeBytes) return { name, reason: 'tooLarge' };

  const id = randomUUID();
  const path: StoredPath = `${getDirectory(id)}/${toPathSegment(name)}`;
  // The stated size may be missing or wrong, so the copy's size decides.
  const size = await fileStore.importFile(file.uri, path).catch(() => undefined);
  if (size !== undefined && size <= freeBytes) return { id, name, mime: file.mime, size, path };

  await fileStore.deletePath(getDirectory(id));
  return { name, reason: size === undefined ? 'unreadable' : 'tooLarge' };
}

function sumSizes(attachments: DraftAttachment[]): number {
  return attachments.reduce((total, { size }) => total + size, 0);
}

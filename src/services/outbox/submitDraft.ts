import type { Draft } from '../api/endpoints/api.schemas';
import { deleteDraftAttachment, retryDraft, saveDraft, sendDraft } from '../api/endpoints/drafts';
import type { FileStore } from '../device';
import { toDraftInput } from './draftMapping';
import type { DraftStore } from './DraftStore';
import type { DraftAttachment, LocalDraft } from './localDraft';
import { uploadAttachment } from './uploadAttachment';

interface SubmitOptions {
  store: DraftStore;
  fileStore: FileStore;
  signal: AbortSignal;
}

/**
 * Hands a draft to the server and resolves to the server's copy. It is safe to repeat after an
 * interruption at any point: the first request reveals what an earlier attempt achieved.
 */
export async function submitDraft(
  { id, content, sendAt, failure }: LocalDraft,
  { store, fileStore, signal }: SubmitOptions,
): Promise<Draft> {
  const serverDraft = await saveDraft(id, toDraftInput(content));

  // The user's Retry covers the failure that they saw, never a later "may have been sent".
  if (serverDraft.sendState === 'failed' && serverDraft.updatedAt === failure?.reportedAt) {
    return retryDraft(id, { signal });
  }
  if (serverDraft.sendState !== 'editing') return serverDraft;

  await store.updateItem(id, { serverStage: 'saved' });
  const uploads = content.attachments.filter(({ isForwarded }) => !isForwarded);
  await syncUploads(serverDraft, uploads, { fileStore, signal });

  if (signal.aborted) throw new Error(`submit draft ${id}: aborted before the send request`);
  await store.updateItem(id, { serverStage: 'sendRequested' });
  return sendDraft(id, { sendAt, attachmentIds: uploads.map((upload) => upload.id) }, { signal });
}

/** Uploads what the server lacks. Removed files go first, since they count toward its size limit. */
async function syncUploads(
  serverDraft: Draft,
  uploads: DraftAttachment[],
  { fileStore, signal }: Omit<SubmitOptions, 'store'>,
): Promise<void> {
  const uploadedIds = serverDraft.attachments.filter(({ draftId }) => draftId).map(({ id }) => id);
  const removedIds = uploadedIds.filter((id) => !uploads.some((upload) => upload.id === id));

  for (const attachmentId of removedIds) {
    await deleteDraftAttachment(serverDraft.id, attachmentId, { signal });
  }
  for (const upload of uploads.filter(({ id }) => !uploadedIds.includes(id))) {
    await uploadAttachment(fileStore, serverDraft.id, upload, signal);
  }
}

import { ApiError, parseErrorResponse } from '../api/core/apiError';
import { buildApiUrl, getAuthorizationHeaders } from '../api/core/client';
import type { FileStore } from '../device';
import type { DraftAttachment } from './localDraft';

/**
 * Streams an attachment from disk, which the generated client cannot do, and rejects with an
 * ApiError as that client does. A file that only the server has needs no upload.
 */
export async function uploadAttachment(
  fileStore: FileStore,
  draftId: string,
  { id, name, mime, path }: DraftAttachment,
  signal: AbortSignal,
): Promise<void> {
  if (!path) return;
  if (!(await fileStore.getUri(path))) {
    throw new ApiError('attachmentMissing', { message: `upload ${path}: no such file` });
  }

  const url = buildApiUrl(`/drafts/${draftId}/attachments/${id}`, { name, mime });
  const { status, body } = await fileStore
    .uploadFile(path, { url, headers: getAuthorizationHeaders(), signal })
    .catch((error: unknown) => {
      throw new ApiError('network', { message: `upload ${path}: ${String(error)}` });
    });
  if (status >= 300) throw parseErrorResponse(status, parseJson(body));
}

/** Returns undefined for a proxy's HTML error page. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * A location in the app's own storage. The system may empty `cache/`, but never `documents/`.
 * Persist these instead of URIs: iOS moves the app's container on each update.
 */
export type StoredPath = `cache/${string}` | `documents/${string}`;

interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
}

interface DownloadRequest extends TransferRequest {
  onProgress?: (receivedByteCount: number) => void;
}

interface UploadResponse {
  status: number;
  body: string;
}

/** Each method that writes creates missing directories and replaces an existing file. */
export interface FileStore {
  /** Resolves to undefined when there is no such file. */
  readText(path: StoredPath): Promise<string | undefined>;
  writeText(path: StoredPath, text: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath(path: StoredPath): Promise<void>;
  /** Returns the names of a directory's entries, or none when it is missing. */
  listNames(directory: StoredPath): Promise<string[]>;
  /** Copies a picked or shared file and resolves to its size in bytes. */
  importFile(sourceUri: string, path: StoredPath): Promise<number>;
  /** Resolves to a URI that an image can load, or undefined when there is no such file. */
  getUri(path: StoredPath): Promise<string | undefined>;
  /** Streams the file as the body of a PUT. Rejects only when no response arrives. */
  uploadFile(path: StoredPath, request: TransferRequest): Promise<UploadResponse>;
  /** Rejects on a status outside 2xx. The file exists only once it is complete. */
  downloadFile(path: StoredPath, request: DownloadRequest): Promise<void>;
  /** Hands the file to another app. Rejects when no installed app opens `mime`. */
  openFile(path: StoredPath, mime: string): Promise<void>;
}

// 60 code points take at most 240 bytes, under the 255-byte limit of APFS and ext4.
const MAX_SEGMENT_LENGTH = 60;

/** Turns an untrusted file name into one segment of a StoredPath, keeping its extension. */
export function toPathSegment(fileName: string): string {
  const safeName = fileName.replace(/[^\p{L}\p{M}\p{N} ._()-]/gu, '_');
  const shortName = [...safeName].slice(-MAX_SEGMENT_LENGTH).join('');
  return shortName.replace(/^[. ]+/, '') || 'file';
}

/** A file outside the app's storage. Its URI is temporary: copy it with `FileStore.importFile`. */
export interface ExternalFile {
  uri: string;
  name: string;
  mime: string;
  /** In bytes, when the source states it. */
  size?: number;
}

export type PickResult =
  { status: 'picked'; files: ExternalFile[] } | { status: 'cancelled' } | { status: 'denied' };

/** Each method asks for the permission that it needs when it is called. */
export interface FilePicker {
  pickPhotos(): Promise<PickResult>;
  takePhoto(): Promise<PickResult>;
  pickDocuments(): Promise<PickResult>;
}

export const UNKNOWN_MIME = 'application/octet-stream';

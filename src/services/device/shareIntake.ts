import type { ExternalFile } from './filePicker';

export interface SharedItem {
  files: ExternalFile[];
  /** Shared text or a link. */
  text?: string;
  /** The title of a shared page. */
  title?: string;
}

export interface ShareListener {
  onShare(item: SharedItem): void;
  /** Another app shared something that could not be read. */
  onError(error: Error): void;
}

export interface ShareIntake {
  /** Delivers each item once, the one that launched the app included. Returns the unsubscribe function. */
  subscribe(listener: ShareListener): () => void;
}

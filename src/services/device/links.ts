/** URLs that other apps open with this one: `dunlin://…` and `mailto:…`. */
export interface Links {
  /** Resolves to the URL that launched the app, or null. */
  getInitialUrl(): Promise<string | null>;
  /** Reports URLs opened while the app runs. Returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
}

/** Whether the phone has a network. `serverReachability` tracks whether the API answers. */
export type ConnectionState = 'online' | 'offline';

export interface Connectivity {
  /** Reports the current state once it is known, then each change. Returns the unsubscribe function. */
  subscribe(listener: (state: ConnectionState) => void): () => void;
  /** Checks again now. iOS reports no change that happened while the app was suspended. */
  refresh(): Promise<void>;
}

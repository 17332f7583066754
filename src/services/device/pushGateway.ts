import type { UserNotification } from '@/services/api/endpoints/api.schemas';

/** The IDs that a notification carries, whether the app or the push relay presented it. */
export type NotificationTarget = Pick<
  UserNotification,
  'id' | 'kind' | 'threadId' | 'draftId' | 'mailboxId'
>;

export interface PushEvent {
  /** `received`: it arrived while the app was open. `opened`: the user tapped it. */
  action: 'received' | 'opened';
  target: NotificationTarget;
}

export interface PushGateway {
  /** Links the device token to the current session, so that a relay can reach a closed app. */
  register(deviceToken: string): Promise<void>;
  /** Stops pushes to this device and clears its notifications. Call it before the session ends. */
  unregister(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  onNotification(handler: (event: PushEvent) => void): () => void;
}

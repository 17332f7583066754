import type { UserNotification } from '@/services/api/endpoints/api.schemas';

/** `undetermined`: the system will show its prompt. `denied`: only the system settings change it. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface NotificationCenter {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /**
   * Reports the APNs or FCM token and each change of it. A build without push credentials
   * reports none. Returns the unsubscribe function.
   */
  subscribeToDeviceToken(listener: (deviceToken: string) => void): () => void;
  /** Shows an alert, whose tap PushGateway reports. Without permission it shows nothing. */
  presentNotification(notification: UserNotification): Promise<void>;
}

import { acknowledgeNotification, listNotifications } from './api/endpoints/notifications';
import type { NotificationCenter } from './device';

export function createNotificationDelivery(notificationCenter: NotificationCenter) {
  // The server lists a notification until its acknowledgement arrives.
  const seenIds = new Set<string>();
  let lastDelivery = Promise.resolve();

  async function presentUnacknowledged() {
    const { items } = await listNotifications();
    for (const notification of items) {
      if (!seenIds.has(notification.id)) {
        seenIds.add(notification.id);
        await notificationCenter.presentNotification(notification);
      }
      await acknowledgeNotification(notification.id);
    }
  }

  return {
    /** Shows each pending notification once. Never rejects: the next event or reconnect repeats it. */
    deliverPending(): Promise<void> {
      lastDelivery = lastDelivery.then(presentUnacknowledged).catch(() => undefined);
      return lastDelivery;
    },
    /** Keeps a notification that the user has tapped from being shown again. */
    markSeen(notificationId: string): void {
      seenIds.add(notificationId);
    },
  };
}

import type { UserNotification } from '@/services/api/endpoints/api.schemas';
import type { NotificationCenter, PushEvent, PushGateway } from '@/services/device';
import { createEmitter } from '@/utils/createEmitter';

import { showNotificationBanner } from './notificationBanner';
import { getPreviewPermission, requestPreviewPermission } from './previewPermissions';

/** A PushGateway that logs registrations, and a NotificationCenter that draws banners in the page. */
export function createFakePush() {
  const events = createEmitter<PushEvent>();
  const registrationLog: string[] = [];

  function logRegistration(entry: string) {
    registrationLog.push(entry);
    console.info(`PushGateway: ${entry}`);
  }

  async function presentNotification(notification: UserNotification) {
    if (getPreviewPermission('notifications') !== 'granted') return;
    events.emit({ action: 'received', target: notification });
    showNotificationBanner(notification, () =>
      events.emit({ action: 'opened', target: notification }),
    );
  }

  const pushGateway: PushGateway = {
    register: async (deviceToken) => logRegistration(`register ${deviceToken}`),
    unregister: async () => logRegistration('unregister'),
    onNotification: events.subscribe,
  };

  const notificationCenter: NotificationCenter = {
    getPermission: async () => getPreviewPermission('notifications'),
    requestPermission: async () => requestPreviewPermission('notifications'),
    subscribeToDeviceToken(listener) {
      listener('preview-device-token');
      return () => undefined;
    },
    presentNotification,
  };

  const fireAssigned = (threadId: string) =>
    presentNotification({
      id: crypto.randomUUID(),
      kind: 'assigned',
      title: 'Assigned to you',
      body: 'A conversation was assigned to you.',
      threadId,
      createdAt: new Date().toISOString(),
    });

  return { pushGateway, notificationCenter, registrationLog, fireAssigned };
}

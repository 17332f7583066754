import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  type Notification,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { registerPushDevice, unregisterPushDevice } from '@/services/api/endpoints/notifications';

import type { PushEvent, PushGateway } from '../pushGateway';
import { parseNotificationData } from './notificationData';

export const expoPushGateway: PushGateway = {
  register: (deviceToken) =>
    registerPushDevice({ deviceToken, platform: Platform.OS === 'ios' ? 'ios' : 'android' }),

  async unregister() {
    await Promise.all([dismissAllNotificationsAsync(), unregisterPushDevice()]);
  },

  onNotification(handler) {
    function reportEvent(action: PushEvent['action'], notification: Notification) {
      const target = parseNotificationData(notification.request.content.data);
      if (target) handler({ action, target });
    }

    function reportTap({ notification }: NotificationResponse) {
      // The next subscriber would otherwise open the same notification again.
      clearLastNotificationResponse();
      reportEvent('opened', notification);
    }

    const subscriptions = [
      addNotificationReceivedListener((notification) => reportEvent('received', notification)),
      addNotificationResponseReceivedListener(reportTap),
    ];
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);

    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};

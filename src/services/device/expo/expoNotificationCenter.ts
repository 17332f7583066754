import {
  addPushTokenListener,
  AndroidImportance,
  getDevicePushTokenAsync,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type DevicePushToken,
  type NotificationPermissionsStatus,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationCenter, NotificationPermission } from '../notificationCenter';
import { parseNotificationData, toNotificationData } from './notificationData';

// app.config.ts names the same channel as the default for relayed pushes.
const CHANNEL_ID = 'mail';

export function createExpoNotificationCenter(): NotificationCenter {
  // Without a handler, a notification that arrives while the app is open is not shown.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows no prompt until the app has a channel.
      await createChannel();
      return toPermission(await requestPermissionsAsync());
    },

    subscribeToDeviceToken(listener) {
      const reportToken = ({ data }: DevicePushToken) => listener(String(data));
      // Rejects in a build without Firebase or APNs credentials, which then has no relay either.
      getDevicePushTokenAsync().then(reportToken, () => undefined);
      const subscription = addPushTokenListener(reportToken);
      return () => subscription.remove();
    },

    async presentNotification(notification) {
      const { granted } = await getPermissionsAsync();
      if (!granted || (await isPresented(notification.id))) return;
      await createChannel();
      const { id, title, body } = notification;
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: toNotificationData(notification) },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      });
    },
  };
}

function toPermission(status: NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Dunlin',
    importance: AndroidImportance.HIGH,
  });
}

/** An earlier run of the app may have shown it without acknowledging it. */
async function isPresented(notificationId: string): Promise<boolean> {
  const notifications = await getPresentedNotificationsAsync();
  return notifications.some(
    ({ request }) => parseNotificationData(request.content.data)?.id === notificationId,
  );
}

import * as Notifications from 'expo-notifications';

import { TIMESTAMP } from '@test/builders';

import { createExpoNotificationCenter } from './expoNotificationCenter';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addPushTokenListener: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const DATA = { type: 'assigned', notificationId: 'notification', threadId: 'thread' };
const NOTIFICATION = {
  id: 'notification',
  kind: 'assigned',
  title: 'Assigned to you',
  body: 'Revised scope',
  threadId: 'thread',
  createdAt: TIMESTAMP,
} as const;

function setPermission(status: Partial<Notifications.NotificationPermissionsStatus>) {
  notifications.getPermissionsAsync.mockResolvedValue(
    status as Notifications.NotificationPermissionsStatus,
  );
}

const buildNotification = (request: object) => ({ request }) as Notifications.Notification;

beforeEach(() => {
  jest.clearAllMocks();
  setPermission({ granted: true });
  notifications.getPresentedNotificationsAsync.mockResolvedValue([]);
});

test.each([
  ['granted', { granted: true, canAskAgain: true }],
  ['undetermined', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('reports the permission as %s for %j', async (expected, status) => {
  setPermission(status);

  expect(await createExpoNotificationCenter().getPermission()).toBe(expected);
});

test('presents a notification with the IDs that a tap needs', async () => {
  await createExpoNotificationCenter().presentNotification(NOTIFICATION);

  expect(notifications.scheduleNotificationAsync.mock.lastCall?.[0].content).toEqual({
    title: 'Assigned to you',
    body: 'Revised scope',
    data: DATA,
  });
});

test('presents nothing without permission', async () => {
  setPermission({ granted: false });

  await createExpoNotificationCenter().presentNotification(NOTIFICATION);

  expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('does not repeat a notification that is already shown', async () => {
  const presented = buildNotification({ content: { data: DATA } });
  notifications.getPresentedNotificationsAsync.mockResolvedValue([presented]);

  await createExpoNotificationCenter().presentNotification(NOTIFICATION);

  expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('shows a relayed push while the app is open', async () => {
  const trigger = { type: 'push' };
  createExpoNotificationCenter();
  const handler = notifications.setNotificationHandler.mock.lastCall?.[0];

  const behavior = await handler?.handleNotification(buildNotification({ trigger }));

  expect(behavior).toMatchObject({ shouldShowBanner: true });
});

test('reports a later token when the first request for one fails', () => {
  const listener = jest.fn();
  notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('no Firebase configuration'));
  createExpoNotificationCenter().subscribeToDeviceToken(listener);

  notifications.addPushTokenListener.mock.lastCall?.[0]({ type: 'android', data: 'device-token' });

  expect(listener.mock.calls).toEqual([['device-token']]);
});

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { startApiServer } from '@test/apiServer';

import { expoPushGateway } from './expoPushGateway';

jest.mock('expo-notifications', () => ({
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const DATA = { type: 'assigned', notificationId: 'notification', threadId: 'thread' };
const OPENED_EVENT = {
  action: 'opened',
  target: { id: 'notification', kind: 'assigned', threadId: 'thread' },
};

function buildTap(data: object) {
  return { notification: { request: { content: { data } } } } as Notifications.NotificationResponse;
}

function subscribeAndTap(data: object) {
  const handler = jest.fn();
  expoPushGateway.onNotification(handler);
  notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](buildTap(data));
  return handler;
}

beforeEach(() => jest.clearAllMocks());

test('registers the token with its platform', async () => {
  const api = startApiServer();

  await expoPushGateway.register('device-token');

  expect(api.getRequestBodies('PUT /me/push-registration')).toEqual([
    { deviceToken: 'device-token', platform: Platform.OS },
  ]);
});

test('unregister deletes the push registration', async () => {
  const api = startApiServer();

  await expoPushGateway.unregister();

  expect(api.getRequests('DELETE /me/push-registration')).toHaveLength(1);
});

test('unregister dismisses the delivered notifications', async () => {
  await expoPushGateway.unregister();

  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('reports a tap', () => {
  expect(subscribeAndTap(DATA)).toHaveBeenCalledWith(OPENED_EVENT);
});

test('ignores a notification that it cannot interpret', () => {
  expect(subscribeAndTap({ type: 'unknown' })).not.toHaveBeenCalled();
});

test('reports the tap that launched the app', () => {
  const handler = jest.fn();
  notifications.getLastNotificationResponse.mockReturnValueOnce(buildTap(DATA));

  expoPushGateway.onNotification(handler);

  expect(handler).toHaveBeenCalledWith(OPENED_EVENT);
});

test('clears a reported tap, so that the next subscriber does not receive it', () => {
  notifications.getLastNotificationResponse.mockReturnValueOnce(buildTap(DATA));

  expoPushGateway.onNotification(jest.fn());

  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

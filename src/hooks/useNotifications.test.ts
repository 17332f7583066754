import { act, waitFor } from '@testing-library/react-native';

import type { UserNotification } from '@/services/api/endpoints/api.schemas';
import { THREAD_ID, TIMESTAMP } from '@test/builders';
import { emitServerEvent } from '@test/events';
import { createFakeDevice } from '@test/fakeDevice';
import { getCurrentRoute, renderAppHook } from '@test/render';

import { useNotifications } from './useNotifications';

const ACKNOWLEDGE_ROUTE = 'POST /notifications/:id/acknowledge';
const NOTIFICATION: UserNotification = {
  id: 'notification',
  kind: 'assigned',
  title: 'Theo assigned you a conversation',
  body: 'Revised scope',
  threadId: THREAD_ID,
  createdAt: TIMESTAMP,
};

const renderWithNotification = (device = createFakeDevice()) =>
  renderAppHook(useNotifications, { device, data: { notifications: [NOTIFICATION] } });

test.each(['notificationCreated', 'ready'] as const)(
  'shows and acknowledges a notification on the %s event',
  async (type) => {
    const { api, device } = await renderWithNotification();

    await emitServerEvent({ type });

    await waitFor(() => expect(api.data.notifications).toEqual([]));
    expect(device.notificationCenter.presentNotification.mock.calls).toEqual([[NOTIFICATION]]);
  },
);

test('shows a notification once when its acknowledgement is lost', async () => {
  const { api, device } = await renderWithNotification();
  api.failRoute(ACKNOWLEDGE_ROUTE, 'network');

  await emitServerEvent({ type: 'notificationCreated' });
  await emitServerEvent({ type: 'ready' });

  await waitFor(() => expect(api.getRequests(ACKNOWLEDGE_ROUTE)).toHaveLength(2));
  expect(device.notificationCenter.presentNotification).toHaveBeenCalledTimes(1);
});

test.each([
  ['assigned', { name: 'Thread', params: { threadId: THREAD_ID, openComments: false } }],
  ['mentioned', { name: 'Thread', params: { threadId: THREAD_ID, openComments: true } }],
  ['sendFailed', { name: 'Drafts' }],
  ['reconnectRequired', { name: 'Accounts' }],
] as const)('a tap on %s opens %j', async (kind, expectedRoute) => {
  const { device } = await renderAppHook(useNotifications);

  await act(async () =>
    device.pushGateway.fireEvent({ action: 'opened', target: { ...NOTIFICATION, kind } }),
  );

  expect(getCurrentRoute()).toEqual(expectedRoute);
});

test('does not repeat the notification whose tap launched the app', async () => {
  const device = createFakeDevice();
  device.pushGateway.fireEvent({ action: 'opened', target: NOTIFICATION });
  const { api } = await renderWithNotification(device);

  await emitServerEvent({ type: 'ready' });

  await waitFor(() => expect(api.data.notifications).toEqual([]));
  expect(device.notificationCenter.presentNotification).not.toHaveBeenCalled();
});

test.each([
  ['granted', [['device-token']]],
  ['denied', []],
] as const)('with permission %s, the registrations are %j', async (permission, expected) => {
  const device = createFakeDevice();
  device.notificationCenter.getPermission.mockResolvedValue(permission);
  device.notificationCenter.issueDeviceToken('device-token');

  const { queryClient } = await renderAppHook(useNotifications, { device });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  await waitFor(() => expect(device.pushGateway.register.mock.calls).toEqual(expected));
});

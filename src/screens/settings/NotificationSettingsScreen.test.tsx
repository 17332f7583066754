import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { NotificationPermission } from '@/services/device';
import { buildUser } from '@test/builders';
import { createFakeDevice } from '@test/fakeDevice';
import { pressButton } from '@test/controls';
import { renderScreen } from '@test/render';

import { NotificationSettingsScreen } from './NotificationSettingsScreen';

function renderSettings(permission: NotificationPermission = 'granted') {
  const device = createFakeDevice();
  device.notificationCenter.getPermission.mockResolvedValue(permission);
  const user = buildUser({ mutedNotificationKinds: ['mentioned'] });
  return renderScreen('NotificationSettings', NotificationSettingsScreen, {
    device,
    data: { user },
  });
}

test.each([
  ['High-priority emails', ['mentioned', 'priorityMail']],
  ['Mentions in comments', []],
])('toggling "%s" leaves %j muted', async (name, expected) => {
  const { api } = await renderSettings();

  await userEvent.press(await screen.findByRole('switch', { name }));

  await waitFor(() => expect(api.data.user.mutedNotificationKinds).toEqual(expected));
});

test('asks for an undetermined permission', async () => {
  const { device } = await renderSettings('undetermined');

  await pressButton('Turn on');

  expect(device.notificationCenter.requestPermission).toHaveBeenCalledTimes(1);
});

test('links to the system settings for a denied permission', async () => {
  const { device } = await renderSettings('denied');

  await pressButton('Open Settings');

  expect(device.browser.openAppSettings).toHaveBeenCalledTimes(1);
});

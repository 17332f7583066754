import { screen, waitFor } from '@testing-library/react-native';

import { loadPreferences } from '@/services/preferences';
import { pressButton } from '@test/controls';
import { createFakeDevice } from '@test/fakeDevice';
import { renderComponent } from '@test/render';

import { NotificationPrompt } from './NotificationPrompt';

async function renderPrompt() {
  const device = createFakeDevice();
  device.notificationCenter.getPermission.mockResolvedValue('undetermined');
  await renderComponent(<NotificationPrompt />, { device });
  await screen.findByRole('button', { name: 'Turn on' });
  return device.notificationCenter;
}

test('shows the system’s prompt only after its own explanation', async () => {
  const { requestPermission } = await renderPrompt();
  expect(requestPermission).not.toHaveBeenCalled();

  await pressButton('Turn on');

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('is hidden once permission is granted', async () => {
  await renderPrompt();

  await pressButton('Turn on');

  await waitFor(() => expect(screen.queryByText('Turn on')).not.toBeOnTheScreen());
});

test('stays hidden once it is dismissed', async () => {
  await renderPrompt();

  await pressButton('Dismiss');

  expect(screen.queryByText('Turn on')).not.toBeOnTheScreen();
  expect(await loadPreferences()).toMatchObject({ hasDismissedNotificationPrompt: true });
});

import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { darkColors } from '@/design-system';
import { storeLocalDraft } from '@test/drafts';
import { pressButton, selectOption } from '@test/controls';
import { getCurrentRoute, renderScreen } from '@test/render';

import { SettingsScreen } from './SettingsScreen';

async function renderSettings() {
  const context = await renderScreen('Settings', SettingsScreen);
  await screen.findByText('Mara Keller');
  return context;
}

const getSummariesSwitch = () => screen.getByRole('switch', { name: 'Summaries' });

test.each([
  [/Mara Keller/, 'Profile'],
  [/Accounts/, 'Accounts'],
  [/Notifications/, 'NotificationSettings'],
  [/Your tone/, 'Tone'],
  [/Sorting rules/, 'SortingRules'],
  [/Language/, 'Language'],
  [/Privacy and data/, 'Privacy'],
])('opens from the row %p the route %s', async (name, expected) => {
  await renderSettings();

  await pressButton(name);

  expect(getCurrentRoute().name).toBe(expected);
});

test('switches to the dark appearance', async () => {
  await renderSettings();
  await pressButton(/Appearance/);

  await selectOption('Dark');

  expect(screen.getByTestId('window')).toHaveStyle({ backgroundColor: darkColors.page });
});

describe('Summaries', () => {
  test('changes before the server answers', async () => {
    const { api } = await renderSettings();
    api.deferRoute('PATCH /me');

    await userEvent.press(getSummariesSwitch());

    await waitFor(() => expect(getSummariesSwitch()).not.toBeChecked());
  });

  test('reverts when the server refuses', async () => {
    const { api } = await renderSettings();
    api.failRoute('PATCH /me');

    await userEvent.press(getSummariesSwitch());

    await screen.findByText(/Something went wrong/);
    await waitFor(() => expect(getSummariesSwitch()).toBeChecked());
  });

  test('is saved after a reconnect when changed offline', async () => {
    const { api, device } = await renderSettings();
    await act(async () => device.connectivity.setState('offline'));
    await userEvent.press(getSummariesSwitch());
    expect(api.getRequests('PATCH /me')).toEqual([]);

    await act(async () => device.connectivity.setState('online'));

    await waitFor(() => expect(api.data.user.summariesEnabled).toBe(false));
  });
});

describe('Sign out', () => {
  async function confirmSignOut() {
    await pressButton('Sign out');
    await pressButton('Sign out');
  }

  test('unregisters the device', async () => {
    const { device } = await renderSettings();
    await confirmSignOut();

    await waitFor(() => expect(device.secureStorage.items.size).toBe(0));
    expect(device.pushGateway.unregister).toHaveBeenCalledTimes(1);
  });

  test('revokes the session', async () => {
    const { api, device } = await renderSettings();

    await confirmSignOut();

    await waitFor(() => expect(device.secureStorage.items.size).toBe(0));
    expect(api.getRequests('POST /auth/sign-out')).toHaveLength(1);
  });

  test('works when the server is unreachable', async () => {
    const { api, device } = await renderSettings();
    api.isReachable = false;
    await confirmSignOut();

    await waitFor(() => expect(device.secureStorage.items.size).toBe(0));
  });

  test('warns about unsent mail', async () => {
    await storeLocalDraft();
    await renderSettings();

    await pressButton('Sign out');

    expect(await screen.findByText('1 unsent email will be deleted.')).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  afterEach(() => jest.useRealTimers());

  async function acceptFirstConfirmation() {
    const context = await renderSettings();
    await pressButton('Delete account');
    await pressButton('Continue');
    return context;
  }

  test('deletes nothing after only one confirmation', async () => {
    const { api } = await acceptFirstConfirmation();

    await pressButton('Cancel');

    expect(api.getRequests('DELETE /me')).toEqual([]);
  });

  test('does not take a double tap as the second confirmation', async () => {
    await renderSettings();
    await pressButton('Delete account');
    jest.useFakeTimers();

    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'Delete forever' })).toBeDisabled();
  });

  test('deletes the account and signs out after the second confirmation', async () => {
    const { api, device } = await acceptFirstConfirmation();

    await pressButton('Delete forever');

    await waitFor(() => expect(device.secureStorage.items.size).toBe(0));
    expect(api.getRequests('DELETE /me')).toHaveLength(1);
  });

  test('stays signed in when the deletion fails', async () => {
    const { api, device } = await acceptFirstConfirmation();
    api.isReachable = false;

    await pressButton('Delete forever');

    await screen.findByText(/Can’t reach Dunlin/);
    expect(device.secureStorage.items.size).toBe(1);
  });
});

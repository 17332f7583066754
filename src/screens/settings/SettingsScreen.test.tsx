import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { darkColors } from '@/design-system';
import { storeLocalDraft } from '@test/drafts';
import { pressButton } from '@test/controls';
import { getCurrentRoute, renderScreen } from '@test/render';

import { SettingsScreen } from './SettingsScreen';

async function renderSettings() {
  const context = await renderScreen('Settings', SettingsScreen);
  await screen.findByText('Mara Keller');
  return context;
}

const getSummariesSwitch = () => screen.getByRole('switch', { name: 'Summaries' });

it.each([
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

it('switches to the dark appearance', async () => {
  await renderSettings();
  await pressButton(/Appearance/);

  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(screen.getByTestId('window')).toHaveStyle({ backgroundColor: darkColors.page });
});

describe('Summaries', () => {
  it('changes before the server answers', async () => {
    const { api } = await renderSettings();
    api.deferRoute('PATCH /me');

    await userEvent.press(getSummariesSwitch());

    await waitFor(() => expect(getSummariesSwitch()).not.toBeChecked());
  });

  it('reverts when the server refuses', async () => {
    const { api } = await renderSettings();
    api.failRoute('PATCH /me');

    await userEvent.press(getSummariesSwitch());

    await screen.findByText(/Something went wrong/);
    await waitFor(() => expect(getSummariesSwitch()).toBeChecked());
  });

  it('is saved after a reconnect when changed offline', async () => {
    const { api, device } = await renderSettings();
    await act(async () => device.connectivity.setState('offline'));
    await userEvent.press(getSummariesSwitch());
    expect(api.getRequests('PATCH /me')).toEqual([]);

    await act(async () => device.connectivity.setState('online'));

    await waitFor(() => expect(api.data.user.summariesEnabled).toBe(false));
  });
});

describe('Sign out', () => {
  it('unregisters the device and revokes the session', async () => {
    const { api, device } = await renderSettings();
    await pressButton('Sign out');

    await pressButton('Sign out');

    await waitFor(() => expect(device.secureStorage.items.size).toBe(0));
    expect(device.pushGateway.unregister).toHaveBeenCalledTimes(1);
    expect(api.getRequests('POST /auth/sign-out')).toHaveLength(1);
  });

  it('works when the server is unreachable', async () => {
    const { api, device } = await renderSettings();
    api.isReachable = false;
    await pressButton('Sign out');

    await pressButton('Sign out');

    await waitFor(() => expect(device.secureStorage.items.size).toBe(0));
  });

  it('warns about unsent mail', async () => {
    await storeLocalDraft();
    await renderSettings();

    await pressButton('Sign out');

    expect(await screen.findByText('1 unsent email will be deleted.')).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  async function confirmOnce() {
    const context = await renderSettings();
    await pressButton('Delete account');
    await pressButton('Continue');
    return context;
  }

  it('deletes nothing after only one confirmation', async () => {
    const { api } = await confirmOnce();

    await pressButton('Cancel');

    expect(api.getRequests('DELETE /me')).toEqual([]);
  });

  it('deletes the account and signs out after the second confirmation', async () => {
    const { api, device } = await confirmOnce();

    await pressButton('Delete forever');

    await waitFor(() => expect(device.secureStorage.items.size).toBe(0));
    expect(api.getRequests('DELETE /me')).toHaveLength(1);
  });

  it('stays signed in when the deletion fails', async () => {
    const { api, device } = await confirmOnce();
    api.isReachable = false;

    await pressButton('Delete forever');

    await screen.findByText(/Can’t reach Dunlin/);
    expect(device.secureStorage.items.size).toBe(1);
  });
});

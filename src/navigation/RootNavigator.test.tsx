import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { FakeEventSocket } from '@test/apiServer/eventSocket';
import { buildThread, buildUser } from '@test/builders';
import { pressButton, selectOption } from '@test/controls';
import { emitServerEvent } from '@test/events';
import { createFakeDevice } from '@test/fakeDevice';
import { getCurrentRoute, renderInApp } from '@test/render';

import { RootNavigator } from './RootNavigator';

async function renderInbox() {
  const context = await renderInApp(<RootNavigator />);
  await screen.findByText('Revised scope');
  return context;
}

// The navigators' transitions run on timers.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('onboarding', () => {
  test('leads through its pages to sign-in', async () => {
    await renderInApp(<RootNavigator />, { isSignedIn: false });

    await pressButton('Next');
    await pressButton('Next');
    await pressButton('Get started');

    expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
  });

  test('stays skipped after a restart', async () => {
    await renderInApp(<RootNavigator />, { isSignedIn: false });
    await pressButton('Skip');
    await screen.unmountAsync();

    await renderInApp(<RootNavigator />, { isSignedIn: false });

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  });
});

describe('a session', () => {
  test('starts on the Inbox when a mailbox is connected', async () => {
    await renderInbox();

    expect(getCurrentRoute().name).toBe('Inbox');
  });

  test('starts on Accounts when no mailbox is connected', async () => {
    await renderInApp(<RootNavigator />, { data: { mailboxes: [] } });

    await waitFor(() => expect(getCurrentRoute().name).toBe('Accounts'));
  });

  test('returns from Archive when the selected Inbox tab is pressed', async () => {
    await renderInbox();
    await pressButton(/^Views and filters/);
    await selectOption('Archive');
    await screen.findByText('No conversations here');

    await fireEventAsync.press(screen.getByRole('tab', { name: 'Inbox' }));

    expect(await screen.findByText('Revised scope')).toBeOnTheScreen();
  });

  test('opens the thread whose link launched the app', async () => {
    const threadId = '0b8f6d1e-6c1f-4f0a-9a53-2f1f6f3c9d10';
    const device = createFakeDevice();
    device.links.setInitialUrl(`dunlin://threads/${threadId}`);

    await renderInApp(<RootNavigator />, {
      device,
      data: { threads: [buildThread({ id: threadId })] },
    });

    await waitFor(() =>
      expect(getCurrentRoute()).toEqual({ name: 'Thread', params: { threadId } }),
    );
  });

  test('mirrors the layout when the account changes to Arabic', async () => {
    const { api } = await renderInbox();

    api.data.user = buildUser({ locale: 'ar' });
    await emitServerEvent({ type: 'userChanged' });

    await waitFor(() => expect(screen.getByTestId('window')).toHaveStyle({ direction: 'rtl' }));
  });

  test('replaces its WebSocket on return from the background', async () => {
    await renderInbox();

    await act(async () => {
      focusManager.setFocused(false);
      focusManager.setFocused(true);
    });

    expect(FakeEventSocket.instances.map((socket) => socket.isClosed)).toEqual([true, false]);
  });

  test('shows the cached inbox with Retry when the server is unreachable at startup', async () => {
    const { api, device } = await renderInbox();
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('queryCache')).toContain('Revised scope'),
    );
    await screen.unmountAsync();

    api.isReachable = false;
    await renderInApp(<RootNavigator />, { api, device });
    await act(async () => FakeEventSocket.getLatest().close(1006));

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByText('Revised scope')).toBeOnTheScreen();
  });
});

describe('a 401', () => {
  async function rejectSession() {
    const context = await renderInbox();
    context.api.failRoute('GET /me', 'unauthorized', { status: 401 });
    await emitServerEvent({ type: 'userChanged' });
    await screen.findByLabelText('Email address');
    return context;
  }

  test('returns to sign-in with the reason', async () => {
    await rejectSession();

    expect(screen.getByText(/You’ve been signed out/)).toBeOnTheScreen();
  });

  test('deletes the token', async () => {
    const { device } = await rejectSession();

    expect(device.secureStorage.items.size).toBe(0);
  });

  test('clears the delivered notifications', async () => {
    const { device } = await rejectSession();

    expect(device.pushGateway.unregister).toHaveBeenCalledTimes(1);
  });

  test('clears the cached mail', async () => {
    const { queryClient, device } = await rejectSession();

    expect(queryClient.getQueryCache().getAll()).toEqual([]);
    await waitFor(() => expect(device.fileStore.files.size).toBe(0));
  });
});

import { screen, waitFor } from '@testing-library/react-native';

import { THREAD_ID } from '@test/builders';
import { createFakeDevice } from '@test/fakeDevice';
import { getCurrentRoute, renderInApp } from '@test/render';

import { RootNavigator } from './RootNavigator';

// The navigators' transitions run on timers.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a tapped notification launches the app on its thread', async () => {
  const device = createFakeDevice();
  const target = { id: 'notification', kind: 'assigned', threadId: THREAD_ID } as const;
  device.pushGateway.fireEvent({ action: 'opened', target });

  await renderInApp(<RootNavigator />, { device });

  await screen.findByRole('button', { name: 'Forward' });
  await waitFor(() => expect(getCurrentRoute().params).toMatchObject({ threadId: THREAD_ID }));
});

test('shared text launches the app in the Composer', async () => {
  const device = createFakeDevice();
  device.shareIntake.shareItem({ files: [], text: 'A note from another app' });

  await renderInApp(<RootNavigator />, { device });

  expect(await screen.findByDisplayValue('A note from another app')).toBeOnTheScreen();
});

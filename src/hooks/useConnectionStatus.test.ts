import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { renderAppHook } from '@test/render';

import { useConnectionStatus } from './useConnectionStatus';

test('notices on resume that the network returned in the background', async () => {
  const { result, device } = await renderAppHook(useConnectionStatus);
  const { connectivity } = device;
  await act(async () => connectivity.setState('offline'));
  expect(result.current).toBe('offline');
  connectivity.refresh = async () => connectivity.setState('online');

  await act(async () => {
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'));
  });

  expect(result.current).toBe('online');
});

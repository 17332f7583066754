import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';

import { createExpoConnectivity } from './expoConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test('checks reachability against the API server on both platforms', () => {
  createExpoConnectivity('https://api.example');

  expect(configure).toHaveBeenLastCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.example/healthz',
      useNativeReachability: false,
    }),
  );
});

test.each([
  ['online', { isConnected: true, isInternetReachable: true }],
  ['online', { isConnected: null, isInternetReachable: null }],
  ['unreachable', { isConnected: true, isInternetReachable: false }],
  ['offline', { isConnected: false, isInternetReachable: false }],
])('reports %s for %j', (expected, state) => {
  const listener = jest.fn();
  createExpoConnectivity('https://api.example').subscribe(listener);

  jest.mocked(addEventListener).mock.lastCall?.[0](state as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});

import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';

import { createExpoConnectivity } from './expoConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test('disables the reachability requests of NetInfo', () => {
  createExpoConnectivity();

  expect(jest.mocked(configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test.each([
  ['online', { isConnected: null, isInternetReachable: null }],
  ['online', { isConnected: true, isInternetReachable: false }],
  ['offline', { isConnected: false, isInternetReachable: false }],
])('reports %s for %j', (expected, state) => {
  const listener = jest.fn();
  createExpoConnectivity().subscribe(listener);

  jest.mocked(addEventListener).mock.lastCall?.[0](state as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});

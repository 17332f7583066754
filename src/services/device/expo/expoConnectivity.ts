import {
  addEventListener,
  configure,
  refresh,
  type NetInfoState,
} from '@react-native-community/netinfo';

import type { ConnectionState, Connectivity } from '../connectivity';

export function createExpoConnectivity(apiUrl: string): Connectivity {
  // The default check asks Google, which says nothing about a server on a private network.
  configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
    useNativeReachability: false,
  });

  return {
    subscribe: (listener) => addEventListener((state) => listener(toConnectionState(state))),
    async refresh() {
      await refresh();
    },
  };
}

/** NetInfo reports null until it has checked. That counts as online, so no request waits for it. */
function toConnectionState({ isConnected, isInternetReachable }: NetInfoState): ConnectionState {
  if (isConnected === false) return 'offline';
  return isInternetReachable === false ? 'unreachable' : 'online';
}

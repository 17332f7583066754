import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

import type { Connectivity } from '../connectivity';

export function createExpoConnectivity(): Connectivity {
  // NetInfo would otherwise poll Google for `isInternetReachable`, which the app does not read.
  configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null until it is known. That counts as online, so no request waits for it.
    subscribe: (listener) =>
      addEventListener(({ isConnected }) => listener(isConnected === false ? 'offline' : 'online')),

    async refresh() {
      await refresh();
    },
  };
}

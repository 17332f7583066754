import { useSyncExternalStore } from 'react';

import { useIsOnline } from '@/contexts/QueryProvider';
import {
  isServerReachable,
  subscribeToServerReachability,
} from '@/services/api/core/serverReachability';

type ConnectionStatus = 'online' | 'offline' | 'serverUnreachable';

export function useConnectionStatus(): ConnectionStatus {
  const isOnline = useIsOnline();
  const isReachable = useSyncExternalStore(subscribeToServerReachability, isServerReachable);

  if (!isOnline) return 'offline';
  return isReachable ? 'online' : 'serverUnreachable';
}

/** Reports whether requests reach the server. `useIsOnline` reports only the device's network. */
export function useIsConnected(): boolean {
  return useConnectionStatus() === 'online';
}

import { useSyncExternalStore } from 'react';

import { useIsOnline } from '@/contexts/QueryProvider';
import {
  isServerReachable,
  subscribeToServerReachability,
} from '@/services/api/core/serverReachability';

export type ConnectionStatus = 'online' | 'offline' | 'serverUnreachable';

export function useConnectionStatus(): ConnectionStatus {
  const isOnline = useIsOnline();
  const isReachable = useSyncExternalStore(subscribeToServerReachability, isServerReachable);

  if (!isOnline) return 'offline';
  return isReachable ? 'online' : 'serverUnreachable';
}

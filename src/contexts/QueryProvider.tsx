import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useMemo, useSyncExternalStore, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';

import { createPersistOptions } from '@/services/query/persistence';

import { useDevice } from './DeviceContext';

/** Provides the query cache, restores it from storage and ties it to the network and app state. */
export function QueryProvider({
  queryClient,
  children,
}: PropsWithChildren<{ queryClient: QueryClient }>) {
  const { connectivity } = useDevice();
  const persistOptions = useMemo(() => createPersistOptions(queryClient), [queryClient]);

  useEffect(
    () => connectivity.subscribe((state) => onlineManager.setOnline(state !== 'offline')),
    [connectivity],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state !== 'background');
      // iOS reports no network change that happened while the app was in the background.
      if (state === 'active') void connectivity.refresh();
    });
    return () => subscription.remove();
  }, [connectivity]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}

/** Reports whether the device has a network. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

import type { QueryClient } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { DeviceProvider } from '@/contexts/DeviceContext';
import { IncomingShareProvider } from '@/contexts/IncomingShareContext';
import { PreferencesProvider } from '@/contexts/PreferencesContext';
import { QueryProvider } from '@/contexts/QueryProvider';
import { SessionProvider } from '@/contexts/SessionContext';
import type { DeviceServices } from '@/services/device';

import { AppFrame } from './AppFrame';

interface AppProvidersProps extends PropsWithChildren {
  device: DeviceServices;
  queryClient: QueryClient;
}

/** The providers that stay mounted whether or not a user is signed in. */
export function AppProviders({ device, queryClient, children }: AppProvidersProps) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <DeviceProvider device={device}>
          <QueryProvider queryClient={queryClient}>
            <PreferencesProvider>
              <SessionProvider>
                <AppFrame>
                  <IncomingShareProvider>
                    <ErrorBoundary>{children}</ErrorBoundary>
                  </IncomingShareProvider>
                </AppFrame>
              </SessionProvider>
            </PreferencesProvider>
          </QueryProvider>
        </DeviceProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

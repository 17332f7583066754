import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useLayoutEffect, useState, type ComponentType, type PropsWithChildren } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { fontAssets } from '@/design-system';
import { AppProviders } from '@/navigation/AppProviders';
import { RootNavigator } from '@/navigation/RootNavigator';
import { setApiBaseUrl } from '@/services/api/core/client';
import type { DeviceServices } from '@/services/device';
import { createQueryClient } from '@/services/query/queryClient';

// AppFrame hides the splash screen once the fonts and the stored state are loaded.
void preventAutoHideAsync();

interface AppProps {
  apiUrl: string;
  device: DeviceServices;
  /** Supplies the screen's safe-area insets. */
  InsetsProvider?: ComponentType<PropsWithChildren>;
}

export function App({ apiUrl, device, InsetsProvider = SafeAreaProvider }: AppProps) {
  const [queryClient] = useState(createQueryClient);
  const [hasFonts, fontError] = useFonts(fontAssets);

  useLayoutEffect(() => setApiBaseUrl(apiUrl), [apiUrl]);

  if (!hasFonts && !fontError) return null;
  return (
    <InsetsProvider>
      <AppProviders device={device} queryClient={queryClient}>
        <RootNavigator />
      </AppProviders>
    </InsetsProvider>
  );
}

import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '../App';

/** The dev API listens on Metro's host, on the port below Metro's. */
function getApiUrl(metroHost: string): string {
  const { hostname, port } = new URL(`http://${metroHost}`);
  return `http://${hostname}:${Number(port) - 1}`;
}

// Each set of capabilities is required only where it runs: the other one fails at import.

function createPreviewApp() {
  const { PreviewFrame } =
    require('./preview/PreviewFrame') as typeof import('./preview/PreviewFrame');
  const { createBrowserDeviceServices } = require('./standIns') as typeof import('./standIns');
  // The OAuth popup ends on this path, which its opener reads before closing it.
  if (location.pathname === '/oauth') return null;
  const apiUrl = getApiUrl(location.host);
  return (
    <App apiUrl={apiUrl} device={createBrowserDeviceServices()} InsetsProvider={PreviewFrame} />
  );
}

function createPhoneApp() {
  const { createExpoDeviceServices } =
    require('@/services/device/expo') as typeof import('@/services/device/expo');
  const apiUrl = getApiUrl(Constants.expoConfig?.hostUri ?? 'localhost:8081');
  return <App apiUrl={apiUrl} device={createExpoDeviceServices()} />;
}

const app = Platform.OS === 'web' ? createPreviewApp() : createPhoneApp();

registerRootComponent(() => app);

import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import type { Browser } from '../browser';

const OAUTH_REDIRECT_URL = 'dunlin://oauth';

export const expoBrowser: Browser = {
  async openAuthSession(url) {
    const result = await openAuthSessionAsync(url, OAUTH_REDIRECT_URL);
    return result.type === 'success' ? result.url : undefined;
  },
  async openLink(url) {
    await openBrowserAsync(url);
  },
  openAppSettings: () => Linking.openSettings(),
};

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import english from './src/i18n/locales/en.json';

const APP_ID = process.env.APP_ID ?? 'app.dunlin.mail';
const LOCALES_DIRECTORY = path.join(__dirname, 'src/i18n/locales');
const MAX_SHARED_FILE_COUNT = 20;

/** Builds each locale's InfoPlist.strings from the `permissions` keys of its translation file. */
function readPermissionTranslations(): ExpoConfig['locales'] {
  const fileNames = readdirSync(LOCALES_DIRECTORY).filter((name) => name.endsWith('.json'));
  const entries = fileNames.map((fileName) => {
    const content = readFileSync(path.join(LOCALES_DIRECTORY, fileName), 'utf8');
    const { permissions } = JSON.parse(content) as typeof english;
    const ios = {
      NSCameraUsageDescription: permissions.camera,
      NSPhotoLibraryUsageDescription: permissions.photos,
    };
    return [path.basename(fileName, '.json'), { ios }] as const;
  });
  return Object.fromEntries(entries);
}

const config: ExpoConfig = {
  name: 'Dunlin',
  slug: 'dunlin',
  version: '1.0.0',
  // Expo and the share extension build their own links from the first scheme.
  scheme: ['dunlin', 'mailto'],
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: readPermissionTranslations(),
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Local networking lets a development build reach Metro.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // A restored backup would hold cached mail, and an outbox that another phone has sent since.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#E6F3FF' },
    // Libraries declare these, but Dunlin draws over no app and schedules nothing across a reboot.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
  },
  plugins: [
    'expo-font',
    'expo-web-browser',
    // The app mirrors itself, so that a change of language needs no restart.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#161616' },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: english.permissions.camera,
        photosPermission: english.permissions.photos,
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: '#0066CC', defaultChannel: 'mail' },
    ],
    [
      'expo-share-intent',
      {
        // Also names an Xcode target, so it must differ from the app's name.
        iosShareExtensionName: 'Dunlin Mail',
        iosActivationRules: {
          NSExtensionActivationSupportsText: true,
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          NSExtensionActivationSupportsWebPageWithMaxCount: 1,
          NSExtensionActivationSupportsImageWithMaxCount: MAX_SHARED_FILE_COUNT,
          NSExtensionActivationSupportsMovieWithMaxCount: MAX_SHARED_FILE_COUNT,
          NSExtensionActivationSupportsFileWithMaxCount: MAX_SHARED_FILE_COUNT,
        },
        androidIntentFilters: ['*/*'],
        androidMultiIntentFilters: ['*/*'],
      },
    ],
  ],
};

export default config;

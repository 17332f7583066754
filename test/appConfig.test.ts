import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import easConfig from '../eas.json';

interface IntrospectedConfig extends ExpoConfig {
  _internal: {
    modResults: { ios: { infoPlist: InfoPlist }; android: { manifest: AndroidManifest } };
  };
}

// The config after each plugin has run, as a native build would get it.
const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: path.resolve(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  }),
) as IntrospectedConfig;

const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

function listFilterData(action: string) {
  const filters = manifest.application?.[0]?.activity?.[0]?.['intent-filter'] ?? [];
  return filters
    .filter((filter) => filter.action?.[0]?.$['android:name'] === `android.intent.action.${action}`)
    .flatMap((filter) => filter.data?.map((data) => data.$) ?? []);
}

describe('iOS', () => {
  test('has a share extension in the app’s group', () => {
    const entitlements = {
      'com.apple.security.application-groups': [`group.${config.ios?.bundleIdentifier}`],
    };

    expect(config.extra).toMatchObject({
      eas: { build: { experimental: { ios: { appExtensions: [{ entitlements }] } } } },
    });
  });

  test.each(['Text', 'WebURLWithMaxCount', 'ImageWithMaxCount', 'FileWithMaxCount'])(
    'activates the share extension for %s',
    (rule) => {
      const plugin = config.plugins?.find(([name]) => name === 'expo-share-intent');

      expect(plugin?.[1]).toHaveProperty(`iosActivationRules.NSExtensionActivationSupports${rule}`);
    },
  );

  test('explains camera and photo access', () => {
    expect(infoPlist.NSCameraUsageDescription).toContain('attach to an email');
    expect(infoPlist.NSPhotoLibraryUsageDescription).toContain('attach to an email');
  });

  test.each(['Microphone', 'FaceID'])('does not ask for %s access', (name) => {
    expect(infoPlist).not.toHaveProperty(`NS${name}UsageDescription`);
  });

  test('refuses unencrypted connections', () => {
    expect(infoPlist.NSAppTransportSecurity).toMatchObject({ NSAllowsArbitraryLoads: false });
  });
});

describe('Android', () => {
  test.each(['SEND', 'SEND_MULTIPLE'])('accepts %s of any type', (action) => {
    expect(listFilterData(action)).toEqual([{ 'android:mimeType': '*/*' }]);
  });

  test.each(['dunlin', 'mailto'])('opens %s links', (scheme) => {
    expect(listFilterData('VIEW')).toContainEqual({ 'android:scheme': scheme });
  });

  test.each(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])('removes the %s permission', (name) => {
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
    });
  });
});

test('EAS has a development, a preview and a production profile', () => {
  expect(Object.keys(easConfig.build)).toEqual(['development', 'preview', 'production']);
});

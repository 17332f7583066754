import { addEventListener, getInitialURL } from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import { Platform } from 'react-native';

import { expoShareIntake } from './expoShareIntake';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  getInitialURL: jest.fn(),
  createURL: () => 'dunlin://',
}));
jest.mock('expo-share-intent', () => ({
  ...jest.requireActual<object>('expo-share-intent'),
  ShareIntentModule: {
    addListener: jest.fn(),
    clearShareIntent: jest.fn(),
    getShareIntent: jest.fn(),
  },
}));

const EXTENSION_LINK = 'dunlin://dataUrl=dunlinShareKey#media';
const nativeModule = jest.mocked(ShareIntentModule as NonNullable<typeof ShareIntentModule>);
const listener = { onShare: jest.fn(), onError: jest.fn() };

async function launchApp(platform: 'ios' | 'android', initialUrl: string | null = null) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(getInitialURL).mockResolvedValue(initialUrl);
  expoShareIntake.subscribe(listener);
  await getInitialURL();
}

/** iOS emits JSON text, and Android an object. */
function emitNativeShare(payload: object) {
  const value = Platform.OS === 'ios' ? JSON.stringify(payload) : payload;
  const call = nativeModule.addListener.mock.calls.find(([name]) => name === 'onChange');
  (call?.[1] as (event: { value: unknown }) => void)({ value });
}

describe('on iOS', () => {
  test('reads the item that launched the app', async () => {
    await launchApp('ios', EXTENSION_LINK);

    expect(nativeModule.getShareIntent.mock.calls).toEqual([[EXTENSION_LINK]]);
  });

  test('ignores a link that is not from the share extension', async () => {
    await launchApp('ios', 'dunlin://sign-in');

    expect(nativeModule.getShareIntent).not.toHaveBeenCalled();
  });

  test('reads an item shared while the app runs', async () => {
    await launchApp('ios');

    jest.mocked(addEventListener).mock.lastCall?.[1]({ url: EXTENSION_LINK });

    expect(nativeModule.getShareIntent.mock.calls).toEqual([[EXTENSION_LINK]]);
  });

  test('delivers a page as its link and title', async () => {
    await launchApp('ios');

    emitNativeShare({ weburls: [{ url: 'https://birds.example', meta: '{"title":"Waders"}' }] });

    expect(listener.onShare).toHaveBeenCalledWith({
      files: [],
      text: 'https://birds.example',
      title: 'Waders',
    });
  });

  test('clears a delivered item', async () => {
    await launchApp('ios');

    emitNativeShare({ text: 'Hello' });

    expect(nativeModule.clearShareIntent).toHaveBeenCalledWith('dunlinShareKey');
  });
});

describe('on Android', () => {
  beforeEach(() => launchApp('android'));

  test('asks for the intent that launched the app', () => {
    expect(nativeModule.getShareIntent).toHaveBeenCalledTimes(1);
  });

  test('delivers a file with a valid URI, whatever its name', () => {
    const file = { fileName: '#1 50%.pdf', mimeType: 'application/pdf', fileSize: '12' };

    emitNativeShare({ files: [{ ...file, contentUri: 'content://1', filePath: '/c/#1 50%.pdf' }] });

    expect(listener.onShare).toHaveBeenCalledWith({
      files: [
        {
          uri: 'file:///c/%231%2050%25.pdf',
          name: '#1 50%.pdf',
          mime: 'application/pdf',
          size: 12,
        },
      ],
    });
  });

  test('reports an empty share as an error', () => {
    emitNativeShare({ text: null, type: 'text' });

    expect(listener.onError).toHaveBeenCalledTimes(1);
  });
});

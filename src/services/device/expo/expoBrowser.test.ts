import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { expoBrowser } from './expoBrowser';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(),
  WebBrowserResultType: { CANCEL: 'cancel', DISMISS: 'dismiss' },
}));

const CONSENT_URL = 'https://provider.example/consent';

test('returns the redirect to the app', async () => {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (_url, redirectUrl) => ({
    type: 'success',
    url: `${redirectUrl}?code=1`,
  }));

  expect(await expoBrowser.openAuthSession(CONSENT_URL)).toBe('dunlin://oauth?code=1');
});

test.each([WebBrowserResultType.CANCEL, WebBrowserResultType.DISMISS])(
  'returns no redirect after %s',
  async (type) => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type });

    expect(await expoBrowser.openAuthSession(CONSENT_URL)).toBeUndefined();
  },
);

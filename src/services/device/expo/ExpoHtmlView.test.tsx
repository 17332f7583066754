import { fireEvent, render, screen } from '@testing-library/react-native';

import { ExpoHtmlView } from './ExpoHtmlView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const onLinkPress = jest.fn();
const getWebView = () => screen.getByLabelText('Email');

beforeEach(() => {
  onLinkPress.mockClear();
  render(<ExpoHtmlView html="<p>Hi</p>" accessibilityLabel="Email" onLinkPress={onLinkPress} />);
});

test('loads its own document', () => {
  expect(fireEvent(getWebView(), 'shouldStartLoadWithRequest', { url: 'about:blank' })).toBe(true);
});

test.each(['https://shop.example/offer', 'mailto:priya@example.org'])(
  'reports %s instead of loading it',
  (url) => {
    expect(fireEvent(getWebView(), 'shouldStartLoadWithRequest', { url })).toBe(false);
    expect(onLinkPress).toHaveBeenCalledWith(url);
  },
);

test.each(['file:///documents', 'intent://scan', 'dunlin://sign-in'])('ignores %s', (url) => {
  expect(fireEvent(getWebView(), 'shouldStartLoadWithRequest', { url })).toBe(false);
  expect(onLinkPress).not.toHaveBeenCalled();
});

test('reports a link that targets a new window', () => {
  fireEvent(getWebView(), 'openWindow', { nativeEvent: { targetUrl: 'https://shop.example' } });

  expect(onLinkPress).toHaveBeenCalledWith('https://shop.example');
});

test('returns to the email when Android has let a navigation through', () => {
  const navigatedWebView = getWebView();

  fireEvent(navigatedWebView, 'navigationStateChange', { url: 'https://shop.example' });

  expect(navigatedWebView).not.toBeOnTheScreen();
});

test.each([
  ['640', 640],
  ['1e12', 50_000],
  ['-5', 24],
  ['tall', 24],
])('turns the reported height %s into %d', (data, height) => {
  fireEvent(getWebView(), 'message', { nativeEvent: { data } });

  expect(screen.root).toHaveStyle({ height });
});

test('gives the email no origin, cache or third-party cookies', () => {
  expect(getWebView()).toHaveProp('source', { html: '<p>Hi</p>' });
  expect(getWebView()).toHaveProp('cacheEnabled', false);
  expect(getWebView()).toHaveProp('thirdPartyCookiesEnabled', false);
});

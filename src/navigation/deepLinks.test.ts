import { parseDeepLink } from './deepLinks';

test('decodes the address and code of a magic link', () => {
  expect(parseDeepLink('dunlin://sign-in?email=mara%2Bwork%40example.com&code=012345')).toEqual({
    kind: 'signIn',
    email: 'mara+work@example.com',
    code: '012345',
  });
});

test.each([
  'dunlin://sign-in?email=mara@example.com',
  'dunlin://threads/../me',
  'dunlin://oauth?state=1&code=2',
  'dunlin://dataUrl=dunlinShareKey#media',
  'mailto:mara@example.com',
])('ignores %s', (url) => {
  expect(parseDeepLink(url)).toBeUndefined();
});

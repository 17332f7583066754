import { API_URL, startApiServer } from '@test/apiServer';

import { getCurrentUser } from '../endpoints/user';
import { parseErrorResponse } from './apiError';
import { requireHttpsApiUrl } from './apiUrl';
import { buildApiUrl, setApiCredentials } from './client';
import { isServerReachable, setServerReachable } from './serverReachability';

describe('sendRequest', () => {
  test('sends the session token as a bearer header', async () => {
    const api = startApiServer();
    setApiCredentials({ token: 'secret', onUnauthorized: jest.fn() });

    await getCurrentUser();

    expect(api.requests[0]?.authorization).toBe('Bearer secret');
  });

  test('rejects with the code and fields of an error response', async () => {
    startApiServer().failRoute('GET /me', 'invalidRequest', { fields: { email: 'required' } });

    await expect(getCurrentUser()).rejects.toMatchObject({
      code: 'invalidRequest',
      status: 400,
      fields: { email: 'required' },
    });
  });

  test('reports a 401 to the session that sent the request', async () => {
    const onUnauthorized = jest.fn();
    startApiServer().failRoute('GET /me', 'unauthorized', { status: 401 });
    setApiCredentials({ token: 'secret', onUnauthorized });

    await expect(getCurrentUser()).rejects.toThrow();

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  test('does not report a late 401 to the next session', async () => {
    const onUnauthorized = jest.fn();
    startApiServer().failRoute('GET /me', 'unauthorized', { status: 401 });
    setApiCredentials({ token: 'previous', onUnauthorized });
    const request = getCurrentUser();

    setApiCredentials({ token: 'next', onUnauthorized });
    await expect(request).rejects.toThrow();

    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  test('marks the server unreachable when no response arrives', async () => {
    startApiServer().isReachable = false;

    await expect(getCurrentUser()).rejects.toMatchObject({ code: 'network' });

    expect(isServerReachable()).toBe(false);
  });

  test('marks the server reachable when it answers with an error', async () => {
    startApiServer().failRoute('GET /me', 'aiUnavailable', { status: 503 });
    setServerReachable(false);

    await expect(getCurrentUser()).rejects.toThrow();

    expect(isServerReachable()).toBe(true);
  });
});

test("treats a proxy's error page as no answer from the server", () => {
  expect(parseErrorResponse(502, '<h1>Bad Gateway</h1>').code).toBe('network');
});

test('escapes the query of a built URL', () => {
  expect(buildApiUrl('/files', { name: 'a&b#.pdf' })).toBe(`${API_URL}/files?name=a%26b%23.pdf`);
});

describe('requireHttpsApiUrl', () => {
  test('removes spaces and the trailing slash', () => {
    expect(requireHttpsApiUrl(' https://api.example/ ')).toBe('https://api.example');
  });

  test.each([undefined, '', 'http://api.example', 'api.example', 'https://'])(
    'refuses %p',
    (value) => {
      expect(() => requireHttpsApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL');
    },
  );
});

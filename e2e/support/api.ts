import { API_URL } from './environment';

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Sends a string `body` as a raw email, and any other as JSON. Throws on an error status. */
export async function callApi<Result = void>(
  method: HttpMethod,
  path: string,
  body?: object | string,
  token?: string,
): Promise<Result> {
  const isEmail = typeof body === 'string';
  const response = await fetch(API_URL + path, {
    method,
    body: isEmail ? body : JSON.stringify(body),
    headers: {
      'Content-Type': isEmail ? 'message/rfc822' : 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return (text ? JSON.parse(text) : undefined) as Result;
}

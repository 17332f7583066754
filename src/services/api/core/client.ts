import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';

import { ApiError, isConnectionError, parseErrorResponse } from './apiError';
import { setServerReachable } from './serverReachability';

// Connection tests and model calls keep a request open for tens of seconds.
const WRITE_TIMEOUT_MS = 90_000;
const READ_TIMEOUT_MS = 20_000;

interface ApiCredentials {
  token: string;
  /** Called when the server rejects `token`. */
  onUnauthorized: () => void;
}

export const httpClient = create();

let credentials: ApiCredentials | null = null;

export function setApiBaseUrl(baseUrl: string): void {
  httpClient.defaults.baseURL = baseUrl;
}

export function setApiCredentials(value: ApiCredentials | null): void {
  credentials = value;
}

/** Builds an absolute URL for transports other than axios: file transfers and the WebSocket. */
export function buildApiUrl(path: string, params?: Record<string, string>): string {
  return httpClient.getUri({ url: path, params });
}

export function getAuthorizationHeaders(): Record<string, string> {
  return credentials ? { Authorization: `Bearer ${credentials.token}` } : {};
}

/** The generated endpoint functions send every request through this function. */
export async function sendRequest<T>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<T> {
  const sentCredentials = credentials;
  try {
    const response = await httpClient.request<T>({
      timeout: config.method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS,
      ...config,
      ...options,
      headers: { ...getAuthorizationHeaders(), ...config.headers, ...options?.headers },
    });
    setServerReachable(true);
    return response.data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const { response, message } = error;
    if (isCancel(error)) throw error;

    const apiError = response
      ? parseErrorResponse(response.status, response.data)
      : new ApiError('network', { message: `${config.method} ${config.url}: ${message}` });
    setServerReachable(!isConnectionError(apiError));
    // A late 401 for a previous session must not end the current one.
    if (apiError.status === 401 && sentCredentials === credentials) credentials?.onUnauthorized();
    throw apiError;
  }
}

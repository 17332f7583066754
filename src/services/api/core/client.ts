import axios, { type AxiosRequestConfig } from 'axios';

export const httpClient = axios.create({ timeout: 30_000 });

/** The generated endpoint functions send every request through this function. */
export async function sendRequest<T>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<T> {
  const response = await httpClient.request<T>({ ...config, ...options });
  return response.data;
}

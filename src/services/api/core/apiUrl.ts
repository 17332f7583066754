/** Returns the configured API address. Throws unless it is HTTPS, since it receives the token. */
export function requireHttpsApiUrl(value: string | undefined): string {
  const apiUrl = value?.trim() ?? '';
  if (!/^https:\/\/[^/\s]+/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, received "${apiUrl}"`);
  }
  return apiUrl.replace(/\/+$/, '');
}

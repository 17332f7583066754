/** Returns the decoded query parameters of a URL with any scheme. */
export function parseQuery(url: string): Partial<Record<string, string>> {
  const query = /\?([^#]*)/.exec(url)?.[1] ?? '';
  return Object.fromEntries(new URLSearchParams(query));
}

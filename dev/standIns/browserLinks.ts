import type { Links } from '@/services/device';
import { createEmitter } from '@/utils/createEmitter';

/** Maps a page of the preview to its deep link: `/sign-in?code=1` is `dunlin://sign-in?code=1`. */
export function toAppUrl({ pathname, search }: Location): string {
  return `dunlin:/${pathname}${search}`;
}

export function createBrowserLinks(): Links & { openUrl: (url: string) => void } {
  const { subscribe, emit } = createEmitter<string>();
  const initialUrl = location.pathname === '/' ? null : toAppUrl(location);
  // A reload stands for a restart, which does not open the link again.
  history.replaceState(null, '', '/');
  return { getInitialUrl: async () => initialUrl, subscribe, openUrl: emit };
}

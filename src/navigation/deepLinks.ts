import { parseQuery } from '@/utils/parseQuery';

export interface SignInLink {
  kind: 'signIn';
  email: string;
  code: string;
}

export type DeepLink = SignInLink | { kind: 'thread'; threadId: string };

const SIGN_IN_LINK = /^dunlin:\/\/sign-in\/?\?/;
const THREAD_LINK = /^dunlin:\/\/threads\/([0-9a-f-]{36})$/i;

/**
 * Returns undefined for any other URL. The Composer handles `mailto:`, the browser sheet the OAuth
 * redirect, and the share intake its own link.
 */
export function parseDeepLink(url: string): DeepLink | undefined {
  if (SIGN_IN_LINK.test(url)) {
    const { email, code } = parseQuery(url);
    return email && code ? { kind: 'signIn', email, code } : undefined;
  }
  const threadId = THREAD_LINK.exec(url)?.[1];
  return threadId ? { kind: 'thread', threadId } : undefined;
}

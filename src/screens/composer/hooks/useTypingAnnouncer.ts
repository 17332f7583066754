import { useRef } from 'react';

import { useIsOnline } from '@/contexts/QueryProvider';
import { TYPING_TIMEOUT_MS } from '@/hooks/useTypingUserIds';
import { announceTyping } from '@/services/api/endpoints/comments';

const ANNOUNCEMENT_INTERVAL_MS = TYPING_TIMEOUT_MS / 2;

/** Returns the function to call on each keystroke. It does nothing without `teamThreadId`. */
export function useTypingAnnouncer(teamThreadId: string | undefined): () => void {
  const isOnline = useIsOnline();
  const lastAnnouncedAt = useRef(0);

  return () => {
    const isDue = Date.now() - lastAnnouncedAt.current >= ANNOUNCEMENT_INTERVAL_MS;
    if (!teamThreadId || !isOnline || !isDue) return;
    lastAnnouncedAt.current = Date.now();
    // The notice is only a hint: the server stops a double answer without it.
    announceTyping(teamThreadId).catch(() => undefined);
  };
}

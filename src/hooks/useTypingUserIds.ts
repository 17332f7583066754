import { useEffect, useState } from 'react';

import { useServerEvent } from '@/contexts/ServerEventsContext';

/** The time without a `typing` event after which a teammate has stopped writing. */
export const TYPING_TIMEOUT_MS = 8_000;

interface TypingState {
  userId: string;
  expiresAt: number;
}

/** The teammates who are writing a reply in the thread. */
export function useTypingUserIds(threadId: string | undefined): string[] {
  const [states, setStates] = useState<TypingState[]>([]);
  const [oldestState] = states;

  useServerEvent('typing', (event) => {
    const { userId } = event;
    if (!userId || event.threadId !== threadId) return;
    const state = { userId, expiresAt: Date.now() + TYPING_TIMEOUT_MS };
    setStates((current) => [...current.filter((other) => other.userId !== userId), state]);
  });

  useEffect(() => {
    if (!oldestState) return;
    const timeoutId = setTimeout(
      () => setStates((current) => current.filter((state) => state !== oldestState)),
      oldestState.expiresAt - Date.now(),
    );
    return () => clearTimeout(timeoutId);
  }, [oldestState]);

  return states.map(({ userId }) => userId);
}

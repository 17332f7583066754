import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { durations } from '@/design-system';
import { useUpdateThread } from '@/hooks/useUpdateThread';
import type { Thread } from '@/services/api/endpoints/api.schemas';

/** Marks the thread read when its newest message is displayed, but not after "Mark as unread". */
export function useMarkRead(thread: Thread, hasMessages: boolean): void {
  const updateThread = useUpdateThread();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isDisplayed = hasMessages && isScreenFocused && isAppActive;

  const markRead = useEffectEvent(() => {
    if (!thread.isRead) updateThread(thread, { isRead: true });
  });

  useEffect(() => {
    if (!isDisplayed) return;
    // The update renders this screen and the lists again, so it waits until the screen has opened.
    const timeoutId = setTimeout(() => markRead(), durations.push);
    return () => clearTimeout(timeoutId);
  }, [isDisplayed, thread.lastMessageId]);
}

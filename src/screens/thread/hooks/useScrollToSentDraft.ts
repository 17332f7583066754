import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { FlatList } from 'react-native';

import { durations } from '@/design-system';
import { useDrafts } from '@/hooks/useDrafts';

/** Returns the ref of a list that scrolls to its end when the user returns from sending a reply. */
export function useScrollToSentDraft(threadId: string) {
  const listRef = useRef<FlatList>(null);
  const sentDraftCount = useDrafts().filter(
    ({ content, state }) => content.threadId === threadId && state !== 'editing',
  ).length;
  const previousCountRef = useRef(sentDraftCount);

  useFocusEffect(
    useCallback(() => {
      const hasNewDraft = sentDraftCount > previousCountRef.current;
      previousCountRef.current = sentDraftCount;
      if (!hasNewDraft) return;

      // By the end of the Composer's closing transition, the draft's card is laid out.
      const timeoutId = setTimeout(() => listRef.current?.scrollToEnd(), durations.pop);
      return () => clearTimeout(timeoutId);
    }, [sentDraftCount]),
  );

  return listRef;
}

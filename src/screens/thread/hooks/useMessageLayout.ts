import { useCallback, useMemo, useState } from 'react';

import type { Message } from '@/services/api/endpoints/api.schemas';

import { getInitialLayout, type MessageLayout } from '../utils/messageLayout';

/** The layout is computed once, from the first messages that load: opening marks them all read. */
export function useMessageLayout(messages: Message[] | undefined) {
  const [layout, setLayout] = useState<MessageLayout>();
  if (messages && !layout) setLayout(getInitialLayout(messages));

  const rows = useMemo(() => {
    if (!messages || !layout) return [];
    return messages
      .filter(({ id }) => !layout.hiddenIds.has(id))
      .map((message) => ({ message, isCollapsed: layout.collapsedIds.has(message.id) }));
  }, [messages, layout]);

  const toggleMessage = useCallback((messageId: string) => {
    setLayout((current) => {
      const collapsedIds = new Set(current?.collapsedIds);
      if (collapsedIds.has(messageId)) collapsedIds.delete(messageId);
      else collapsedIds.add(messageId);
      return current && { ...current, collapsedIds };
    });
  }, []);

  function revealHiddenMessages() {
    setLayout((current) => current && { ...current, hiddenIds: new Set() });
  }

  return { rows, hiddenCount: layout?.hiddenIds.size ?? 0, toggleMessage, revealHiddenMessages };
}

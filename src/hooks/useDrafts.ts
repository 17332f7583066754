import { useMemo, useSyncExternalStore } from 'react';

import { useOutbox } from '@/contexts/OutboxContext';
import type { LocalDraft } from '@/services/outbox';

/** Every draft that has not been delivered yet, newest first. */
export function useDrafts(): LocalDraft[] {
  const outbox = useOutbox();
  const drafts = useSyncExternalStore(outbox.subscribe, outbox.getDrafts);
  return useMemo(
    () => [...drafts].sort((first, second) => second.updatedAt - first.updatedAt),
    [drafts],
  );
}

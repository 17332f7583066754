import { useMemo, useSyncExternalStore } from 'react';

import { useOutbox } from '@/contexts/OutboxContext';
import { useIsConnected } from '@/hooks/useConnectionStatus';

import { getDraftStatus, type DraftStatus } from '../DraftCard/draftStatus';

/** Maps a thread ID to the status of an unsent email in it. */
export function useDraftStatuses(): Map<string, DraftStatus> {
  const outbox = useOutbox();
  const isConnected = useIsConnected();
  // A string compares by value, so saving a draft's text does not render the list again.
  const serializedEntries = useSyncExternalStore(outbox.subscribe, () =>
    JSON.stringify(
      outbox
        .getDrafts()
        .map((draft) => [draft.content.threadId, getDraftStatus(draft, isConnected)]),
    ),
  );
  return useMemo(
    () => new Map(JSON.parse(serializedEntries) as [string, DraftStatus][]),
    [serializedEntries],
  );
}

import { useCallback, useState } from 'react';

import { triggerHaptic, useBackHandler } from '@/design-system';
import type { Thread } from '@/services/api/endpoints/api.schemas';

const NO_IDS: ReadonlySet<string> = new Set();

export type ThreadSelection = ReturnType<typeof useThreadSelection>;

/** A thread that leaves `threads` also leaves the selection. */
export function useThreadSelection(threads: Thread[] = []) {
  const [selectedIds, setSelectedIds] = useState(NO_IDS);
  const selectedThreads = threads.filter(({ id }) => selectedIds.has(id));
  const isSelecting = selectedThreads.length > 0;

  const selectThreads = (selection: Thread[]) =>
    setSelectedIds(new Set(selection.map(({ id }) => id)));
  const clearSelection = useCallback(() => setSelectedIds(NO_IDS), []);
  const toggleThread = useCallback(({ id }: Thread) => {
    triggerHaptic('light');
    setSelectedIds((current) => {
      const next = new Set(current);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }, []);

  if (selectedThreads.length < selectedIds.size) selectThreads(selectedThreads);
  useBackHandler(isSelecting, clearSelection);

  return {
    isSelecting,
    selectedIds,
    selectedThreads,
    toggleThread,
    clearSelection,
    selectAllThreads: () => selectThreads(threads),
  };
}

import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { triggerHaptic, useBackHandler } from '@/design-system';
import type { Thread } from '@/services/api/endpoints/api.schemas';

export type ThreadSelection = ReturnType<typeof useThreadSelection>;

/** A thread that leaves `threads` also leaves the selection. */
export function useThreadSelection(threads: Thread[] = []) {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const selectedThreads = threads.filter(({ id }) => selectedIds.has(id));
  const isSelecting = selectedThreads.length > 0;

  const selectThreads = (selection: Thread[]) =>
    setSelectedIds(new Set(selection.map(({ id }) => id)));
  const clearSelection = useCallback(() => setSelectedIds(new Set()), []);
  const toggleThread = useCallback(({ id }: Thread) => {
    triggerHaptic('light');
    setSelectedIds((current) => {
      const next = new Set(current);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }, []);

  if (selectedThreads.length < selectedIds.size) selectThreads(selectedThreads);
  useBackHandler(useIsFocused() && isSelecting, clearSelection);

  return {
    isSelecting,
    selectedIds,
    selectedThreads,
    toggleThread,
    clearSelection,
    selectAllThreads: () => selectThreads(threads),
  };
}

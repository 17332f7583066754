import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/design-system';
import type { Thread, ThreadUpdate } from '@/services/api/endpoints/api.schemas';
import { applyThreadUpdate } from '@/services/threads/threadMutation';

import { useUpdateThread } from './useUpdateThread';

interface UndoableUpdate {
  threads: Thread[];
  update: ThreadUpdate;
  /** Receives a thread in its state before `update`. */
  getInverseUpdate: (thread: Thread) => ThreadUpdate;
  message: string;
}

/** Returns the function that updates threads and shows a toast with Undo. */
export function useUndoableUpdate(): (undoableUpdate: UndoableUpdate) => void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const updateThread = useUpdateThread();

  return useCallback(
    ({ threads, update, getInverseUpdate, message }) => {
      function undoUpdate() {
        for (const thread of threads) {
          updateThread(applyThreadUpdate(thread, update), getInverseUpdate(thread));
        }
      }

      for (const thread of threads) updateThread(thread, update);
      showToast({ message, action: { label: t('common.undo'), onPress: undoUpdate } });
    },
    [showToast, t, updateThread],
  );
}

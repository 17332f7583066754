import { useQuery } from '@tanstack/react-query';

import { useDevice } from '@/contexts/DeviceContext';
import { getThreadOptions } from '@/services/threads/threadQuery';

/** A thread with its messages. `data` may be the stored copy, also while `error` is set. */
export function useThread(threadId: string | undefined) {
  const { fileStore } = useDevice();
  return useQuery({ ...getThreadOptions(fileStore, threadId ?? ''), enabled: !!threadId });
}

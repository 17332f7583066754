import { queryOptions, type QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '../api/core/apiError';
import type { Mailbox, Thread, ThreadDetail } from '../api/endpoints/api.schemas';
import { getThread } from '../api/endpoints/threads';
import type { FileStore } from '../device';
import { queryKeys } from '../query/queryKeys';
import { deleteStoredThread, isThreadStored, readStoredThread, storeThread } from './threadFiles';

/** The files are only a cache: a full disk or a corrupt file must not fail the query. */
function ignoreFileError(): undefined {
  return undefined;
}

async function restoreThread(queryClient: QueryClient, fileStore: FileStore, threadId: string) {
  const thread = await readStoredThread(fileStore, threadId).catch(ignoreFileError);
  // The files of a removed mailbox are deleted asynchronously and may still exist.
  const mailboxes = queryClient.getQueryData<Mailbox[]>(queryKeys.mailboxes);
  if (!mailboxes?.some(({ id }) => id === thread?.mailboxId)) return;

  queryClient.setQueryData(queryKeys.thread(threadId), thread, { updatedAt: 0 });
}

async function fetchThread(fileStore: FileStore, threadId: string, signal: AbortSignal) {
  try {
    const thread = await getThread(threadId, { signal });
    await storeThread(fileStore, thread).catch(ignoreFileError);
    return thread;
  } catch (error) {
    if (hasErrorCode(error, 'notFound')) {
      await deleteStoredThread(fileStore, threadId).catch(ignoreFileError);
    }
    throw error;
  }
}

/** The query shows the stored copy first, also offline, and replaces it with the server's. */
export function getThreadOptions(fileStore: FileStore, threadId: string) {
  return queryOptions({
    queryKey: queryKeys.thread(threadId),
    networkMode: 'offlineFirst',
    queryFn: async ({ client, queryKey, signal }): Promise<ThreadDetail> => {
      if (!client.getQueryData(queryKey)) await restoreThread(client, fileStore, threadId);
      return fetchThread(fileStore, threadId, signal);
    },
  });
}

/** Downloads and stores the messages of `thread`, unless its newest one is stored. Never rejects. */
export async function prefetchThread(
  queryClient: QueryClient,
  fileStore: FileStore,
  thread: Thread,
): Promise<void> {
  if (await isThreadStored(fileStore, thread).catch(ignoreFileError)) return;
  await queryClient.prefetchQuery({ ...getThreadOptions(fileStore, thread.id), staleTime: 0 });
}

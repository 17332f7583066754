import { QueryClient } from '@tanstack/react-query';

import { startApiServer } from '@test/apiServer';
import { buildMailbox, buildThread, THREAD_ID } from '@test/builders';
import { createFakeDevice } from '@test/fakeDevice';

import { queryKeys } from '../query/queryKeys';
import { isThreadStored, storeThread } from './threadFiles';
import { getThreadOptions, prefetchThread } from './threadQuery';

function createFixture() {
  const api = startApiServer();
  const { fileStore } = createFakeDevice();
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(queryKeys.mailboxes, [buildMailbox()]);
  return { api, fileStore, queryClient, options: getThreadOptions(fileStore, THREAD_ID) };
}

test('prefetching stores the thread', async () => {
  const { fileStore, queryClient } = createFixture();

  await prefetchThread(queryClient, fileStore, buildThread());

  expect(await isThreadStored(fileStore, buildThread())).toBe(true);
});

test('prefetching skips a stored thread', async () => {
  const { api, fileStore, queryClient } = createFixture();
  await storeThread(fileStore, buildThread());

  await prefetchThread(queryClient, fileStore, buildThread());

  expect(api.requests).toEqual([]);
});

test('a full disk does not fail the query', async () => {
  const { fileStore, queryClient, options } = createFixture();
  jest.spyOn(fileStore, 'writeText').mockRejectedValue(new Error('no space left on device'));

  await expect(queryClient.fetchQuery(options)).resolves.toMatchObject({ id: THREAD_ID });
});

test('a thread that the server no longer has loses its stored copy', async () => {
  const { api, fileStore, queryClient, options } = createFixture();
  await storeThread(fileStore, buildThread());
  api.data.threads = [];

  await queryClient.prefetchQuery(options);

  expect(fileStore.files.size).toBe(0);
});

test('the stored copy from a removed mailbox is not restored', async () => {
  const { api, fileStore, queryClient, options } = createFixture();
  await storeThread(fileStore, buildThread({ mailboxId: 'mailbox-removed' }));
  api.isReachable = false;

  await queryClient.prefetchQuery(options);

  expect(queryClient.getQueryData(options.queryKey)).toBeUndefined();
});

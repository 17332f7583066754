import AsyncStorage from '@react-native-async-storage/async-storage';
import { MutationObserver, onlineManager, type QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { startApiServer } from '@test/apiServer';
import { buildThread, buildThreadPages, buildUser, THREAD_ID } from '@test/builders';
import { createTestQueryClient } from '@test/queryClient';

import type { User, UserUpdate } from '../api/endpoints/api.schemas';
import { createPersistOptions } from './persistence';
import { queryKeys } from './queryKeys';
import { UPDATE_USER_MUTATION_KEY } from './userMutation';

const ANDROID_ENTRY_BYTE_LIMIT = 2_000_000;
const INBOX_KEY = queryKeys.threadList({ tab: 'priority' });

/** Saves the cache and restores it into a new client, as a restart does. */
async function restartClient(queryClient: QueryClient): Promise<QueryClient> {
  await persistQueryClientSave({ queryClient, ...createPersistOptions(queryClient) });
  const nextClient = createTestQueryClient();
  await persistQueryClientRestore({ queryClient: nextClient, ...createPersistOptions(nextClient) });
  return nextClient;
}

function createOverfilledClient(): QueryClient {
  const queryClient = createTestQueryClient();
  const pages = buildThreadPages([buildThread({ subject: '件'.repeat(50_000) })]);
  for (let index = 0; index < 40; index++) {
    queryClient.setQueryData(queryKeys.threadList({ mailboxId: `mailbox-${index}` }), pages);
  }
  return queryClient;
}

test('restores the first two pages of a thread list', async () => {
  const queryClient = createTestQueryClient();
  const page = [buildThread()];
  queryClient.setQueryData(INBOX_KEY, buildThreadPages(page, page, page));

  const restoredClient = await restartClient(queryClient);

  expect(restoredClient.getQueryData(INBOX_KEY)).toEqual(buildThreadPages(page, page));
});

test('restores a list whose last refetch failed', async () => {
  const queryClient = createTestQueryClient();
  const pages = buildThreadPages([buildThread()]);
  queryClient.setQueryData(INBOX_KEY, pages);
  const queryFn = () => Promise.reject(new Error('refetch failed'));
  await queryClient.prefetchQuery({ queryKey: INBOX_KEY, queryFn, staleTime: 0 });

  const restoredClient = await restartClient(queryClient);

  expect(restoredClient.getQueryState(INBOX_KEY)).toMatchObject({ status: 'success', data: pages });
});

test('stores neither searches nor thread bodies', async () => {
  const queryClient = createTestQueryClient();
  queryClient.setQueryData(queryKeys.threadList({ query: 'quote' }), buildThreadPages([]));
  queryClient.setQueryData(queryKeys.thread(THREAD_ID), buildThread());

  const restoredClient = await restartClient(queryClient);

  expect(restoredClient.getQueryCache().getAll()).toEqual([]);
});

test("stays below Android's entry limit with three-byte characters", async () => {
  await restartClient(createOverfilledClient());

  const byteCount = Buffer.byteLength((await AsyncStorage.getItem('queryCache')) ?? '');

  expect(byteCount).toBeGreaterThan(ANDROID_ENTRY_BYTE_LIMIT / 2);
  expect(byteCount).toBeLessThan(ANDROID_ENTRY_BYTE_LIMIT);
});

test('keeps the user when the cache is full', async () => {
  const queryClient = createOverfilledClient();
  const user = buildUser({ toneProfile: 'x'.repeat(60_000) });
  queryClient.setQueryData(queryKeys.currentUser, user);

  const restoredClient = await restartClient(queryClient);

  expect(restoredClient.getQueryData(queryKeys.currentUser)).toEqual(user);
});

test('sends a change made offline after a restart', async () => {
  const api = startApiServer();
  const queryClient = createTestQueryClient();
  const options = { mutationKey: UPDATE_USER_MUTATION_KEY };
  onlineManager.setOnline(false);
  void new MutationObserver<User, Error, UserUpdate>(queryClient, options).mutate({ locale: 'de' });
  const restoredClient = await restartClient(queryClient);

  onlineManager.setOnline(true);
  await restoredClient.resumePausedMutations();

  expect(api.getRequestBodies('PATCH /me')).toEqual([{ locale: 'de' }]);
});

test('does not store the password of a connection test in flight', async () => {
  const queryClient = createTestQueryClient();
  const mutationFn = (_settings: { password: string }) => new Promise(() => {});
  void new MutationObserver(queryClient, { mutationFn }).mutate({ password: 'imap-secret' });

  await restartClient(queryClient);

  expect(await AsyncStorage.getItem('queryCache')).not.toContain('imap-secret');
});

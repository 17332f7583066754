import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { ThreadUpdate } from '@/services/api/endpoints/api.schemas';

import { buildThread } from '@test/builders';
import { emitServerEvent } from '@test/events';
import { renderAppHook, type RenderOptions } from '@test/render';
import { useOptimisticThread } from './usePendingThreadChanges';
import { useThreadCounts } from './useThreadCounts';
import { useThreadList } from './useThreadList';
import { useThreadUpdateErrorToast } from './useThreadUpdateErrorToast';
import { useUpdateThread } from './useUpdateThread';

const UPDATE_ROUTE = 'PATCH /threads/:id';
const PRIORITY_TAB = { tab: 'priority' } as const;
const thread = buildThread();

function useThreadState() {
  useThreadUpdateErrorToast();
  return {
    updateThread: useUpdateThread(),
    threads: useThreadList(PRIORITY_TAB).threads,
    unreadCount: useThreadCounts()?.priority,
    detail: useOptimisticThread(thread),
  };
}

async function renderThreadState(options?: RenderOptions) {
  const context = await renderAppHook(useThreadState, options);
  const { result, device } = context;
  await waitFor(() =>
    expect(result.current).toMatchObject({ threads: [{ id: thread.id }], unreadCount: 1 }),
  );
  return {
    ...context,
    sendUpdate: (update: ThreadUpdate) =>
      act(async () => result.current.updateThread(thread, update)),
    setConnection: (state: 'online' | 'offline') =>
      act(async () => device.connectivity.setState(state)),
  };
}

test('lists, counts and the detail show an update before the server answers', async () => {
  const { api, result, sendUpdate } = await renderThreadState();
  api.deferRoute(UPDATE_ROUTE);

  await sendUpdate({ status: 'archived' });

  await waitFor(() =>
    expect(result.current).toMatchObject({
      threads: [],
      unreadCount: 0,
      detail: { status: 'archived' },
    }),
  );
});

test('an update names the last message that the user saw', async () => {
  const { api, sendUpdate } = await renderThreadState();

  await sendUpdate({ status: 'archived' });

  await waitFor(() =>
    expect(api.getRequestBodies(UPDATE_ROUTE)).toEqual([
      { status: 'archived', lastSeenMessageId: thread.lastMessageId },
    ]),
  );
});

test('a refetch does not undo a pending update', async () => {
  const { api, queryClient, result, sendUpdate } = await renderThreadState();
  api.deferRoute(UPDATE_ROUTE);
  await sendUpdate({ status: 'archived' });
  api.data.threads.push(buildThread({ id: 'other' }));

  await act(() => queryClient.refetchQueries());

  await waitFor(() => expect(result.current.threads).toMatchObject([{ id: 'other' }]));
});

test('a pending archive does not hide mail that arrived after it', async () => {
  const { api, queryClient, result, sendUpdate } = await renderThreadState();
  api.deferRoute(UPDATE_ROUTE);
  await sendUpdate({ status: 'archived' });
  api.data.threads = [buildThread({ lastMessageId: 'newer' })];

  await act(() => queryClient.refetchQueries());

  await waitFor(() => expect(result.current.threads).toMatchObject([{ lastMessageId: 'newer' }]));
});

test('a rejected update is rolled back with its cause', async () => {
  const { api, result, sendUpdate } = await renderThreadState();
  api.failRoute(UPDATE_ROUTE, 'assigneeNotMember');

  await sendUpdate({ assigneeUserId: 'former' });

  await screen.findByText('Your change wasn’t saved. This person is no longer on the team.');
  await waitFor(() => expect(result.current.detail.assigneeUserId).toBeUndefined());
});

test('updates made offline are sent in order after a reconnect', async () => {
  const { api, sendUpdate, setConnection } = await renderThreadState();
  await setConnection('offline');
  await sendUpdate({ isRead: true });
  await sendUpdate({ status: 'archived' });
  expect(api.getRequests(UPDATE_ROUTE)).toEqual([]);

  await setConnection('online');

  await waitFor(() =>
    expect(api.getRequestBodies(UPDATE_ROUTE)).toMatchObject([
      { isRead: true },
      { status: 'archived' },
    ]),
  );
});

test('updates made offline are sent in order after a restart', async () => {
  const { api, sendUpdate, setConnection } = await renderThreadState();
  await setConnection('offline');
  await sendUpdate({ isRead: true });
  await sendUpdate({ status: 'spam' });
  await waitFor(async () => expect(await AsyncStorage.getItem('queryCache')).toContain('spam'));
  await screen.unmountAsync();

  await renderAppHook(useThreadState, { api });
  await emitServerEvent({ type: 'ready' });

  await waitFor(() =>
    expect(api.getRequestBodies(UPDATE_ROUTE)).toMatchObject([
      { isRead: true },
      { status: 'spam' },
    ]),
  );
});

test('an update is retried for as long as the server does not answer', async () => {
  const { api, sendUpdate } = await renderThreadState();
  api.failRoute(UPDATE_ROUTE, 'network');
  await sendUpdate({ status: 'archived' });
  await waitFor(() => expect(api.getRequests(UPDATE_ROUTE).length).toBeGreaterThan(5));

  api.restoreRoute(UPDATE_ROUTE);

  await waitFor(() => expect(api.data.threads).toMatchObject([{ status: 'archived' }]));
});

test('a retry stops once sign-out has cleared the cache', async () => {
  const { api, queryClient, sendUpdate } = await renderThreadState();
  api.failRoute(UPDATE_ROUTE, 'network');
  await sendUpdate({ status: 'archived' });
  const mutation = queryClient.getMutationCache().getAll().at(-1);

  queryClient.clear();
  api.restoreRoute(UPDATE_ROUTE);

  await waitFor(() => expect(mutation?.state.status).toBe('error'));
  expect(api.data.threads).toMatchObject([{ status: 'open' }]);
});

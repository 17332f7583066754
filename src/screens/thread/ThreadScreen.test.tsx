import { act, screen, waitFor } from '@testing-library/react-native';

import { useThreadList } from '@/hooks/useThreadList';
import type { RootScreenProps } from '@/navigation/routes';
import { queryKeys } from '@/services/query/queryKeys';
import { startApiServer } from '@test/apiServer';
import { buildMessage, buildThread, THREAD_ID } from '@test/builders';
import { pressButton } from '@test/controls';
import { emitServerEvent } from '@test/events';
import { createFakeDevice } from '@test/fakeDevice';
import { getCurrentRoute, renderScreen } from '@test/render';
import { openThread, renderThreadScreen } from '@test/threadScreen';

import { ThreadScreen } from './ThreadScreen';

const BODY_TEXT = buildMessage().bodyText;
const ALL_THREADS = {};

function ThreadAboveList(props: RootScreenProps<'Thread'>) {
  return useThreadList(ALL_THREADS).threads && <ThreadScreen {...props} />;
}

test('shows the subject and summary of the list row before the messages load', async () => {
  const api = startApiServer();
  api.deferRoute('GET /threads/:id');

  await renderScreen('Thread', ThreadAboveList, { api, params: { threadId: THREAD_ID } });

  expect(await screen.findByText('Needs a quote by Friday.')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Revised scope' })).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Loading…' })).toBeOnTheScreen();
});

test('names a missing subject', async () => {
  await openThread({ subject: '' });

  expect(screen.getByRole('heading', { name: '(No subject)' })).toBeOnTheScreen();
});

test('marks the thread read up to the displayed message', async () => {
  const { api } = await openThread({ isRead: false });

  const expected = [{ isRead: true, lastSeenMessageId: buildMessage().id }];
  await waitFor(() => expect(api.getRequestBodies('PATCH /threads/:id')).toEqual(expected));
});

test('shows a message that arrives while it is open', async () => {
  const { api } = await openThread({ isRead: true });
  const newMessage = buildMessage({ id: 'message-new', bodyText: 'One more thing.' });
  api.data.threads = [buildThread({ messages: [buildMessage(), newMessage] })];

  await emitServerEvent({ type: 'threadsChanged', threadIds: [THREAD_ID] });

  expect(await screen.findByText('One more thing.')).toBeOnTheScreen();
});

test('reads the stored copy offline when the memory cache is empty', async () => {
  const { api, device, queryClient } = await openThread({ isRead: true });
  api.isReachable = false;

  await act(async () => {
    device.connectivity.setState('offline');
    void queryClient.resetQueries({ queryKey: queryKeys.threads });
  });

  await waitFor(() =>
    expect(queryClient.getQueryState(queryKeys.thread(THREAD_ID))?.fetchStatus).toBe('paused'),
  );
  expect(await screen.findByText('Showing saved mail.')).toBeOnTheScreen();
  expect(screen.getByText(BODY_TEXT)).toBeOnTheScreen();
});

test('explains offline that a thread was never stored', async () => {
  const api = startApiServer();
  const device = createFakeDevice();
  api.isReachable = false;
  device.connectivity.setState('offline');

  await renderThreadScreen({ api, device });

  expect(await screen.findByText(/isn’t saved on this phone yet/)).toBeOnTheScreen();
});

test('retries after a failed load', async () => {
  const api = startApiServer();
  api.failRoute('GET /threads/:id');
  await renderThreadScreen({ api });
  await screen.findByText('Something went wrong. Try again.');
  api.restoreRoute('GET /threads/:id');

  await pressButton('Retry');

  expect(await screen.findByText(BODY_TEXT)).toBeOnTheScreen();
});

test('hides the messages when access to the thread ends', async () => {
  const { api } = await openThread({ isRead: true });
  api.data.threads = [];

  await emitServerEvent({ type: 'threadsChanged' });

  expect(await screen.findByText('This conversation is no longer available.')).toBeOnTheScreen();
  expect(screen.queryByText(BODY_TEXT)).not.toBeOnTheScreen();
});

test('follows a merged thread to its new ID', async () => {
  const api = startApiServer();
  api.overrideRoute('GET /threads/:id', () => buildThread({ id: 'thread-merged', isRead: true }));

  await renderThreadScreen({ api });

  await waitFor(() => expect(getCurrentRoute().params).toEqual({ threadId: 'thread-merged' }));
});

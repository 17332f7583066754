import { QueryClient, QueryObserver, type QueryKey } from '@tanstack/react-query';

import { queryKeys } from '../query/queryKeys';
import { createEventInvalidator } from './invalidation';

function createFixture() {
  const queryClient = new QueryClient();

  /** Mounts a loaded query and returns its fetch function. */
  function observeQuery(queryKey: QueryKey) {
    const queryFn = jest.fn(async () => 'fetched');
    const options = { queryKey, queryFn, initialData: 'cached', staleTime: Infinity };
    new QueryObserver(queryClient, options).subscribe(() => {});
    return queryFn;
  }
  return { queryClient, observeQuery, handleEvent: createEventInvalidator(queryClient) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('refetches only the threads that an event names', async () => {
  const { observeQuery, handleEvent } = createFixture();
  const fetchNamedThread = observeQuery(queryKeys.thread('named'));
  const fetchOtherThread = observeQuery(queryKeys.thread('other'));

  handleEvent({ type: 'threadsChanged', threadIds: ['named'] });
  await jest.runAllTimersAsync();

  expect(fetchNamedThread).toHaveBeenCalledTimes(1);
  expect(fetchOtherThread).not.toHaveBeenCalled();
});

test('refetches at the start and at the end of a burst of events', async () => {
  const { observeQuery, handleEvent } = createFixture();
  const fetchList = observeQuery(queryKeys.threadList({}));

  for (let index = 0; index < 100; index++) {
    handleEvent({ type: 'threadsChanged' });
    await jest.advanceTimersByTimeAsync(1);
  }
  await jest.runAllTimersAsync();

  expect(fetchList).toHaveBeenCalledTimes(2);
});

test('fetches again when an event arrives during the first load', async () => {
  const { queryClient, handleEvent } = createFixture();
  const queryFn = jest
    .fn(async () => 'current')
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(() => resolve('outdated'), 100)));
  new QueryObserver(queryClient, { queryKey: queryKeys.mailboxes, queryFn }).subscribe(() => {});

  handleEvent({ type: 'mailboxChanged' });
  await jest.runAllTimersAsync();

  expect(queryClient.getQueryData(queryKeys.mailboxes)).toBe('current');
});

test.each<[QueryKey]>([
  [queryKeys.currentUser],
  [queryKeys.mailboxes],
  [queryKeys.teams],
  [queryKeys.threadList({ tab: 'other' })],
  [queryKeys.thread('any')],
  [queryKeys.comments('any')],
])('refetches %j once after a reconnect', async (queryKey) => {
  const { observeQuery, handleEvent } = createFixture();
  const fetchQuery = observeQuery(queryKey);

  handleEvent({ type: 'ready' });
  await jest.runAllTimersAsync();

  expect(fetchQuery).toHaveBeenCalledTimes(1);
});

test('does not repeat a model call after a reconnect', async () => {
  const { observeQuery, handleEvent } = createFixture();
  const fetchSuggestions = observeQuery(queryKeys.suggestions('thread', ''));

  handleEvent({ type: 'ready' });
  await jest.runAllTimersAsync();

  expect(fetchSuggestions).not.toHaveBeenCalled();
});

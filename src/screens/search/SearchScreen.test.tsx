import { act, fireEvent, screen } from '@testing-library/react-native';

import { getThreadListOptions } from '@/services/threads/threadListQuery';

import { buildThread } from '@test/builders';
import { renderScreen } from '@test/render';
import { SearchScreen } from './SearchScreen';

function typeQuery(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search'), text);
}

// The debounce runs on a timer.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('keystrokes in quick succession make one request for the trimmed text', async () => {
  const { api } = await renderScreen('Search', SearchScreen);

  typeQuery('sc');
  typeQuery('scope ');

  await screen.findByText('Revised scope');
  expect(api.getRequests('GET /threads').map(({ query }) => query.query)).toEqual(['scope']);
});

test('a result outside the inbox names its view', async () => {
  await renderScreen('Search', SearchScreen, {
    data: { threads: [buildThread({ status: 'trashed' })] },
  });

  typeQuery('scope');

  expect(await screen.findByText('Trash')).toBeOnTheScreen();
});

test('a query without matches says so', async () => {
  await renderScreen('Search', SearchScreen);

  typeQuery('zeppelin');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

test('clearing the query removes the results', async () => {
  await renderScreen('Search', SearchScreen);
  typeQuery('scope');
  await screen.findByText('Revised scope');

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(await screen.findByText('Find any email')).toBeOnTheScreen();
});

test('offline, the cached lists are searched', async () => {
  const { device, queryClient } = await renderScreen('Search', SearchScreen);
  await act(() => queryClient.prefetchInfiniteQuery(getThreadListOptions({ tab: 'priority' })));
  await act(async () => device.connectivity.setState('offline'));

  typeQuery('priya');

  expect(await screen.findByText('Revised scope')).toBeOnTheScreen();
});

import { useQuery } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { queryKeys } from '@/services/query/queryKeys';

import { renderInApp } from '@test/render';

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});

test('recovers from a render error on Retry', async () => {
  let isBroken = true;
  function UnstableScreen() {
    if (isBroken) throw new Error('render failed');
    return <Text>Recovered</Text>;
  }
  await renderInApp(<UnstableScreen />);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  isBroken = false;
  await userEvent.press(retryButton);

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

test('fetches a response that failed to render again on Retry', async () => {
  let response = 'malformed';
  function ResponseScreen() {
    const { data } = useQuery({ queryKey: ['response'], queryFn: async () => response });
    if (data === 'malformed') throw new Error('render failed');
    return <Text>{data}</Text>;
  }
  await renderInApp(<ResponseScreen />);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  response = 'Recovered';
  await userEvent.press(retryButton);

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});

test('keeps an unposted comment on Retry', async () => {
  function BrokenScreen(): never {
    throw new Error('render failed');
  }
  const { queryClient } = await renderInApp(<BrokenScreen />);
  queryClient.setQueryData(queryKeys.commentDraft('thread'), 'Over to you');

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(queryClient.getQueryData(queryKeys.commentDraft('thread'))).toBe('Over to you');
});

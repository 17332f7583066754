import { act, screen, waitFor } from '@testing-library/react-native';

import { TYPING_TIMEOUT_MS } from '@/hooks/useTypingUserIds';
import { queryKeys } from '@/services/query/queryKeys';
import { buildTeam, TEAMMATE_ID, THREAD_ID } from '@test/builders';
import { emitServerEvent } from '@test/events';
import { renderComponent } from '@test/render';

import { TypingNotice } from './TypingNotice';

const NOTICE = 'Theo is writing a reply…';

function emitTyping(threadId = THREAD_ID) {
  return emitServerEvent({ type: 'typing', threadId, userId: TEAMMATE_ID });
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(async () => {
  jest.useFakeTimers();
  const { queryClient } = await renderComponent(<TypingNotice threadId={THREAD_ID} />, {
    data: { teams: [buildTeam()] },
  });
  await waitFor(() => expect(queryClient.getQueryData(queryKeys.teams)).toBeDefined());
});

afterEach(() => jest.useRealTimers());

test('names the teammate who is writing', async () => {
  await emitTyping();

  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});

test('ignores typing in another thread', async () => {
  await emitTyping('thread-other');

  expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen();
});

test('disappears when the events stop', async () => {
  await emitTyping();

  await advanceTime(TYPING_TIMEOUT_MS);

  expect(screen.queryByText(NOTICE)).not.toBeOnTheScreen();
});

test('stays while the events continue', async () => {
  await emitTyping();
  await advanceTime(TYPING_TIMEOUT_MS / 2);

  await emitTyping();
  await advanceTime(TYPING_TIMEOUT_MS / 2);

  expect(screen.getByText(NOTICE)).toBeOnTheScreen();
});

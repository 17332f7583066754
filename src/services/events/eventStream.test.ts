import { FakeEventSocket } from '@test/apiServer/eventSocket';

import { openEventStream } from './eventStream';

const ABNORMAL_CLOSE_CODE = 1006;

function openStream() {
  const callbacks = { onEvent: jest.fn(), onDisconnect: jest.fn(), onUnauthorized: jest.fn() };
  return { ...callbacks, stream: openEventStream({ token: 'secret', ...callbacks }) };
}

/** Drops the connection and returns the simulated time until the next attempt. */
function measureReconnectDelay(): number {
  const startTime = jest.now();
  FakeEventSocket.getLatest().close(ABNORMAL_CLOSE_CODE);
  jest.advanceTimersToNextTimer();
  return jest.now() - startTime;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.mocked(Math.random).mockRestore();
  jest.useRealTimers();
});

test('sends the token in the first frame and not in the URL', () => {
  openStream();
  const socket = FakeEventSocket.getLatest();

  socket.onopen?.();

  expect(socket.url).toBe('wss://api.example/events');
  expect(socket.sentFrames).toEqual(['{"token":"secret"}']);
});

test('doubles the reconnect delay up to a limit', () => {
  openStream();

  const delays = Array.from({ length: 7 }, measureReconnectDelay);

  expect(delays).toEqual([500, 1_000, 2_000, 4_000, 8_000, 15_000, 15_000]);
});

test('resets the reconnect delay once the server is ready', () => {
  openStream();
  const firstDelay = measureReconnectDelay();

  FakeEventSocket.getLatest().emitEvent({ type: 'ready' });

  expect(measureReconnectDelay()).toBe(firstDelay);
});

test('reports a revoked session instead of reconnecting', () => {
  const { onUnauthorized } = openStream();

  FakeEventSocket.getLatest().close(4401);
  jest.runOnlyPendingTimers();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(FakeEventSocket.instances).toHaveLength(1);
});

test('cancels a pending reconnect when closed', () => {
  const { stream } = openStream();
  FakeEventSocket.getLatest().close(ABNORMAL_CLOSE_CODE);

  stream.close();
  jest.runOnlyPendingTimers();

  expect(FakeEventSocket.instances).toHaveLength(1);
});

test('keeps one connection open after a forced reconnect', () => {
  const { stream } = openStream();

  stream.reconnect();
  jest.runOnlyPendingTimers();

  expect(FakeEventSocket.instances.map((socket) => socket.isClosed)).toEqual([true, false]);
});

import type { TimeoutProvider } from '@tanstack/react-query';

type TimerId = ReturnType<typeof setTimeout>;

const timeoutIds: TimerId[] = [];

/** Records each timeout that React Query sets, for `clearQueryTimeouts`. */
export const recordingTimeoutProvider: TimeoutProvider<TimerId> = {
  setTimeout(callback, delayMs) {
    const timeoutId = setTimeout(() => callback(), delayMs);
    timeoutIds.push(timeoutId);
    return timeoutId;
  },
  clearTimeout: (timeoutId) => clearTimeout(timeoutId),
  setInterval: (callback, delayMs) => setInterval(() => callback(), delayMs),
  clearInterval: (intervalId) => clearInterval(intervalId),
};

/** Cancels throttled cache writes and retries, which would otherwise run during the next test. */
export function clearQueryTimeouts(): void {
  timeoutIds.splice(0).forEach((timeoutId) => clearTimeout(timeoutId));
}

import { useEffect, useState } from 'react';

const MS_PER_SECOND = 1000;

/** Returns the whole seconds left until `endTime`, which is in milliseconds since the Unix epoch. */
export function useCountdown(endTime: number): number {
  const [now, setNow] = useState(Date.now);
  const isRunning = now < endTime;

  useEffect(() => {
    if (!isRunning) return;
    const intervalId = setInterval(() => setNow(Date.now()), MS_PER_SECOND);
    return () => clearInterval(intervalId);
  }, [isRunning]);

  return isRunning ? Math.ceil((endTime - now) / MS_PER_SECOND) : 0;
}

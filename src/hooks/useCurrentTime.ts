import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 60_000;

/** The current time, updated each minute and when the app returns from the background. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateTime = () => setNow(new Date());
    const intervalId = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe(updateTime);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, []);

  return now;
}
